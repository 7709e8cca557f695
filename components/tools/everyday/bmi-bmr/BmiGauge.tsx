import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import type { ColorScheme } from '@/constants/palette';
import { FONT_FAMILY } from '@/constants/tokens';
import { usePalette } from '@/context/palette';
import { BMI_BANDS, getBandIndex, getGaugePosition, type BmiCategory } from '@/lib/tools/bmi-bands';
import { useFormatters } from '../../shared/use-formatters';
import { CATEGORY_NAMES } from './bmi-text';

const WIDTH = 280;
const HEIGHT = 152;
const CENTER = { x: WIDTH / 2, y: 146 };
const ARC_RADIUS = 112;
const ARC_WIDTH = 18;
const LABEL_RADIUS = 133;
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

export function BmiGauge({ bmi, category }: { bmi: string; category: BmiCategory }): ReactNode {
  const palette = usePalette();
  const { formatDecimal } = useFormatters();
  const colors = BAND_COLORS[palette.scheme];
  const marker = getPoint(getGaugePosition(Number(bmi)), ARC_RADIUS);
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
          const { x, y } = getPoint((index + 1) / BMI_BANDS.length, LABEL_RADIUS + (index === 0 ? 4 : 0));
          return (
            <SvgText
              key={band.category}
              x={x}
              y={y + 2}
              textAnchor="middle"
              fontFamily={FONT_FAMILY.medium}
              fontSize={12}
              fill={palette.secondaryText}
            >
              {formatDecimal(band.min)}
            </SvgText>
          );
        })}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={12}
          fill={palette.text}
          stroke={palette.card}
          strokeWidth={3}
        />
        <Circle cx={marker.x} cy={marker.y} r={5} fill={colors[getBandIndex(Number(bmi))]} />
        <SvgText
          x={CENTER.x}
          y={114}
          textAnchor="middle"
          fontFamily={FONT_FAMILY.bold}
          fontSize={40}
          fill={palette.text}
        >
          {bmiText}
        </SvgText>
        <SvgText
          x={CENTER.x}
          y={140}
          textAnchor="middle"
          fontFamily={FONT_FAMILY.semibold}
          fontSize={16}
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
