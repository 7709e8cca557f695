import { MAX_HISTORY_ENTRY_COUNT } from '@/constants/limits';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { encodeRecord } from '@/lib/storage/record-codec';
import { launchStores } from '../support/launch-stores';
import { launchWithSessions, performCalculations, readSessions } from '../support/stored-content';

const STORAGE_KEYS = [
  'cleared:sample-0:0:0',
  'cleared:sample-0:0:1',
  'entitlement',
  'history:sample-0:0',
  'history:sample-1:0',
  'session:sample-0',
  'session:sample-1',
  'sessions',
  'settings',
  'undo:sample-0:0',
  'undo:sample-0:1',
];

const DAMAGED_TEXTS = {
  truncated: (text) => text.slice(0, text.length / 2),
  'of the wrong shape': () => encodeRecord(42),
};

let values;
let intactSessions;

beforeAll(async () => {
  const app = await launchWithSessions(60);
  app.history.clear();
  performCalculations(app, 12);
  app.calculator.accumulateInSlot('+');
  intactSessions = await readSessions(app);
  await app.repository.flush();
  values = app.storage.values;
});

const getOtherRecords = (storedValues, key) => [...storedValues].filter(([other]) => !other.endsWith(key));

test('the fault tests cover every stored record', () => {
  expect([...values.keys()].sort()).toEqual(STORAGE_KEYS);
});

describe.each(STORAGE_KEYS)('the record %s', (key) => {
  test.each(Object.entries(DAMAGED_TEXTS))(
    'is copied when %s, and the others stay intact',
    async (_, damage) => {
      const damagedText = damage(values.get(key));
      const app = await launchStores(createMemoryStorage([...values, [key, damagedText]]));
      const sessions = await readSessions(app);
      await app.repository.flush();

      expect(sessions).toHaveLength(2);
      expect(app.repository.status.getState().hasCorruptRecord).toBe(true);
      expect(app.storage.values.get(`corrupt:${key}`)).toBe(damagedText);
      expect(getOtherRecords(app.storage.values, key)).toEqual(getOtherRecords(values, key));
    },
  );

  test('is reported when unreadable, and no earlier data is lost by further use', async () => {
    const storage = createMemoryStorage(values);
    storage.unreadableKeys.add(key);
    const app = await launchStores(storage);
    await readSessions(app);
    app.typeKeys('2+2=');
    expect(app.repository.status.getState().hasReadFailure).toBe(true);

    storage.unreadableKeys.clear();
    const nextApp = await app.relaunch();
    const [kitchen, travel] = await readSessions(nextApp);
    expect(kitchen.history.slice(0, -1)).toEqual(intactSessions[0].history);
    expect(kitchen.history.at(-1).expression).toBe('2+2');
    expect(kitchen.memory).toEqual(intactSessions[0].memory);
    expect(travel).toEqual(intactSessions[1]);
    expect(nextApp.settings.getState().data.buttonShape).toBe('square');
  });
});

test('a corrupt session list is rebuilt from the session records', async () => {
  const app = await launchStores(createMemoryStorage([...values, ['sessions', '{']]));
  expect(await readSessions(await app.relaunch())).toEqual(intactSessions);
});

test('a corrupt undo page ends the stack there', async () => {
  const app = await launchStores(createMemoryStorage([...values, ['undo:sample-0:0', '{']]));
  expect(app.getActiveState().undoSteps.map(({ seq }) => seq)).toEqual([10, 11, 12, 13]);
});

test('no page is overwritten while the keys cannot be listed', async () => {
  const storage = createMemoryStorage(values);
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Listing failed'));
  const app = await launchStores(storage);
  app.typeKeys('2+2=');
  await app.repository.flush();
  expect(storage.writes.map(({ key }) => key)).toEqual(['session:sample-0']);
});

test('a history that an unreadable page let exceed the limit loses one entry per calculation', async () => {
  const { storage } = await launchWithSessions(MAX_HISTORY_ENTRY_COUNT);
  storage.unreadableKeys.add('history:sample-0:3');
  let app = await launchStores(storage);
  performCalculations(app, 20);
  storage.unreadableKeys.clear();
  app = await app.relaunch();
  performCalculations(app, 1);
  expect(app.getActiveState().undoSteps.at(-1).removedEntries).toHaveLength(1);
});

test('changes made while writes fail are stored when writes work again', async () => {
  const app = await launchStores(createMemoryStorage(values));
  app.storage.remainingWriteCount = 0;
  performCalculations(app, 3);
  await app.sessionList.add('Garden');
  performCalculations(app, 2);
  await app.repository.flush();
  expect(app.repository.status.getState().isWriteFailing).toBe(true);

  app.storage.remainingWriteCount = Infinity;
  const expectedSessions = await readSessions(app);
  expect(await readSessions(await app.relaunch())).toEqual(expectedSessions);
});
