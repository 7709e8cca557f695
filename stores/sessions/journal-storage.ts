import type { GenericSchema } from 'valibot';
import { applyHistoryChange, invertHistoryChange, NO_HISTORY_CHANGE } from '@/lib/history/history-change';
import { historyEntrySchema } from '@/lib/history/history-entry';
import {
  getClearedKeyPrefix,
  getHistoryKeyPrefix,
  getHistoryPages,
  getJournalPages,
  getUndoKeyPrefix,
  HISTORY_PAGE_SIZE,
  storedStepSchema,
  UNDO_PAGE_SIZE,
  type Journal,
} from '@/lib/sessions/journal-pages';
import { arePagesEqual, type Pages } from '@/lib/storage/pages';
import { defineListRecord } from '@/lib/storage/record-definition';
import { buildUndoStacks, type UndoStep } from '@/lib/undo/undo-step';
import type { Repository } from '../persistence/repository';

export type JournalStorage = {
  initialJournal: Journal;
  /** Lower bounds for new `seq` values, which keep new items out of pages that could not be read. */
  minEntrySeq: number;
  minStepSeq: number;
  /** Writes the pages that differ from the stored ones. */
  save(journal: Journal): void;
};

/** Reads a session's pages. `revision` is the committed one: an action interrupted after it is rolled back. */
export async function openJournalStorage(
  repository: Repository,
  sessionId: string,
  revision: string,
): Promise<JournalStorage> {
  const keys = await repository.listKeys();
  const storedPages: Pages = new Map();
  const getKeys = (keyPrefix: string): string[] => keys?.filter((key) => key.startsWith(keyPrefix)) ?? [];

  async function readItems<Item extends { seq: number }>(
    keyPrefix: string,
    itemSchema: GenericSchema<unknown, Item>,
  ): Promise<Item[]> {
    const pages = await Promise.all(
      getKeys(keyPrefix).map(async (key) => {
        const items = await repository.read(defineListRecord(key, itemSchema));
        storedPages.set(key, items);
        return items;
      }),
    );
    return pages.flat().sort((left, right) => left.seq - right.seq);
  }

  async function readSteps(): Promise<UndoStep[]> {
    const clearedKeyPrefix = getClearedKeyPrefix(sessionId);
    // Registered first, so that the pages of a lost step are removed by the next save.
    for (const key of getKeys(clearedKeyPrefix)) storedPages.set(key, []);
    const steps: UndoStep[] = [];
    for (const { clearedCount, ...step } of await readItems(getUndoKeyPrefix(sessionId), storedStepSchema)) {
      if (clearedCount === undefined) {
        steps.push(step);
      } else {
        const removedEntries = await readItems(`${clearedKeyPrefix}${step.seq}:`, historyEntrySchema);
        if (removedEntries.length === clearedCount) steps.push({ ...step, removedEntries });
      }
    }
    return steps;
  }

  function getMinSeq(keyPrefix: string, pageSize: number): number {
    const unreadableKeys = getKeys(keyPrefix).filter(repository.isUnreadable);
    return Math.max(0, ...unreadableKeys.map((key) => (Number(key.slice(keyPrefix.length)) + 1) * pageSize));
  }

  /** Makes the stored pages whose keys start with `keyPrefix` equal to `pages`. */
  function savePages(pages: Pages, keyPrefix = ''): void {
    // Without the key list, a write could replace a page that was never read.
    if (keys === null) return;
    for (const [key, items] of pages) {
      if (!arePagesEqual(storedPages.get(key), items)) repository.write(key, items);
      storedPages.set(key, items);
    }
    for (const key of storedPages.keys()) {
      if (pages.has(key) || !key.startsWith(keyPrefix)) continue;
      repository.remove(key);
      storedPages.delete(key);
    }
  }

  const historyKeyPrefix = getHistoryKeyPrefix(sessionId);
  const [storedHistory, steps] = await Promise.all([
    readItems(historyKeyPrefix, historyEntrySchema),
    readSteps(),
  ]);
  const stacks = buildUndoStacks(steps, revision);

  // Both changes are no-ops unless the app was killed during an action, an undo or a redo.
  const uncommittedChange = invertHistoryChange(stacks.redoSteps[0] ?? NO_HISTORY_CHANGE);
  const committedChange = stacks.undoSteps.at(-1) ?? NO_HISTORY_CHANGE;
  const history = [uncommittedChange, committedChange].reduce(applyHistoryChange, storedHistory);
  savePages(new Map(getHistoryPages(sessionId, history)), historyKeyPrefix);

  return {
    initialJournal: { history, ...stacks },
    minEntrySeq: getMinSeq(historyKeyPrefix, HISTORY_PAGE_SIZE),
    minStepSeq: getMinSeq(getUndoKeyPrefix(sessionId), UNDO_PAGE_SIZE),
    save: (journal) => savePages(getJournalPages(sessionId, journal)),
  };
}
