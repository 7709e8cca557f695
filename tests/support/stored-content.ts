import { createSeededStorage } from '@/dev/fakes/memory-storage';
import { PREMIUM_ENTITLEMENT } from '@/dev/sample-data/entitlement';
import { createSampleEntries, createSessionRecords } from '@/dev/sample-data/sessions';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createBackup, pickBackup } from '@/stores/data/backup-files';
import { commitRestore } from '@/stores/data/data-operations';
import { launchStores } from './launch-stores';

/** Returns what users see of every session, in order. */
export async function readSessions(app) {
  const { sessions } = app.sessionList.getState();
  await Promise.all(sessions.map((store) => store.loadJournal()));
  return sessions.map((store) => {
    const { session, history } = store.getState();
    const { name, calculator, memory, activeSlot } = session;
    return { name, calculator, memory, activeSlot, history };
  });
}

/** Starts a premium user's stores with two sessions. The active one has `entryCount` entries, the first pinned. */
export function launchWithSessions(entryCount = 120) {
  const [firstEntry, ...otherEntries] = createSampleEntries(entryCount);
  return launchStores(
    createSeededStorage({
      entitlement: PREMIUM_ENTITLEMENT,
      settings: { ...DEFAULT_SETTINGS, buttonShape: 'square' },
      ...createSessionRecords([
        { name: 'Kitchen', entries: [{ ...firstEntry, pinned: true }, ...otherEntries] },
        { name: 'Travel', entries: createSampleEntries(3, { hasComments: true }) },
      ]),
    }),
  );
}

/** Performs `count` calculations, each of which is one undo step. */
export function performCalculations(app, count) {
  for (let index = 0; index < count; index += 1) app.typeKeys(`${1000 + index}.5×3+8%=`);
}

/** Runs `action` and resolves to the writes that it causes. */
export async function collectWrites(app, action) {
  await app.repository.flush();
  const firstIndex = app.storage.writes.length;
  await action(app);
  await app.repository.flush();
  return app.storage.writes.slice(firstIndex);
}

/** Resolves to the text of a backup file of `app`. */
export async function createBackupText(app) {
  return (await createBackup(app)).file.text;
}

/** Restores the backup `text` as the Settings screen does, and resolves to the reloaded stores. */
export async function restoreBackup(app, text) {
  app.services.files.pickedText = text;
  const backup = await pickBackup(app.services.files);
  if (!backup.ok) throw new Error(backup.error);
  await commitRestore(app.services, backup.value.text);
  return app.relaunch();
}
