import { MAX_HISTORY_ENTRY_COUNT, MAX_UNDO_STEP_COUNT } from '@/constants/limits';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { launchStores } from '../support/launch-stores';
import {
  collectWrites,
  launchWithSessions,
  performCalculations,
  readSessions,
} from '../support/stored-content';

const getEntryId = (app, index) => app.getActiveState().history.at(index).id;
const undo = (app) => app.getActiveStore().undo();
const redo = (app) => app.getActiveStore().redo();

const ACTIONS = {
  'a calculation': (app) => app.typeKeys('='),
  'M+': (app) => app.calculator.accumulateInSlot('+'),
  'clearing all slots': (app) => app.calculator.clearAllSlots(),
  'a pin': (app) => app.history.togglePin(getEntryId(app, 60)),
  'a comment': (app) => app.history.setComment(getEntryId(app, 1), 'Rent'),
  'an entry deletion': (app) => app.history.deleteEntry(getEntryId(app, -1)),
  'Clear history': (app) => app.history.clear(),
  'a template result': (app) =>
    app.history.addTemplateResult({ expression: '100×1.08', result: '108' }, 'Tax'),
};

/** Resolves to stored values with a full undo stack, a value in memory and an unfinished expression. */
async function createStoredValues(entryCount, prepare = () => {}) {
  const app = await launchWithSessions(entryCount);
  performCalculations(app, MAX_UNDO_STEP_COUNT - 1);
  app.calculator.accumulateInSlot('+');
  app.typeKeys('6×7');
  await prepare(app);
  await app.repository.flush();
  return app.storage.values;
}

/** Launches on a copy of `values`. IDs are sequential, so that every run of an action stores the same data. */
function launchCopy(values) {
  let idCount = 0;
  return launchStores(createMemoryStorage(values), { random: { createId: () => `id-${(idCount += 1)}` } });
}

const serializeSessions = async (app) =>
  JSON.stringify(await readSessions(app), (key, value) => (key === 'createdAt' ? undefined : value));

/** Kills the app after each write of `action`. Every launch must find the state before it or the state after it. */
async function expectAtomicAction(values, action) {
  const reference = await launchCopy(values);
  const stateBefore = await serializeSessions(reference);
  const writes = await collectWrites(reference, action);
  const stateAfter = await serializeSessions(await reference.relaunch());
  expect(stateAfter === stateBefore).toBe(false);
  const stateNames = new Map([
    [stateBefore, 'before'],
    [stateAfter, 'after'],
  ]);

  const outcomes = [];
  for (let writeCount = 0; writeCount <= writes.length; writeCount += 1) {
    const app = await launchCopy(values);
    await collectWrites(app, () => {
      app.storage.remainingWriteCount = writeCount;
      return action(app);
    });
    const recoveredApp = await app.killAndRelaunch();
    const state = await serializeSessions(recoveredApp);
    outcomes.push(stateNames.get(state) ?? 'inconsistent');

    // The recovery itself must be stored: a further step makes the interrupted one unreachable.
    recoveredApp.history.addTemplateResult({ expression: '1+1', result: '2' }, 'Next');
    const expectedHistory = recoveredApp.getActiveState().history.map(({ id }) => id);
    const nextApp = await recoveredApp.relaunch();
    expect(nextApp.getActiveState().history.map(({ id }) => id)).toEqual(expectedHistory);
    expect(nextApp.repository.status.getState().hasCorruptRecord).toBe(false);
  }
  expect(outcomes.join(' ')).toMatch(/^(before )+after( after)*$/);
}

describe.each(Object.entries(ACTIONS))('a kill after any write', (name, action) => {
  test(`of ${name} leaves a consistent state`, async () => {
    await expectAtomicAction(await createStoredValues(70), action);
  });

  test(`of undoing ${name} leaves a consistent state`, async () => {
    await expectAtomicAction(await createStoredValues(70, action), undo);
  });

  test(`of redoing ${name} leaves a consistent state`, async () => {
    const values = await createStoredValues(70, (app) => [action, undo].forEach((step) => step(app)));
    await expectAtomicAction(values, redo);
  });
});

describe('a kill after any write', () => {
  test('of a calculation that drops the oldest entry leaves a consistent state', async () => {
    await expectAtomicAction(await createStoredValues(MAX_HISTORY_ENTRY_COUNT), ACTIONS['a calculation']);
  });

  test('of an action that discards several pages of redo steps leaves a consistent state', async () => {
    const values = await createStoredValues(70, (app) => {
      app.history.clear();
      for (let count = 0; count < 25; count += 1) undo(app);
    });
    await expectAtomicAction(values, ACTIONS['a pin']);
  });

  test('of an undo that saves unfinished typing leaves a consistent state', async () => {
    await expectAtomicAction(await createStoredValues(70), undo);
  });

  test('of adding a session leaves a consistent state', async () => {
    await expectAtomicAction(await createStoredValues(70), (app) => app.sessionList.add('Garden'));
  });

  test('of deleting a session leaves a consistent state', async () => {
    await expectAtomicAction(await createStoredValues(70), (app) =>
      app.sessionList.remove(app.getActiveStore()),
    );
  });
});
