import { fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createSeededStorage } from '@/dev/fakes/memory-storage';
import { createSessionRecords } from '@/dev/sample-data/sessions';
import { FORMAT_VERSION } from '@/lib/storage/record-codec';
import { pressControl } from '../support/press-control';
import { advanceTime, renderApp } from '../support/render-app';

const createStorage = () => createSeededStorage(createSessionRecords([{ name: 'Garden' }]));

async function pressSeven() {
  fireEvent(screen.getByTestId('key-7'), 'accessibilityTap');
  await advanceTime();
}

describe('a write failure', () => {
  async function failWrite() {
    const storage = createStorage();
    await renderApp({ services: { storage } });
    storage.remainingWriteCount = 0;
    await pressSeven();
    return storage;
  }

  test('is shown until the data is saved', async () => {
    const storage = await failWrite();
    await advanceTime(60_000);
    expect(screen.getByText('Changes aren’t saved')).toBeOnTheScreen();
    storage.remainingWriteCount = Infinity;
    await advanceTime(2000);
    expect(screen.queryByText('Changes aren’t saved')).toBeNull();
    expect(storage.values.get('session:sample-0')).toContain('"expression":"7"');
  });

  test('stays visible as a badge after it is minimized', async () => {
    await failWrite();
    await pressControl('Minimize warning');
    await pressSeven();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test('is explained in Settings after it is minimized', async () => {
    await failWrite();
    await pressControl('Minimize warning');
    await pressControl('Settings');
    await pressControl(/^Changes aren’t saved/);
    expect(screen.getByText(/It keeps trying/)).toBeOnTheScreen();
  });

  test('is retried at once when the app goes to the background', async () => {
    AppState.addEventListener.mockClear();
    const storage = await failWrite();
    storage.remainingWriteCount = Infinity;
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === 'change') listener('background');
    }
    await advanceTime();
    expect(storage.values.get('session:sample-0')).toContain('"expression":"7"');
  });
});

describe('a read failure', () => {
  async function failRead() {
    const storage = createStorage();
    storage.unreadableKeys.add('session:sample-0');
    await renderApp({ services: { storage } });
    await pressControl(/^Some data didn’t load/);
    return storage;
  }

  test('ends when a retry can read the record', async () => {
    (await failRead()).unreadableKeys.clear();
    await pressControl('Try again');
    expect(screen.getByText('Garden')).toBeOnTheScreen();
    expect(screen.queryByText('Some data didn’t load')).toBeNull();
  });

  test('is shown again when the retry fails', async () => {
    await failRead();
    await pressControl('Try again');
    expect(screen.getByTestId('storage-banner')).toHaveTextContent(/Some data didn’t load/);
  });
});

test('a corrupt record is reported until the user has read the details', async () => {
  const storage = createStorage();
  storage.values.set('settings', '{"version":1,"da');
  await renderApp({ services: { storage } });
  await pressControl(/^Damaged data found/);
  await pressControl('OK');
  expect(screen.queryByText(/Damaged data/)).toBeNull();
});

test('data of a newer format version asks for an update and is not written', async () => {
  const storage = createStorage();
  storage.values.set('sessions', JSON.stringify({ version: FORMAT_VERSION + 1, data: [] }));
  await renderApp({ services: { storage } });
  await advanceTime(10_000);
  expect(screen.getByText('Update Sumdeck')).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);
});
