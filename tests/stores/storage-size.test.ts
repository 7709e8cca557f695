import { MAX_HISTORY_ENTRY_COUNT, MAX_UNDO_STEP_COUNT } from '@/constants/limits';
import { createFakeServices } from '@/dev/fakes/fake-services';
import { createSeededStorage } from '@/dev/fakes/memory-storage';
import { createLargestSessionRecords, LONGEST_EXPRESSION } from '@/dev/sample-data/largest-sessions';
import { MAX_BACKUP_MEGABYTES } from '@/lib/backup/backup';
import { loadAppStores } from '@/stores/app-stores';
import { launchStores } from '../support/launch-stores';
import {
  collectWrites,
  createBackupText,
  launchWithSessions,
  performCalculations,
  readSessions,
  restoreBackup,
} from '../support/stored-content';

const sumBytes = (writes) => writes.reduce((total, { byteCount }) => total + byteCount, 0);

test('= writes at most 50 KB with a full history and a full undo stack', async () => {
  const app = await launchWithSessions(MAX_HISTORY_ENTRY_COUNT);
  performCalculations(app, MAX_UNDO_STEP_COUNT);
  const byteCounts = [];
  // 100 calculations reach every offset within a history page and an undo page.
  for (let count = 0; count < 100; count += 1) {
    byteCounts.push(sumBytes(await collectWrites(app, () => performCalculations(app, 1))));
  }
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(50_000);
});

test('a digit writes only the session record', async () => {
  const writes = await collectWrites(await launchWithSessions(), (app) => app.typeKeys('7'));
  expect(writes.map(({ key }) => key)).toEqual(['session:sample-0']);
});

test('50 snapshots of a full history add under 200 KB', async () => {
  const app = await launchWithSessions(MAX_HISTORY_ENTRY_COUNT);
  const initialByteCount = app.storage.getTotalByteCount();
  await collectWrites(app, () => performCalculations(app, MAX_UNDO_STEP_COUNT));
  expect(app.getActiveState().undoSteps).toHaveLength(MAX_UNDO_STEP_COUNT);
  expect(app.storage.getTotalByteCount() - initialByteCount).toBeLessThan(200_000);
});

test('the pages of a cleared history are removed when its step leaves the stack', async () => {
  const app = await launchWithSessions();
  app.history.clear();
  await collectWrites(app, () => performCalculations(app, MAX_UNDO_STEP_COUNT));
  expect([...app.storage.values.keys()].filter((key) => key.startsWith('cleared:'))).toEqual([]);
});

test('start-up reads only the marker, settings, entitlement, session list and active session', async () => {
  const { storage } = await launchWithSessions();
  storage.readKeys.length = 0;
  await loadAppStores(createFakeServices({ storage }));
  expect(storage.readKeys.sort()).toEqual([
    'entitlement',
    'pending-operation',
    'session:sample-0',
    'sessions',
    'settings',
  ]);
});

test('a relaunch writes nothing', async () => {
  const app = await launchWithSessions();
  app.history.clear();
  await collectWrites(app, () => performCalculations(app, 12));
  app.storage.writes.length = 0;
  await (await app.relaunch()).repository.flush();
  expect(app.storage.writes).toEqual([]);
});

describe('the largest data', () => {
  let app;
  let expectedSessions;

  beforeAll(async () => {
    app = await launchStores(createSeededStorage(createLargestSessionRecords()));
    for (const session of app.sessionList.getState().sessions) {
      app.sessionList.select(session);
      await session.loadJournal();
      for (let count = 0; count < MAX_UNDO_STEP_COUNT - 1; count += 1) {
        app.calculator.replaceExpression(LONGEST_EXPRESSION);
        app.typeKeys('=');
      }
      // An undone "Clear history" stores every entry twice.
      app.history.clear();
      session.undo();
    }
    expectedSessions = await readSessions(app);
  });

  test('is saved with no record over 1 MB', async () => {
    expect(await app.repository.flush()).toBe(true);
    expect(Math.max(...app.storage.writes.map(({ byteCount }) => byteCount))).toBeLessThan(1e6);
  });

  test('reloads with every snapshot', async () => {
    app = await app.relaunch();
    expect(await readSessions(app)).toEqual(expectedSessions);
    const states = app.sessionList.getState().sessions.map((session) => session.getState());
    const stepCounts = states.map(({ undoSteps, redoSteps }) => undoSteps.length + redoSteps.length);
    expect(stepCounts).toEqual(Array(10).fill(MAX_UNDO_STEP_COUNT));
  });

  test('is backed up, and restored over itself within the storage total', async () => {
    const text = await createBackupText(app);
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_MEGABYTES * 1e6);
    const withoutSeq = (sessions) =>
      sessions.map((session) => ({ ...session, history: session.history.map(({ seq, ...entry }) => entry) }));
    const restoredApp = await restoreBackup(app, text);
    expect(restoredApp.toasts.getState().toast.message).toBe('Backup restored');
    expect(withoutSeq(await readSessions(restoredApp))).toEqual(withoutSeq(expectedSessions));
  });
});
