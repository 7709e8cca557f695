import * as v from 'valibot';
import type { Result } from '@/lib/result';
import { FORMAT_VERSION } from '@/lib/storage/record-codec';
import { PARSE_CONFIG } from '@/lib/storage/record-definition';
import { BACKUP_FORMAT, backupSchema, MAX_BACKUP_MEGABYTES, type Backup } from './backup';

export const BACKUP_ERROR_MESSAGES = {
  tooLarge: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, so it can’t be a Sumdeck backup.`,
  unreadable: 'The file couldn’t be opened. If it’s in cloud storage, download it first.',
  empty: 'This file is empty. Copy the backup to this device again.',
  foreign: 'This file isn’t a Sumdeck backup. Look for a file named “Sumdeck backup” with a date.',
  truncated: 'This backup is incomplete or damaged. Copy the original file to this device again.',
  newerVersion: 'This backup is from a newer version of Sumdeck. Update the app, then try again.',
};

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.optional(v.unknown()) });

/** Names the part of a backup that holds the value at `path`, in users' words. */
function describePath([section, key, field, index]: unknown[]): string {
  if (section === 'records' && typeof key === 'string') {
    return key === 'settings' || key === 'templates' ? `its ${key}` : 'its tool inputs';
  }
  if (section !== 'sessions') return 'its file information';
  if (typeof key !== 'number') return 'its list of sessions';
  if (field !== 'history') return `session ${key + 1}`;
  return `${typeof index === 'number' ? `history entry ${index + 1}` : 'the history'} of session ${key + 1}`;
}

/** Validates a whole backup file. The error is a sentence for users that names the cause. */
export function parseBackup(fileText: string): Result<Backup> {
  // trim() also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { ok: false, error: BACKUP_ERROR_MESSAGES.empty };

  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) {
    const isBackup = text.includes(BACKUP_FORMAT);
    return { ok: false, error: BACKUP_ERROR_MESSAGES[isBackup ? 'truncated' : 'foreign'] };
  }
  if (!v.is(headerSchema, json.output)) return { ok: false, error: BACKUP_ERROR_MESSAGES.foreign };
  const { version } = json.output;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    return { ok: false, error: BACKUP_ERROR_MESSAGES.newerVersion };
  }

  const backup = v.safeParse(backupSchema, json.output, PARSE_CONFIG);
  if (backup.success) return { ok: true, value: backup.output };
  const path = backup.issues[0].path?.map(({ key }) => key) ?? [];
  return { ok: false, error: `This backup is damaged in ${describePath(path)}. Try another backup.` };
}
