import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import type { Share } from '@/lib/charts/shares';
import { useSeriesColors } from './use-series-colors';

export const DONUT_SIZE = 96;
const RING_WIDTH = 14;
const CENTER = DONUT_SIZE / 2;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 2;

/** A ring with one segment per share, clockwise from the top. */
export function DonutChart({ shares }: { shares: Share[] }): ReactNode {
  const colors = useSeriesColors();
  return (
    <Svg width={DONUT_SIZE} height={DONUT_SIZE}>
      {shares.map(({ start, size }, index) => {
        const length = size * CIRCUMFERENCE - (size < 1 ? SEGMENT_GAP : 0);
        return (
          length > 0 && (
            <Circle
              key={index}
              cx={CENTER}
              cy={CENTER}
              r={RING_RADIUS}
              fill="none"
              stroke={colors[index]}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[length, CIRCUMFERENCE]}
              transform={`rotate(${start * 360 - 90} ${CENTER} ${CENTER})`}
            />
          )
        );
      })}
    </Svg>
  );
}
