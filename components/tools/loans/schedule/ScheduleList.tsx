import type { ReactNode } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentStyles } from '@/components/ui/ScrollContent';
import { GUTTER, MAX_CONTENT_WIDTH, MAX_FONT_SCALE, SPACE } from '@/constants/tokens';
import { getScheduleLayout } from '@/lib/tools/finance/schedule-layout';
import type { ScheduleTable } from '@/lib/tools/finance/schedule-table';
import { useCurrency, useFormatters } from '../../shared/use-formatters';
import { ROW_INSET, ScheduleFooter, ScheduleHeader, ScheduleRow } from './ScheduleRow';

const INITIAL_ROW_COUNT = 14;
// In screen heights.
const RENDER_WINDOW_SIZE = 7;

/** A virtualized table under `children`, whose column names stay in view. */
export function ScheduleList({ table, children }: { table: ScheduleTable; children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { formatDecimal } = useFormatters();
  const { digits } = useCurrency();
  const rowWidth = Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * (GUTTER + ROW_INSET);
  const layout = getScheduleLayout(
    table,
    (amount) => formatDecimal(amount, digits),
    rowWidth,
    Math.min(fontScale, MAX_FONT_SCALE),
  );
  return (
    <SectionList
      sections={[{ data: table.rows }]}
      keyExtractor={(row) => String(row.periodNumber)}
      ListHeaderComponent={<View style={styles.summary}>{children}</View>}
      renderSectionHeader={() => <ScheduleHeader table={table} layout={layout} />}
      renderItem={({ item }) => <ScheduleRow table={table} row={item} layout={layout} />}
      ListFooterComponent={ScheduleFooter}
      stickySectionHeadersEnabled
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={[contentStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  summary: { gap: SPACE.md, marginBottom: SPACE.md },
});
