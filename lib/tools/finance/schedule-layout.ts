import { estimateTextWidth } from '@/lib/text-metrics';
import type { ScheduleTable } from './schedule-table';

const MIN_FONT_SIZE = 11.5;
// Below this size, the optional column is left out.
const PREFERRED_FONT_SIZE = 12.5;
const MAX_FONT_SIZE = 14;
// In em. The widest date, such as `Mar 2028`.
const DATE_WIDTH = 4.8;
const COLUMN_GAP = 0.6;

/** `width` is in em, and includes the gap before the column. */
export type ColumnLayout = { index: number; width: number };

export type ScheduleLayout = { fontSize: number; dateWidth: number; columns: ColumnLayout[] };

function measureColumn(
  table: ScheduleTable,
  index: number,
  formatAmount: (amount: string) => string,
): ColumnLayout {
  const amounts = table.rows.map((row) => row.amounts[index]);
  const longest = amounts.reduce((first, second) => (second.length > first.length ? second : first), '0');
  // Letters are narrower than the upper bound that estimateTextWidth gives.
  const headerWidth = table.columns[index].length * 0.58;
  return { index, width: COLUMN_GAP + Math.max(headerWidth, estimateTextWidth(formatAmount(longest))) };
}

/**
 * Fits the columns into `width` points at a readable size, without the optional column if necessary.
 * Returns null when they do not fit, and each amount needs its own line.
 */
export function getScheduleLayout(
  table: ScheduleTable,
  formatAmount: (amount: string) => string,
  width: number,
  fontScale: number,
): ScheduleLayout | null {
  const allColumns = table.columns.map((_, index) => measureColumn(table, index, formatAmount));
  const requiredColumns = allColumns.filter(({ index }) => index !== table.optionalColumnIndex);
  const fitColumns = (columns: ColumnLayout[], minFontSize: number): ScheduleLayout | null => {
    const tableWidth = columns.reduce((sum, column) => sum + column.width, DATE_WIDTH);
    const fontSize = Math.min(MAX_FONT_SIZE * fontScale, width / tableWidth);
    return fontSize >= minFontSize * fontScale ? { fontSize, dateWidth: DATE_WIDTH, columns } : null;
  };
  return fitColumns(allColumns, PREFERRED_FONT_SIZE) ?? fitColumns(requiredColumns, MIN_FONT_SIZE);
}
