import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import type { Doneness } from '@/lib/timer/timer';

// An illustration of food keeps its colors in every theme.
const COLORS = {
  white: '#FFFAEF',
  shell: '#D9C3A0',
  setYolk: '#FCD34D',
  runnyYolk: '#F97316',
  gloss: '#FED7AA',
};

const WIDTH = 80;
const HEIGHT = 100;
const OUTLINE_PATH = 'M40 2C20 2 2 36 2 61c0 22 17 37 38 37s38-15 38-37C78 36 60 2 40 2Z';
const YOLK = { x: 40, y: 61, radius: 22 };

const FIRMNESS_BY_DONENESS: Record<Doneness, number> = { soft: 0.12, jammy: 0.36, medium: 0.68, hard: 1 };

/** The firmness at the end of a timer. A custom time (null) ends with a set yolk. */
export function getYolkFirmness(doneness: Doneness | null): number {
  return FIRMNESS_BY_DONENESS[doneness ?? 'hard'];
}

/** A halved egg. Its yolk sets from the outside in as `firmness` goes from 0 to 1. */
export function Egg({ height, firmness }: { height: number; firmness: number }): ReactNode {
  const runnyRadius = YOLK.radius * (1 - firmness);
  return (
    <View aria-hidden>
      <Svg width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={OUTLINE_PATH} fill={COLORS.white} stroke={COLORS.shell} strokeWidth={2} />
        <Circle cx={YOLK.x} cy={YOLK.y} r={YOLK.radius} fill={COLORS.setYolk} />
        <Circle cx={YOLK.x} cy={YOLK.y} r={runnyRadius} fill={COLORS.runnyYolk} />
        <Ellipse
          cx={YOLK.x - runnyRadius * 0.35}
          cy={YOLK.y - runnyRadius * 0.42}
          rx={runnyRadius * 0.22}
          ry={runnyRadius * 0.15}
          fill={COLORS.gloss}
        />
      </Svg>
    </View>
  );
}
