import type { Calculation } from '@/lib/calculator/calculator-state';
import type { HistoryEntry } from '@/lib/history/history-entry';
import type { ActionKind } from '@/lib/undo/undo-step';
import type { SessionStore } from './session-store';

/** Undoable edits of the active session's history. */
export type HistoryActions = {
  togglePin(entryId: string): void;
  /** Empty text removes the comment. */
  setComment(entryId: string, text: string): void;
  deleteEntry(entryId: string): void;
  /** Keeps pinned entries. */
  clear(): void;
  /** `calculation.expression` must satisfy `expressionSchema`. */
  addTemplateResult(calculation: Calculation, templateName: string): void;
};

export function createHistoryActions(getActiveStore: () => SessionStore): HistoryActions {
  const getHistory = (): HistoryEntry[] => getActiveStore().getState().history;
  const findEntry = (entryId: string): HistoryEntry | undefined =>
    getHistory().find(({ id }) => id === entryId);

  function replaceEntries(
    kind: ActionKind,
    removedEntries: HistoryEntry[],
    addedEntries: HistoryEntry[],
  ): void {
    getActiveStore().perform({ kind, historyChange: { addedEntries, removedEntries } });
  }

  return {
    togglePin(entryId) {
      const entry = findEntry(entryId);
      if (entry)
        replaceEntries(entry.pinned ? 'unpin' : 'pin', [entry], [{ ...entry, pinned: !entry.pinned }]);
    },
    setComment(entryId, text) {
      const entry = findEntry(entryId);
      const comment = text || null;
      if (entry && entry.comment !== comment) replaceEntries('comment', [entry], [{ ...entry, comment }]);
    },
    deleteEntry(entryId) {
      const entry = findEntry(entryId);
      if (entry) replaceEntries('delete-entry', [entry], []);
    },
    clear() {
      const unpinnedEntries = getHistory().filter(({ pinned }) => !pinned);
      if (unpinnedEntries.length > 0) replaceEntries('clear-history', unpinnedEntries, []);
    },
    addTemplateResult(calculation, templateName) {
      getActiveStore().perform({ kind: 'template', calculation: { ...calculation, templateName } });
    },
  };
}
