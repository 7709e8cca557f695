import type { HistoryEntry } from './history-entry';

export type HistoryRow =
  | { type: 'pinned-heading'; key: string }
  | { type: 'day-heading'; key: string; timestamp: number }
  | { type: 'entry'; key: string; entry: HistoryEntry };

/** Lists pinned entries, then the others under one heading per local day. `history` is ordered oldest first. */
export function createHistoryRows(history: HistoryEntry[]): HistoryRow[] {
  const pinnedRows: HistoryRow[] = [];
  const dayRows: HistoryRow[] = [];
  let dayStart = Infinity;
  let dayEnd = Infinity;
  for (const entry of [...history].reverse()) {
    const { id, pinned, createdAt } = entry;
    if (!pinned && (createdAt < dayStart || createdAt > dayEnd)) {
      const date = new Date(createdAt);
      dayStart = date.setHours(0, 0, 0, 0);
      dayEnd = date.setHours(23, 59, 59, 999);
      // A day recurs after the clock is set back, so the key is not derived from the date.
      dayRows.push({ type: 'day-heading', key: `heading:${id}`, timestamp: createdAt });
    }
    (pinned ? pinnedRows : dayRows).push({ type: 'entry', key: id, entry });
  }
  if (pinnedRows.length === 0) return dayRows;
  return [{ type: 'pinned-heading', key: 'heading:' }, ...pinnedRows, ...dayRows];
}
