import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { announceMessage } from '@/components/ui/announce-message';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/constants/tokens';
import type { PlotType } from '@/lib/charts/plot';
import { BreakdownCard, BreakdownRow } from '../shared/Breakdown';
import { useFormatters } from '../shared/use-formatters';
import { SeriesPlot, type ChartSeries } from './SeriesPlot';
import { useSeriesColors } from './use-series-colors';

type Props = {
  title: string;
  type: PlotType;
  /** Stacked from the first up. Each has one amount per point, and there is at least one point. */
  series: ChartSeries[];
  /** Listed under the series for the selected point, and not drawn. */
  footerSeries?: ChartSeries;
  /** What one point stands for. */
  period: 'year' | 'month';
  initialSelection: 'first' | 'last';
  getAxisLabel: (index: number) => string;
  getPointLabel: (index: number) => { title: string; subtitle: string };
};

/** A chart over time, and the amounts at one point of it. */
export function SeriesChartCard({
  title,
  type,
  series,
  footerSeries,
  period,
  initialSelection,
  getAxisLabel,
  getPointLabel,
}: Props): ReactNode {
  const colors = useSeriesColors();
  const { formatMoney } = useFormatters();
  const [requestedIndex, setRequestedIndex] = useState(initialSelection === 'first' ? 0 : Infinity);
  const lastIndex = series[0].amounts.length - 1;
  const selectedIndex = Math.min(requestedIndex, lastIndex);
  const selectedLabel = getPointLabel(selectedIndex);

  function describePoint(index: number): string {
    const amounts = series.map(({ label, amounts }) => `${label} ${formatMoney(amounts[index])}`);
    return `${getPointLabel(index).title}: ${amounts.join(', ')}.`;
  }

  function stepToPoint(index: number): void {
    setRequestedIndex(index);
    announceMessage(describePoint(index));
  }

  return (
    <BreakdownCard title={title}>
      <SeriesPlot
        type={type}
        series={series}
        description={`${title} chart. ${describePoint(0)} ${describePoint(lastIndex)}`}
        getAxisLabel={getAxisLabel}
        selectedIndex={selectedIndex}
        onSelect={setRequestedIndex}
      />
      <View style={styles.stepper}>
        <View style={styles.pointLabel}>
          <AppText variant="strong">{selectedLabel.title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {selectedLabel.subtitle}
          </AppText>
        </View>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={`Previous ${period}`}
          disabled={selectedIndex === 0}
          onPress={() => stepToPoint(selectedIndex - 1)}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={`Next ${period}`}
          disabled={selectedIndex === lastIndex}
          onPress={() => stepToPoint(selectedIndex + 1)}
        />
      </View>
      {series.map(({ label, amounts }, index) => (
        <BreakdownRow
          key={label}
          label={label}
          value={formatMoney(amounts[selectedIndex])}
          color={colors[index]}
        />
      ))}
      {footerSeries && (
        <BreakdownRow
          label={footerSeries.label}
          value={formatMoney(footerSeries.amounts[selectedIndex])}
          isTotal
        />
      )}
    </BreakdownCard>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  pointLabel: { flex: 1 },
});
