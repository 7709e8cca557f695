import * as v from 'valibot';
import type { HistoryEntry } from '@/lib/history/history-entry';
import { sequenceSchema } from '@/lib/storage/field-schemas';
import { splitIntoPages, type Pages } from '@/lib/storage/pages';
import { undoStepSchema, type UndoStacks, type UndoStep } from '@/lib/undo/undo-step';

export const HISTORY_PAGE_SIZE = 50;
export const UNDO_PAGE_SIZE = 10;

/** The parts of a session that are stored in pages and loaded after the first frame. */
export type Journal = UndoStacks & { history: HistoryEntry[] };

export const EMPTY_JOURNAL: Journal = { history: [], undoSteps: [], redoSteps: [] };

/** A "Clear history" step stores `clearedCount` here and its removed entries in pages of their own. */
export const storedStepSchema = v.object({
  ...undoStepSchema.entries,
  clearedCount: v.optional(sequenceSchema),
});

export type StoredStep = v.InferOutput<typeof storedStepSchema>;

export const getHistoryKeyPrefix = (sessionId: string): string => `history:${sessionId}:`;
export const getUndoKeyPrefix = (sessionId: string): string => `undo:${sessionId}:`;
export const getClearedKeyPrefix = (sessionId: string): string => `cleared:${sessionId}:`;

export function getHistoryPages(sessionId: string, history: HistoryEntry[]): [string, HistoryEntry[]][] {
  return splitIntoPages(getHistoryKeyPrefix(sessionId), HISTORY_PAGE_SIZE, history);
}

function toStoredStep(step: UndoStep): StoredStep {
  if (step.kind !== 'clear-history') return step;
  return { ...step, removedEntries: [], clearedCount: step.removedEntries.length };
}

/** A step precedes the history pages that it changes, so that an interrupted action can be rolled back. */
export function getJournalPages(sessionId: string, { history, undoSteps, redoSteps }: Journal): Pages {
  const steps = [...undoSteps, ...redoSteps];
  const clearedPages = steps
    .filter((step) => step.kind === 'clear-history')
    .flatMap((step) =>
      splitIntoPages(`${getClearedKeyPrefix(sessionId)}${step.seq}:`, HISTORY_PAGE_SIZE, step.removedEntries),
    );
  return new Map<string, unknown[]>([
    ...clearedPages,
    ...splitIntoPages(getUndoKeyPrefix(sessionId), UNDO_PAGE_SIZE, steps.map(toStoredStep)),
    ...getHistoryPages(sessionId, history),
  ]);
}
