import { MAX_HISTORY_ENTRY_COUNT } from '@/constants/limits';
import type { HistoryEntry } from './history-entry';

/** A difference between two histories. An edited entry is removed in its old form and added in its new one. */
export type HistoryChange = { addedEntries: HistoryEntry[]; removedEntries: HistoryEntry[] };

export const NO_HISTORY_CHANGE: HistoryChange = { addedEntries: [], removedEntries: [] };

/** Idempotent. `history` and the result are ordered oldest first. */
export function applyHistoryChange(history: HistoryEntry[], change: HistoryChange): HistoryEntry[] {
  const changedIds = new Set([...change.addedEntries, ...change.removedEntries].map((entry) => entry.id));
  if (changedIds.size === 0) return history;
  const entries = history.filter((entry) => !changedIds.has(entry.id));
  for (const added of change.addedEntries) {
    entries.splice(entries.findLastIndex((entry) => entry.seq < added.seq) + 1, 0, added);
  }
  return entries;
}

export function invertHistoryChange({ addedEntries, removedEntries }: HistoryChange): HistoryChange {
  return { addedEntries: removedEntries, removedEntries: addedEntries };
}

/** At the limit, drops the oldest unpinned entry. Returns null when every entry is pinned. */
export function getAppendChange(history: HistoryEntry[], entry: HistoryEntry): HistoryChange | null {
  if (history.length < MAX_HISTORY_ENTRY_COUNT) return { addedEntries: [entry], removedEntries: [] };
  const oldestEntry = history.find(({ pinned }) => !pinned);
  return oldestEntry ? { addedEntries: [entry], removedEntries: [oldestEntry] } : null;
}
