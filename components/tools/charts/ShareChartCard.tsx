import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/tokens';
import { formatShare, getShares } from '@/lib/charts/shares';
import { BreakdownCard, BreakdownRow } from '../shared/Breakdown';
import { DONUT_SIZE, DonutChart } from './DonutChart';
import { useSeriesColors } from './use-series-colors';

export type ChartPart = { label: string; amount: string };

type Props = {
  title: string;
  /** The amounts add up to `total`. A part of zero is left out, and the others keep their colors. */
  parts: ChartPart[];
  total: ChartPart;
  /** The part whose share is printed in the ring. */
  highlightedIndex: number;
  /** Returns the sentence beside the ring for that share, such as `56%`. */
  describeShare: (share: string) => string;
  formatAmount: (amount: string) => string;
  /** Shown under the title. */
  control?: ReactNode;
  /** Rows after the total. */
  children?: ReactNode;
};

/** A total and its parts, as a ring and as rows. */
export function ShareChartCard({
  title,
  parts,
  total,
  highlightedIndex,
  describeShare,
  formatAmount,
  control,
  children,
}: Props): ReactNode {
  const colors = useSeriesColors();
  const shares = getShares(parts.map(({ amount }) => Number(amount)));
  const visibleParts = parts
    .map((part, index) => ({ ...part, size: shares[index].size, color: colors[index] }))
    .filter(({ size }) => size > 0);
  const highlightedShare = formatShare(shares[highlightedIndex].size);
  const description = visibleParts.map(({ label, size }) => `${label} ${formatShare(size)}`).join(', ');
  return (
    <BreakdownCard title={title}>
      {control}
      {visibleParts.length > 1 && (
        <View style={styles.summary}>
          <View accessible role="img" accessibilityLabel={`${title}: ${description}`} style={styles.ring}>
            <DonutChart shares={shares} />
            <AppText variant="heading" allowFontScaling={false} style={styles.share}>
              {highlightedShare}
            </AppText>
          </View>
          <AppText style={styles.sentence}>{describeShare(highlightedShare)}</AppText>
        </View>
      )}
      {visibleParts.map(({ label, amount, color }) => (
        <BreakdownRow key={label} label={label} value={formatAmount(amount)} color={color} />
      ))}
      <BreakdownRow label={total.label} value={formatAmount(total.amount)} isTotal />
      {children}
    </BreakdownCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, marginBottom: SPACE.xs },
  ring: { width: DONUT_SIZE, height: DONUT_SIZE, alignItems: 'center', justifyContent: 'center' },
  share: { position: 'absolute' },
  sentence: { flex: 1 },
});
