import { createFakeServices } from '@/dev/fakes/fake-services';
import { loadAppStores } from '@/stores/app-stores';
import { launchStores } from '../support/launch-stores';
import { launchWithSessions, performCalculations, readSessions } from '../support/stored-content';

const getKeysOfSession = (app, sessionId) =>
  [...app.storage.values.keys()].filter((key) => key.includes(sessionId));
const getSessionNames = async (app) => (await readSessions(app)).map(({ name }) => name);

test('deleting a session removes all its records', async () => {
  const app = await launchWithSessions();
  app.storage.values.set('corrupt:history:sample-0:9', '{');
  app.history.clear();
  performCalculations(app, 12);
  await app.sessionList.remove(app.getActiveStore());
  await app.repository.flush();
  expect(getKeysOfSession(app, 'sample-0')).toEqual([]);
});

test('the next launch completes an interrupted deletion', async () => {
  const app = await launchWithSessions();
  app.storage.remainingWriteCount = 2;
  await app.sessionList.remove(app.getActiveStore());
  await app.repository.flush();
  const nextApp = await app.killAndRelaunch();
  await nextApp.repository.flush();
  expect(getKeysOfSession(nextApp, 'sample-0')).toEqual([]);
});

test('a late change to a deleted session does not recreate it', async () => {
  const app = await launchWithSessions();
  const deletedStore = app.getActiveStore();
  await app.sessionList.remove(deletedStore);
  deletedStore.update({ name: 'Renamed' });
  deletedStore.perform({ kind: 'calculation', calculation: { expression: '1+1', result: '2' } });
  expect(getKeysOfSession(await app.relaunch(), 'sample-0')).toEqual([]);
});

test('a deleted session cannot be selected', async () => {
  const app = await launchWithSessions();
  const deletedStore = app.getActiveStore();
  await app.sessionList.remove(deletedStore);
  app.sessionList.select(deletedStore);
  expect(await getSessionNames(await app.relaunch())).toEqual(['Travel']);
});

test('deleting a session while its journal loads leaves no record', async () => {
  const app = await launchWithSessions();
  const [, travelStore] = app.sessionList.getState().sessions;
  app.storage.values.set('history:sample-1:0', '{');
  const { get } = app.storage;
  app.storage.get = (key) => get(key).then((text) => new Promise((resolve) => setTimeout(resolve, 5, text)));
  await Promise.all([travelStore.loadJournal(), app.sessionList.remove(travelStore)]);
  await app.repository.flush();
  expect(getKeysOfSession(app, 'sample-1')).toEqual([]);
});

test('selecting the active session before the others load keeps them in the list', async () => {
  const { storage } = await launchWithSessions();
  const { sessionList, repository } = await loadAppStores(createFakeServices({ storage }));
  sessionList.select(sessionList.getState().active);
  await repository.flush();
  expect(JSON.parse(storage.values.get('sessions')).data.sessionIds).toEqual(['sample-0', 'sample-1']);
});

test('a calculation made before the journal loads is appended to the stored history', async () => {
  const { storage } = await launchWithSessions(3);
  const { calculator, sessionList, repository } = await loadAppStores(createFakeServices({ storage }));
  for (const keyId of ['6', 'multiply', '7', 'equals']) calculator.pressKey(keyId);
  await sessionList.getState().active.loadJournal();
  await repository.flush();
  const { history } = (await launchStores(storage)).getActiveState();
  expect(history).toHaveLength(4);
  expect(history.at(-1).result).toBe('42');
});

test('steps are recorded on the free tier, so that a purchase can undo them', async () => {
  const app = await launchStores();
  app.typeKeys('6×7=');
  expect((await app.relaunch()).getActiveState().undoSteps).toHaveLength(1);
});
