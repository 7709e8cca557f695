import {
  BACKUP_RECORDS,
  getBackupFileName,
  MAX_BACKUP_MEGABYTES,
  serializeBackup,
  summarizeBackup,
  type BackupOverview,
} from '@/lib/backup/backup';
import { BACKUP_ERROR_MESSAGES, parseBackup } from '@/lib/backup/parse-backup';
import type { Result } from '@/lib/result';
import type { Files, IncomingFile, OutgoingFile } from '@/services/files';
import type { AppStores } from '../app-stores';

/** `isComplete` is false when a record was unreadable or corrupt, so that `file` holds its default instead. */
export type CreatedBackup = { file: OutgoingFile; isComplete: boolean };

/** A validated backup file. */
export type PickedBackup = { text: string; summary: BackupOverview };

/** Reads through the stores, so the backup includes changes whose write is failing. */
export async function createBackup({ repository, records, sessionList }: AppStores): Promise<CreatedBackup> {
  await sessionList.loadAll();
  await Promise.all([
    ...sessionList.getState().sessions.map((session) => session.loadJournal()),
    ...BACKUP_RECORDS.map((record) => records.get(record).loaded),
  ]);
  const { active, sessions } = sessionList.getState();
  const createdAt = Date.now();
  const text = serializeBackup({
    createdAt,
    activeSessionId: active.id,
    records: Object.fromEntries(
      BACKUP_RECORDS.map((record) => [record.key, records.get(record).getState().data]),
    ),
    sessions: sessions.map((session) => session.getState()),
  });
  const { hasReadFailure, hasCorruptRecord, hasNewerVersion } = repository.status.getState();
  return {
    file: { name: getBackupFileName(createdAt), type: 'json', text },
    isComplete: !hasReadFailure && !hasCorruptRecord && !hasNewerVersion,
  };
}

/** Resolves to null when the user cancels the picker. The error is a sentence for users. */
export async function pickBackup(files: Files): Promise<Result<PickedBackup> | null> {
  let file: IncomingFile | null = null;
  let text: string | null;
  try {
    file = await files.pickFile();
    if (!file) return null;
    text = file.byteCount > MAX_BACKUP_MEGABYTES * 1e6 ? null : await file.readText();
  } catch {
    return { ok: false, error: BACKUP_ERROR_MESSAGES.unreadable };
  } finally {
    file?.release();
  }
  if (text === null) return { ok: false, error: BACKUP_ERROR_MESSAGES.tooLarge };
  const backup = parseBackup(text);
  return backup.ok ? { ok: true, value: { text, summary: summarizeBackup(backup.value) } } : backup;
}
