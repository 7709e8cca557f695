import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { PREMIUM_ENTITLEMENT } from '@/dev/sample-data/entitlement';
import { MAX_BACKUP_MEGABYTES } from '@/lib/backup/backup';
import { BACKUP_ERROR_MESSAGES } from '@/lib/backup/parse-backup';
import { encodeRecord } from '@/lib/storage/record-codec';
import { createBackup, pickBackup } from '@/stores/data/backup-files';
import { commitErase, commitRestore } from '@/stores/data/data-operations';
import { resetInputs } from '@/stores/data/reset-inputs';
import { launchStores } from '../support/launch-stores';
import {
  createBackupText,
  launchWithSessions,
  performCalculations,
  readSessions,
  restoreBackup,
} from '../support/stored-content';

const TIMER_TEXT = encodeRecord({ endsAt: 1 });

/** Starts stores whose data differs from that of `launchWithSessions`. */
async function launchOtherDevice() {
  const app = await launchStores();
  performCalculations(app, 3);
  await app.repository.flush();
  return app;
}

const getKeys = (app) => [...app.storage.values.keys()].sort();

describe('a backup', () => {
  test('does not hold the entitlement', async () => {
    expect(await createBackupText(await launchWithSessions())).not.toMatch(/premium/i);
  });

  test('includes changes whose write is failing', async () => {
    const app = await launchWithSessions();
    app.storage.remainingWriteCount = 0;
    app.typeKeys('123×456=');
    expect(await createBackupText(app)).toContain('"result":"56088"');
    await app.repository.close();
  });

  test.each(['history:sample-1:0', 'session:sample-1', 'templates'])(
    'is marked incomplete when %s is unreadable',
    async (key) => {
      const { storage } = await launchWithSessions();
      storage.unreadableKeys.add(key);
      expect((await createBackup(await launchStores(storage))).isComplete).toBe(false);
    },
  );

  test('is marked incomplete when it finds a corrupt record', async () => {
    const app = await launchWithSessions();
    app.storage.values.set('history:sample-1:0', '{');
    expect((await createBackup(app)).isComplete).toBe(false);
  });

  test('of a new installation can be restored', async () => {
    const app = await restoreBackup(await launchWithSessions(), await createBackupText(await launchStores()));
    expect(await readSessions(app)).toMatchObject([{ name: 'Main', history: [] }]);
  });
});

describe('picking a file', () => {
  test('refuses an oversized file without reading it', async () => {
    const file = { byteCount: MAX_BACKUP_MEGABYTES * 1e6 + 1, readText: jest.fn(), release: () => {} };
    const result = await pickBackup({ pickFile: async () => file });
    expect(result).toEqual({ ok: false, error: BACKUP_ERROR_MESSAGES.tooLarge });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be read', async () => {
    const file = {
      byteCount: 10,
      readText: () => Promise.reject(new Error('Read failed')),
      release: () => {},
    };
    const result = await pickBackup({ pickFile: async () => file });
    expect(result).toEqual({ ok: false, error: BACKUP_ERROR_MESSAGES.unreadable });
  });
});

describe('a restore', () => {
  let backupText;
  let backupSessions;

  beforeAll(async () => {
    const app = await launchWithSessions();
    app.typeKeys('6×7');
    app.calculator.accumulateInSlot('+');
    backupText = await createBackupText(app);
    backupSessions = await readSessions(app);
  });

  test('replaces sessions and settings', async () => {
    const app = await restoreBackup(await launchOtherDevice(), backupText);
    expect(await readSessions(app)).toEqual(backupSessions);
    expect(app.settings.getState().data.buttonShape).toBe('square');
  });

  test('leaves no earlier record, marker or staged file', async () => {
    const app = await restoreBackup(await launchOtherDevice(), backupText);
    expect(getKeys(app).filter((key) => /main|undo|pending/.test(key))).toEqual([]);
    expect(app.services.files.stagedText).toBeNull();
  });

  test('keeps the purchase and the running timer', async () => {
    const app = await launchWithSessions();
    app.storage.values.set('timer', TIMER_TEXT);
    const restoredApp = await restoreBackup(app, backupText);
    expect(restoredApp.entitlement.getState().data).toEqual(PREMIUM_ENTITLEMENT);
    expect(restoredApp.storage.values.get('timer')).toBe(TIMER_TEXT);
  });

  test('ignores an entitlement that was added to the file', async () => {
    const backup = JSON.parse(backupText);
    backup.records.entitlement = PREMIUM_ENTITLEMENT;
    const app = await restoreBackup(await launchOtherDevice(), JSON.stringify(backup));
    expect(app.entitlement.getState().data.premium).toBe(false);
  });

  test('changes nothing when the file cannot be staged', async () => {
    const app = await launchOtherDevice();
    const values = new Map(app.storage.values);
    jest.spyOn(app.services.files, 'writeStagedBackup').mockRejectedValue(new Error('Disk full'));
    await expect(restoreBackup(app, backupText)).rejects.toThrow('Disk full');
    expect((await app.relaunch()).storage.values).toEqual(values);
  });

  test('is abandoned with a message when the staged file is damaged', async () => {
    const app = await launchOtherDevice();
    const values = new Map(app.storage.values);
    await commitRestore(app.services, backupText.slice(0, 100));
    const nextApp = await app.relaunch();
    expect(nextApp.storage.values).toEqual(values);
    expect(nextApp.toasts.getState().toast.tone).toBe('error');
  });

  test('replaces all or nothing when the app is killed after any write', async () => {
    const device = await launchOtherDevice();
    const earlierSessions = await readSessions(device);
    const { storage } = await restoreBackup(
      await launchStores(createMemoryStorage(device.storage.values)),
      backupText,
    );

    for (let writeCount = 0; writeCount <= storage.writes.length; writeCount += 1) {
      const app = await launchStores(createMemoryStorage(device.storage.values));
      app.storage.remainingWriteCount = writeCount;
      const killedApp = await restoreBackup(app, backupText).catch(() => app);
      const sessions = await readSessions(await killedApp.killAndRelaunch());
      expect(sessions).toEqual(writeCount === 0 ? earlierSessions : backupSessions);
    }
  });
});

describe('an erase', () => {
  async function eraseData(app) {
    await commitErase(app.services);
    return app.relaunch();
  }

  /** The session list that a first launch writes is not user data. */
  const getRemainingKeys = (app) => getKeys(app).filter((key) => key !== 'sessions');

  test('removes every record but the entitlement', async () => {
    const app = await launchWithSessions();
    app.storage.values.set('timer', TIMER_TEXT).set('corrupt:settings', '{');
    expect(getRemainingKeys(await eraseData(app))).toEqual(['entitlement']);
  });

  test('cancels the timer notification', async () => {
    const app = await eraseData(await launchWithSessions());
    expect(app.services.notifications.calls).toContain('cancelTimerAlert');
  });

  test('removes the shared copy of a backup', async () => {
    const app = await launchWithSessions();
    await app.services.files.shareFile((await createBackup(app)).file);
    expect((await eraseData(app)).services.files.sharedFiles).toEqual([]);
  });

  test('makes the app usable when every record has a newer format version', async () => {
    const { storage } = await launchWithSessions();
    for (const key of storage.values.keys()) storage.values.set(key, '{"version":2}');
    const app = await eraseData(await launchStores(storage));
    expect(app.repository.status.getState().hasNewerVersion).toBe(false);
  });

  test('works when storage is full', async () => {
    const app = await launchWithSessions();
    await app.storage.set('filler', 'x'.repeat(100 * 1024 * 1024 - app.storage.getTotalByteCount()));
    expect(getRemainingKeys(await eraseData(app))).toEqual(['entitlement']);
  });

  test('is completed by the next launch when the app is killed after any write', async () => {
    const { storage } = await eraseData(await launchWithSessions());
    for (let writeCount = 1; writeCount <= storage.writes.length; writeCount += 1) {
      const app = await launchWithSessions();
      app.storage.remainingWriteCount = writeCount;
      const nextApp = await (await eraseData(app)).killAndRelaunch();
      expect(getRemainingKeys(nextApp)).toEqual(['entitlement']);
    }
  });
});

describe('a reset of inputs', () => {
  async function launchAfterReset() {
    const app = await launchWithSessions(3);
    app.typeKeys('6×7');
    app.calculator.accumulateInSlot('+');
    app.storage.values.set('timer', TIMER_TEXT).set('tool:tip', encodeRecord({}));
    await resetInputs(app, app.services);
    return app.relaunch();
  }

  test('removes settings, tool inputs, the timer and the expression', async () => {
    const app = await launchAfterReset();
    expect(getKeys(app).filter((key) => /^(settings|tool|timer)/.test(key))).toEqual([]);
    expect(app.getActiveState().session.calculator.expression).toBe('');
  });

  test('keeps history and memory', async () => {
    const { history, session } = (await launchAfterReset()).getActiveState();
    expect(history).toHaveLength(4);
    expect(session.memory[0]).toBe('42');
  });
});
