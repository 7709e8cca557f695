import * as v from 'valibot';
import { calculatorStateSchema, type CalculatorState } from '@/lib/calculator/calculator-state';
import { applyHistoryChange, invertHistoryChange } from '@/lib/history/history-change';
import { historyEntrySchema, type HistoryEntry } from '@/lib/history/history-entry';
import { memorySchema, type Session } from '@/lib/sessions/session';
import { idSchema, sequenceSchema } from '@/lib/storage/field-schemas';

export const ACTION_LABELS = {
  calculation: 'calculation',
  template: 'template result',
  'memory-add': 'M+',
  'memory-subtract': 'M−',
  'memory-clear': 'clear slot',
  'memory-clear-all': 'clear all slots',
  pin: 'pin',
  unpin: 'unpin',
  comment: 'comment',
  'delete-entry': 'delete from history',
  'clear-history': 'clear history',
} as const;

export type ActionKind = keyof typeof ACTION_LABELS;

/** Holds only the fields that the action changed, so undoing a pin keeps what is being typed. */
const snapshotSchema = v.object({
  revision: idSchema,
  calculator: v.exactOptional(calculatorStateSchema),
  memory: v.exactOptional(memorySchema),
});

export const undoStepSchema = v.object({
  seq: sequenceSchema,
  kind: v.picklist(Object.keys(ACTION_LABELS) as ActionKind[]),
  before: snapshotSchema,
  after: snapshotSchema,
  addedEntries: v.array(historyEntrySchema),
  removedEntries: v.array(historyEntrySchema),
});

export type UndoStep = v.InferOutput<typeof undoStepSchema>;

/** The next step to undo is the last of `undoSteps`; the next to redo is the first of `redoSteps`. */
export type UndoStacks = { undoSteps: UndoStep[]; redoSteps: UndoStep[] };

type Content = { session: Session; history: HistoryEntry[] };

/**
 * Returns `step` with `calculator` in the snapshot that an undo or redo is about to leave, so that the opposite
 * command restores what was typed since. A step that did not change the calculator is unchanged.
 */
export function captureCalculator(
  step: UndoStep,
  side: 'before' | 'after',
  calculator: CalculatorState,
): UndoStep {
  return step[side].calculator ? { ...step, [side]: { ...step[side], calculator } } : step;
}

export function applyStep({ session, history }: Content, step: UndoStep): Content {
  return { session: { ...session, ...step.after }, history: applyHistoryChange(history, step) };
}

export function revertStep({ session, history }: Content, step: UndoStep): Content {
  return {
    session: { ...session, ...step.before },
    history: applyHistoryChange(history, invertHistoryChange(step)),
  };
}

/**
 * Follows the revisions of `steps`, which are ordered by `seq`, in both directions from `revision`.
 * A missing step ends a stack there.
 */
export function buildUndoStacks(steps: UndoStep[], revision: string): UndoStacks {
  const undoSteps: UndoStep[] = [];
  for (const step of [...steps].reverse()) {
    if (step.after.revision === (undoSteps[0]?.before.revision ?? revision)) undoSteps.unshift(step);
  }
  let redoSteps: UndoStep[] = [];
  for (const step of steps) {
    // A later branch from the same revision supersedes an earlier one.
    if (step.before.revision === revision) redoSteps = [step];
    else if (step.before.revision === redoSteps.at(-1)?.after.revision) redoSteps.push(step);
  }
  return { undoSteps, redoSteps };
}
