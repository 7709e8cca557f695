import { MAX_HISTORY_ENTRY_COUNT, MAX_SESSION_COUNT } from '@/constants/limits';
import { MAX_TEMPLATE_COUNT } from '@/lib/templates/template';
import { applyKeys } from './calculator';
import { createSampleEntries, createSessionRecords } from './sessions';
import { createTemplates } from './templates';

/** Returns the records of `sessionCount` sessions, each with `entryCount` commented entries. */
export function createHistoryRecords(sessionCount: number, entryCount: number): Record<string, unknown> {
  const entries = createSampleEntries(entryCount, { hasComments: true });
  return createSessionRecords(
    Array.from({ length: sessionCount }, (_, index) => ({
      name: `Job ${index + 1}`,
      calculator: applyKeys(`${index + 1}+1`),
      entries,
    })),
  );
}

/** Returns the most sessions, history entries and templates that the app stores. */
export function createFullRecords(): Record<string, unknown> {
  const templates = createTemplates(
    Array.from({ length: MAX_TEMPLATE_COUNT }, (_, index) => ({
      name: `Sales tax ${index + 1}`,
      formula: '{price}×(1+{rate}÷100)',
    })),
  );
  return { ...createHistoryRecords(MAX_SESSION_COUNT, MAX_HISTORY_ENTRY_COUNT), templates };
}
