import { lightFormat } from 'date-fns/lightFormat';
import * as v from 'valibot';
import { MAX_HISTORY_ENTRY_COUNT, MAX_SESSION_COUNT } from '@/constants/limits';
import { TOOL_IDS } from '@/constants/tool-catalog';
import { historyEntrySchema, type HistoryEntry } from '@/lib/history/history-entry';
import { getHistoryPages } from '@/lib/sessions/journal-pages';
import {
  getSessionKey,
  SESSION_LIST_RECORD,
  sessionSchema,
  type Session,
  type SessionList,
} from '@/lib/sessions/session';
import { SETTINGS_RECORD } from '@/lib/settings/settings';
import { idSchema, timestampSchema } from '@/lib/storage/field-schemas';
import { FORMAT_VERSION } from '@/lib/storage/record-codec';
import type { RecordDefinition } from '@/lib/storage/record-definition';
import { TEMPLATES_RECORD } from '@/lib/templates/template';
import { TOOL_PREFERENCES_RECORD } from '@/lib/tools/tool-preferences';
import { defineToolRecord } from '@/lib/tools/tool-record';

export const BACKUP_FORMAT = 'sumdeck-backup';

/** Above the largest backup within the app's limits (about 65 MB) and below the storage total (100 MB). */
export const MAX_BACKUP_MEGABYTES = 80;

// Entries and sessions that are added while others cannot be read may exceed their limit later.
const LIMIT_TOLERANCE_FACTOR = 2;

const RESTORED_REVISION = 'restored';

/** Optional in a backup, so that it stays valid when a tool is added. */
export const TOOL_RECORDS: RecordDefinition<unknown>[] = [
  TOOL_PREFERENCES_RECORD,
  ...TOOL_IDS.map(defineToolRecord),
];

/** The records that a backup holds besides sessions. The entitlement and the timer are not among them. */
export const BACKUP_RECORDS: RecordDefinition<unknown>[] = [
  SETTINGS_RECORD,
  TEMPLATES_RECORD,
  ...TOOL_RECORDS,
];

function hasDistinctIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

const backupSessionSchema = v.object({
  ...v.omit(sessionSchema, ['revision']).entries,
  /** Oldest first. */
  history: v.pipe(
    v.array(v.omit(historyEntrySchema, ['seq'])),
    v.maxLength(MAX_HISTORY_ENTRY_COUNT * LIMIT_TOLERANCE_FACTOR),
    v.check((entries) => hasDistinctIds(entries)),
  ),
});

export const backupSchema = v.pipe(
  v.object({
    format: v.literal(BACKUP_FORMAT),
    version: v.literal(FORMAT_VERSION),
    createdAt: timestampSchema,
    activeSessionId: idSchema,
    /** Maps storage keys to record data. Parsing drops every other key. */
    records: v.object({
      ...Object.fromEntries(TOOL_RECORDS.map(({ key, schema }) => [key, v.exactOptional(schema)])),
      settings: SETTINGS_RECORD.schema,
      templates: TEMPLATES_RECORD.schema,
    }),
    sessions: v.pipe(
      v.array(backupSessionSchema),
      v.maxLength(MAX_SESSION_COUNT * LIMIT_TOLERANCE_FACTOR),
      v.check((sessions) => hasDistinctIds(sessions)),
    ),
  }),
  v.forward(
    v.check(({ sessions, activeSessionId }) => sessions.some(({ id }) => id === activeSessionId)),
    ['sessions'],
  ),
);

export type Backup = v.InferOutput<typeof backupSchema>;

export type BackupContent = {
  createdAt: number;
  activeSessionId: string;
  /** The data of `BACKUP_RECORDS` by key. */
  records: Record<string, unknown>;
  sessions: { session: Session; history: HistoryEntry[] }[];
};

export type BackupOverview = {
  createdAt: number;
  sessionCount: number;
  entryCount: number;
  templateCount: number;
};

export function serializeBackup({ sessions, ...fields }: BackupContent): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    ...fields,
    sessions: sessions.map(({ session: { revision, ...session }, history }) => ({
      ...session,
      history: history.map(({ seq, ...entry }) => entry),
    })),
  });
}

export function getBackupFileName(createdAt: number): string {
  return `Sumdeck backup ${lightFormat(createdAt, 'yyyy-MM-dd')}.json`;
}

export function summarizeBackup({ createdAt, sessions, records }: Backup): BackupOverview {
  return {
    createdAt,
    sessionCount: sessions.length,
    entryCount: sessions.reduce((count, { history }) => count + history.length, 0),
    templateCount: records.templates.length,
  };
}

/** Returns the storage key and the data of each record that restoring `backup` writes. */
export function getRestoredRecords({ sessions, activeSessionId, records }: Backup): [string, unknown][] {
  const sessionRecords = sessions.flatMap(({ history, ...session }): [string, unknown][] => [
    [getSessionKey(session.id), { ...session, revision: RESTORED_REVISION }],
    ...getHistoryPages(
      session.id,
      history.map((entry, seq) => ({ ...entry, seq })),
    ),
  ]);
  const list: SessionList = {
    sessionIds: sessions.map(({ id }) => id),
    activeId: activeSessionId,
    deletedIds: [],
  };
  return [...Object.entries(records), ...sessionRecords, [SESSION_LIST_RECORD.key, list]];
}
