import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import type { ColorScheme } from '@/constants/palette';
import { FONT_FAMILY } from '@/constants/tokens';
import { usePalette } from '@/context/palette';
import { BMI_BANDS, getGaugePosition, type BmiCategory } from '@/lib/tools/bmi-bands';
import { useFormatters } from '../../shared/use-formatters';
import { CATEGORY_NAMES } from './bmi-text';

const WIDTH = 280;
const HEIGHT = 156;
const CENTER = { x: WIDTH / 2, y: 150 };
const ARC_RADIUS = 112;
const ARC_WIDTH = 18;
const LABEL_RADIUS = 137;
/** Half the gap between two bands, as a fraction of the gauge. */
const BAND_MARGIN = 0.004;

/** One color per band of BMI_BANDS. */
const BAND_COLORS: Record<ColorScheme, string[]> = {
  light: ['#0284C7', '#15924B', '#C98600', '#EA580C', '#DC2626', '#9F1239'],
  dark: ['#38BDF8', '#4ADE80', '#FACC15', '#FB923C', '#F87171', '#E11D48'],
};

/** `position` runs from 0 at the left end of the semicircle to 1 at the right. */
function getPoint(position: number, radius: number): { x: number; y: number } {
  const angle = Math.PI * position;
  return { x: CENTER.x - radius * Math.cos(angle), y: CENTER.y - radius * Math.sin(angle) };
}

function createBandPath(index: number): string {
  const start = getPoint(index / BMI_BANDS.length + BAND_MARGIN, ARC_RADIUS);
  const end = getPoint((index + 1) / BMI_BANDS.length - BAND_MARGIN, ARC_RADIUS);
  return `M ${start.x} ${start.y} A ${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

function getMarkerLine(position: number): { x1: number; y1: number; x2: number; y2: number } {
  const inner = getPoint(position, ARC_RADIUS - ARC_WIDTH);
  const outer = getPoint(position, ARC_RADIUS + ARC_WIDTH / 2);
  return { x1: inner.x, y1: inner.y, x2: outer.x, y2: outer.y };
}

export function BmiGauge({ bmi, category }: { bmi: string; category: BmiCategory }): ReactNode {
  const palette = usePalette();
  const { formatDecimal } = useFormatters();
  const colors = BAND_COLORS[palette.scheme];
  const marker = getMarkerLine(getGaugePosition(Number(bmi)));
  const bmiText = formatDecimal(bmi, 1);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`BMI ${bmiText} on the scale: ${CATEGORY_NAMES[category]}`}
      style={styles.gauge}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {BMI_BANDS.map((band, index) => (
          <Path
            key={band.category}
            d={createBandPath(index)}
            fill="none"
            stroke={colors[index]}
            strokeWidth={ARC_WIDTH}
          />
        ))}
        {BMI_BANDS.slice(1).map((band, index) => {
          const { x, y } = getPoint((index + 1) / BMI_BANDS.length, LABEL_RADIUS);
          return (
            <SvgText
              key={band.category}
              x={x}
              y={y + 4}
              textAnchor="middle"
              fontFamily={FONT_FAMILY.medium}
              fontSize={12}
              fill={palette.secondaryText}
            >
              {formatDecimal(band.min)}
            </SvgText>
          );
        })}
        <Line {...marker} stroke={palette.card} strokeWidth={11} strokeLinecap="round" />
        <Line {...marker} stroke={palette.text} strokeWidth={6} strokeLinecap="round" />
        <SvgText
          x={CENTER.x}
          y={CENTER.y - 30}
          textAnchor="middle"
          fontFamily={FONT_FAMILY.bold}
          fontSize={38}
          fill={palette.text}
        >
          {bmiText}
        </SvgText>
        <SvgText
          x={CENTER.x}
          y={CENTER.y - 4}
          textAnchor="middle"
          fontFamily={FONT_FAMILY.semibold}
          fontSize={15}
          fill={palette.text}
        >
          {CATEGORY_NAMES[category]}
        </SvgText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center', width: '100%', maxWidth: 320, aspectRatio: WIDTH / HEIGHT },
});
