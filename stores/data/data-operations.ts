import { getRestoredRecords } from '@/lib/backup/backup';
import { parseBackup } from '@/lib/backup/parse-backup';
import { PENDING_OPERATION_RECORD, type DataOperation } from '@/lib/backup/pending-operation';
import { ENTITLEMENT_RECORD } from '@/lib/premium/entitlement';
import { decodeRecord, encodeRecord } from '@/lib/storage/record-codec';
import { TIMER_RECORD } from '@/lib/timer/timer';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

// These functions bypass the repository, because they must also replace records that it could not read.

const KEYS_KEPT_BY_ERASE = [PENDING_OPERATION_RECORD.key, ENTITLEMENT_RECORD.key];
const KEYS_KEPT_BY_RESTORE = [...KEYS_KEPT_BY_ERASE, TIMER_RECORD.key];

/** `abandoned`: the staged backup was absent or invalid, so there was nothing to apply. */
export type OperationOutcome = 'completed' | 'abandoned' | 'failed';

function writeMarker(storage: KeyValueStorage, operation: DataOperation): Promise<void> {
  return storage.set(PENDING_OPERATION_RECORD.key, encodeRecord(operation));
}

async function removeRecords(storage: KeyValueStorage, keptKeys: string[]): Promise<void> {
  for (const key of await storage.getAllKeys()) {
    if (!keptKeys.includes(key)) await storage.remove(key);
  }
}

/** Commits a restore of the validated `text`, which the next load of the stores applies. A rejection changes no data. */
export async function commitRestore({ storage, files }: Services, text: string): Promise<void> {
  try {
    await files.writeStagedBackup(text);
    await writeMarker(storage, 'restore');
  } catch (error) {
    await files.removeStagedBackup();
    throw error;
  }
}

/** Commits an erase, which the next load of the stores applies. */
export async function commitErase({ storage }: Services): Promise<void> {
  try {
    await writeMarker(storage, 'erase');
  } catch {
    // Full storage has no room for the marker until the records are removed.
    await removeRecords(storage, KEYS_KEPT_BY_ERASE);
    await writeMarker(storage, 'erase');
  }
}

async function applyRestore({ storage, files }: Services): Promise<OperationOutcome> {
  const backup = parseBackup((await files.readStagedBackup()) ?? '');
  if (!backup.ok) return 'abandoned';
  // Removing first keeps the old and the new data from exceeding the storage total together.
  await removeRecords(storage, KEYS_KEPT_BY_RESTORE);
  for (const [key, data] of getRestoredRecords(backup.value)) await storage.set(key, encodeRecord(data));
  return 'completed';
}

/** It would keep the app asking for an update. The store supplies the entitlement again. */
async function removeNewerEntitlement(storage: KeyValueStorage): Promise<void> {
  const text = await storage.get(ENTITLEMENT_RECORD.key).catch(() => null);
  if (text && decodeRecord(text, ENTITLEMENT_RECORD).status === 'newer-version') {
    await storage.remove(ENTITLEMENT_RECORD.key);
  }
}

async function applyErase({ storage, files, notifications }: Services): Promise<OperationOutcome> {
  await removeRecords(storage, KEYS_KEPT_BY_ERASE);
  await removeNewerEntitlement(storage);
  // Neither failure may keep the app from starting.
  await Promise.allSettled([files.removeSharedFile(), notifications.cancelTimerAlert()]);
  return 'completed';
}

/** Applies a committed `operation`. Idempotent; the marker stays when the outcome is `failed`. */
export async function applyOperation(
  services: Services,
  operation: DataOperation,
): Promise<OperationOutcome> {
  try {
    const outcome = await (operation === 'restore' ? applyRestore : applyErase)(services);
    await services.storage.remove(PENDING_OPERATION_RECORD.key);
    await Promise.allSettled([services.files.removeStagedBackup()]);
    return outcome;
  } catch {
    return 'failed';
  }
}
