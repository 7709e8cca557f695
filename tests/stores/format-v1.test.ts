import { readFileSync } from 'node:fs';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { BACKUP_RECORDS } from '@/lib/backup/backup';
import { TIMER_RECORD } from '@/lib/timer/timer';
import storedRecords from '../fixtures/records-v1.json';
import { launchStores } from '../support/launch-stores';
import { createBackupText, launchWithSessions, readSessions, restoreBackup } from '../support/stored-content';

// The two fixtures hold the same data. They stand for files on users' devices, so they never change.
const backupText = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

function launchOnRecords() {
  const values = Object.entries(storedRecords).map(([key, record]) => [key, JSON.stringify(record)]);
  return launchStores(createMemoryStorage(values));
}

describe.each([
  ['the stored records', launchOnRecords],
  ['the backup file', async () => restoreBackup(await launchWithSessions(), backupText)],
])('%s of format version 1', (_, launchApp) => {
  test('yield every value of the backup', async () => {
    const { sessions, records, activeSessionId } = JSON.parse(backupText);
    const currentBackup = JSON.parse(await createBackupText(await launchApp()));
    expect(currentBackup).toMatchObject({ sessions, records, activeSessionId });
  });

  test('yield a session that can continue its calculation', async () => {
    const app = await launchApp();
    app.calculator.recallSlot();
    app.typeKeys('=');
    const { session, history } = app.getActiveState();
    expect(session.calculator.displayValue).toBe('2750');
    expect(history.map(({ result }) => Number(result).toFixed(2))).toEqual([
      '787.50',
      '33.33',
      '100.00',
      '108.00',
      '220.00',
      '2750.00',
    ]);
  });
});

describe('the stored records of format version 1', () => {
  test('are all read without a repair', async () => {
    const app = await launchOnRecords();
    await readSessions(app);
    await Promise.all([...BACKUP_RECORDS, TIMER_RECORD].map((record) => app.records.get(record).loaded));
    await app.repository.flush();
    expect(app.storage.readKeys).toEqual(expect.arrayContaining(Object.keys(storedRecords)));
    expect(app.storage.writes).toEqual([]);
  });

  test('keep the undo and redo steps', async () => {
    const { undoSteps, redoSteps } = (await launchOnRecords()).getActiveState();
    expect(undoSteps).toHaveLength(7);
    expect(redoSteps).toMatchObject([{ kind: 'clear-history', removedEntries: { length: 4 } }]);
  });
});
