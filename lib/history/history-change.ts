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

/** Drops the oldest unpinned entries to stay within the limit. Returns null when pinned entries fill it. */
export function getAppendChange(history: HistoryEntry[], entry: HistoryEntry): HistoryChange | null {
  const excessCount = Math.max(0, history.length + 1 - MAX_HISTORY_ENTRY_COUNT);
  const removedEntries = history.filter(({ pinned }) => !pinned).slice(0, excessCount);
  return removedEntries.length < excessCount ? null : { addedEntries: [entry], removedEntries };
}
