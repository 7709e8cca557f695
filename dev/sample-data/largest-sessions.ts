import {
  MAX_COMMENT_LENGTH,
  MAX_EXPRESSION_LENGTH,
  MAX_HISTORY_ENTRY_COUNT,
  MAX_SESSION_COUNT,
} from '@/constants/limits';
import type { HistoryEntry } from '@/lib/history/history-entry';
import { getHistoryPages } from '@/lib/sessions/journal-pages';
import { createHistory, createSessionRecords } from './sessions';

/** Three of every four characters are operators, which take two or three bytes in UTF-8. */
export const LONGEST_EXPRESSION = '1%×−'.repeat(MAX_EXPRESSION_LENGTH / 4).slice(0, -2) + '+1';

export const LONGEST_COMMENTS = ['家'.repeat(MAX_COMMENT_LENGTH), '🧾'.repeat(MAX_COMMENT_LENGTH / 2)];

/** Returns the records of the most sessions, each with a full history of the longest entries. */
export function createLargestSessionRecords(): Record<string, unknown> {
  const [entry] = createHistory([{ expression: LONGEST_EXPRESSION }]);
  const history = Array.from({ length: MAX_HISTORY_ENTRY_COUNT }, (_, seq): HistoryEntry => ({
    ...entry,
    id: `${entry.id.slice(0, -4)}${String(seq).padStart(4, '0')}`,
    seq,
    comment: LONGEST_COMMENTS[seq % LONGEST_COMMENTS.length],
  }));
  const samples = Array.from({ length: MAX_SESSION_COUNT }, (_, index) => ({ name: `Job ${index + 1}` }));
  return {
    ...createSessionRecords(samples),
    ...Object.fromEntries(samples.flatMap((_, index) => getHistoryPages(`sample-${index}`, history))),
  };
}
