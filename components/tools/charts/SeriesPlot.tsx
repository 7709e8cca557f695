import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type TextStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { MAX_FIXED_FONT_SCALE } from '@/constants/tokens';
import { usePalette } from '@/context/palette';
import { getLabelIndexes, getValueTicks } from '@/lib/charts/axis';
import { findNearestIndex, getX, getY, stackSeries, type Plot, type PlotType } from '@/lib/charts/plot';
import { estimateTextWidth } from '@/lib/text-metrics';
import { useFormatters } from '../shared/use-formatters';
import { SelectionMark, SeriesMarks } from './PlotMarks';

const PLOT_HEIGHT = 132;
// Room around the plot for the selection mark and for half of a value label.
const PLOT_MARGIN = 8;
const LABEL_FONT_SIZE = 11;
const LABEL_HEIGHT = 16;
const POINT_LABEL_WIDTH = 72;

export type ChartSeries = { label: string; amounts: string[] };

type Props = {
  type: PlotType;
  series: ChartSeries[];
  /** The text alternative. */
  description: string;
  getAxisLabel: (index: number) => string;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** Stacked series over time, with both axes. A tap selects the nearest point. */
export function SeriesPlot({
  type,
  series,
  description,
  getAxisLabel,
  selectedIndex,
  onSelect,
}: Props): ReactNode {
  const palette = usePalette();
  const { formatAbbreviatedMoney } = useFormatters();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FIXED_FONT_SCALE);
  const [width, setWidth] = useState(0);

  const bands = stackSeries(series.map(({ amounts }) => amounts.map(Number)));
  const totals = bands[bands.length - 1].upper;
  const ticks = getValueTicks(Math.max(...totals));
  const tickLabels = ticks.map((tick) => formatAbbreviatedMoney(tick));
  const axisWidth = Math.max(...tickLabels.map(estimateTextWidth)) * LABEL_FONT_SIZE * fontScale;
  const left = axisWidth + PLOT_MARGIN;
  const plot: Plot = {
    type,
    width: Math.max(1, width - left - PLOT_MARGIN),
    height: PLOT_HEIGHT,
    pointCount: totals.length,
    maxValue: ticks[ticks.length - 1],
  };
  const tap = Gesture.Tap()

    .runOnJS(true)
    .maxDistance(PLOT_MARGIN)
    .onStart(({ x }) => onSelect(findNearestIndex(plot, x - left)));

  function getPointLabelStyle(index: number): TextStyle {
    const center = left + getX(plot, index);
    const halfTextWidth = (estimateTextWidth(getAxisLabel(index)) * LABEL_FONT_SIZE * fontScale) / 2;
    return center + halfTextWidth > width
      ? { right: 0 }
      : { left: center - POINT_LABEL_WIDTH / 2, width: POINT_LABEL_WIDTH, textAlign: 'center' };
  }

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        accessibilityLabel={description}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.container}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_MARGIN} style={styles.canvas}>
              <G transform={`translate(${left} ${PLOT_MARGIN})`}>
                {ticks.map((tick) => (
                  <Line
                    key={tick}
                    x2={plot.width}
                    y1={getY(plot, tick)}
                    y2={getY(plot, tick)}
                    stroke={palette.border}
                  />
                ))}
                <SeriesMarks plot={plot} bands={bands} />
                <SelectionMark plot={plot} bands={bands} index={selectedIndex} />
              </G>
            </Svg>
            {ticks.map((tick, index) => (
              <AxisLabel
                key={index}
                text={tickLabels[index]}
                style={{ top: getY(plot, tick), right: width - axisWidth }}
              />
            ))}
            {getLabelIndexes(plot.pointCount).map((pointIndex, index) => (
              <AxisLabel
                key={index}
                text={getAxisLabel(pointIndex)}
                style={[styles.pointLabel, getPointLabelStyle(pointIndex)]}
              />
            ))}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

function AxisLabel({ text, style }: { text: string; style: StyleProp<TextStyle> }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      style={[styles.label, style]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { height: PLOT_HEIGHT + 2 * PLOT_MARGIN + LABEL_HEIGHT },
  canvas: { position: 'absolute' },
  label: { position: 'absolute', fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_HEIGHT },
  pointLabel: { top: PLOT_HEIGHT + 2 * PLOT_MARGIN },
});
