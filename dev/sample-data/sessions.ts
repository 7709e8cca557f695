import { getOperators, type HistoryEntry } from '@/lib/history/history-entry';
import { evaluateExpression } from '@/lib/expression/evaluate';
import { getHistoryPages } from '@/lib/sessions/journal-pages';
import { createSession, getSessionKey, SESSION_LIST_RECORD, type Session } from '@/lib/sessions/session';

const COMMENTS = ['Floor tiles, 42 boxes', 'Rent', 'Paint and primer', 'Labour, week two', 'Café receipts'];
const MINUTE_MS = 60_000;

export type SampleEntry = Partial<HistoryEntry> & { expression: string };
export type SampleSession = Partial<Session> & { name: string; entries?: SampleEntry[] };

/** Completes `samples`, oldest first. By default the entries are 37 minutes apart and end now. */
export function createHistory(samples: SampleEntry[]): HistoryEntry[] {
  const now = Date.now();
  return samples.map((sample, seq) => {
    const result = evaluateExpression(sample.expression);
    if (!result.ok) throw result.error;
    return {
      id: `00000000-0000-4000-8000-${String(seq).padStart(12, '0')}`,
      seq,
      result: result.value,
      ops: getOperators(sample.expression),
      pinned: false,
      comment: null,
      createdAt: now - (samples.length - 1 - seq) * 37 * MINUTE_MS,
      ...sample,
    };
  });
}

/** Returns `count` varied calculations that depend only on their index. */
export function createSampleEntries(count: number, { hasComments = false } = {}): SampleEntry[] {
  return Array.from({ length: count }, (_, index) => ({
    expression: `${1200 + index * 7}.5${'×÷+−'[index % 4]}${(index % 23) + 2}${index % 5 === 0 ? '+8%' : ''}`,
    comment: hasComments ? `${COMMENTS[index % COMMENTS.length]} ${index}` : null,
  }));
}

/** Returns the records (key to data) of `samples`. The first session is active. */
export function createSessionRecords(samples: SampleSession[]): Record<string, unknown> {
  const records: Record<string, unknown> = {};
  const sessionIds = samples.map(({ entries = [], ...fields }, index) => {
    const id = `sample-${index}`;
    const session = createSession({ id, name: fields.name, createdAt: index, revision: 'initial' });
    records[getSessionKey(id)] = { ...session, ...fields };
    Object.assign(records, Object.fromEntries(getHistoryPages(id, createHistory(entries))));
    return id;
  });
  return { ...records, [SESSION_LIST_RECORD.key]: { sessionIds, activeId: sessionIds[0], deletedIds: [] } };
}
