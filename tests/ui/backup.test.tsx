import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createFakeFiles } from '@/dev/fakes/fake-files';
import { createSeededStorage } from '@/dev/fakes/memory-storage';
import { createSampleEntries, createSessionRecords } from '@/dev/sample-data/sessions';
import { pressControl } from '../support/press-control';
import { advanceTime, renderApp } from '../support/render-app';
import { createBackupText, launchWithSessions } from '../support/stored-content';

const RECORDS = createSessionRecords([{ name: 'Garden', entries: createSampleEntries(5) }]);

/** Opens Settings, where the file picker yields `pickedText`: by default a backup with the session "Kitchen". */
async function openSettings(pickedText) {
  const files = createFakeFiles();
  files.pickedText =
    pickedText === undefined ? await createBackupText(await launchWithSessions()) : pickedText;
  const { services } = await renderApp({ url: '/settings', records: RECORDS, services: { files } });
  return services;
}

async function showCalculator() {
  act(() => router.dismissTo('/'));
  await advanceTime();
}

describe('Save a backup', () => {
  test('shares one JSON file with the data', async () => {
    const { files } = await openSettings();
    await pressControl(/^Save a backup/);
    expect(files.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/^Sumdeck backup [\d-]{10}\.json$/) },
    ]);
    expect(JSON.parse(files.sharedFiles[0].text).sessions[0].history).toHaveLength(5);
  });

  test('reports a file that cannot be shared', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'shareFile').mockRejectedValue(new Error('Disk full'));
    await pressControl(/^Save a backup/);
    expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t share the file/);
  });

  test('asks before sharing a backup that lacks unreadable data', async () => {
    const storage = createSeededStorage(RECORDS);
    storage.unreadableKeys.add('templates');
    const { services } = await renderApp({ url: '/settings', services: { storage } });
    await pressControl(/^Save a backup/);
    expect(screen.getByText('Save an incomplete backup?')).toBeOnTheScreen();
    expect(services.files.sharedFiles).toHaveLength(0);
    await pressControl('Save');
    expect(services.files.sharedFiles).toHaveLength(1);
  });
});

describe('Restore a backup', () => {
  test('shows what the file holds', async () => {
    await openSettings();
    await pressControl(/^Restore a backup/);
    expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
      /Sessions2History entries123Templates0/,
    );
  });

  test('shows the restored data on the calculator', async () => {
    await openSettings();
    await pressControl(/^Restore a backup/);
    await pressControl('Restore');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Backup restored/);
    await showCalculator();
    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
    expect(screen.queryByText('Garden')).toBeNull();
  });

  test('changes nothing when the user declines', async () => {
    const { storage } = await openSettings();
    await pressControl(/^Restore a backup/);
    await pressControl('Cancel');
    expect(storage.writes).toEqual([]);
  });

  test('shows no dialog when the picker is canceled', async () => {
    await openSettings(null);
    await pressControl(/^Restore a backup/);
    expect(screen.getByRole('button', { name: /^Restore a backup/, busy: false })).toBeOnTheScreen();
  });

  test('names the cause for a file that is not a backup', async () => {
    await openSettings('Date,Result');
    await pressControl(/^Restore a backup/);
    expect(screen.getByText(/This file isn’t a Sumdeck backup/)).toBeOnTheScreen();
  });

  test('is busy and cannot be canceled while it runs', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'writeStagedBackup').mockReturnValue(new Promise(() => {}));
    await pressControl(/^Restore a backup/);
    await pressControl('Restore');
    expect(screen.getByRole('button', { name: 'Restoring…', busy: true })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  test('reports that nothing changed when storage is full', async () => {
    const { storage } = await openSettings();
    storage.remainingWriteCount = 0;
    await pressControl(/^Restore a backup/);
    await pressControl('Restore');
    expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
  });

  test('blocks the app after a write fails midway, until a retry finishes it', async () => {
    const { storage } = await openSettings();
    storage.remainingWriteCount = 3;
    await pressControl(/^Restore a backup/);
    await pressControl('Restore');
    expect(screen.getByText('The restore isn’t finished')).toBeOnTheScreen();
    storage.remainingWriteCount = Infinity;
    await pressControl('Try again');
    await showCalculator();
    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  test('shows a new session after the confirmation', async () => {
    await openSettings();
    await pressControl(/^Erase all data/);
    await pressControl('Erase');
    expect(screen.getByTestId('toast')).toHaveTextContent(/All data erased/);
    await showCalculator();
    expect(screen.getByText('Main')).toBeOnTheScreen();
  });

  test('changes nothing when the user declines', async () => {
    const { storage } = await openSettings();
    await pressControl(/^Erase all data/);
    await pressControl('Cancel');
    expect(storage.writes).toEqual([]);
  });

  test('reports storage that refuses every write', async () => {
    const { storage } = await openSettings();
    storage.remainingWriteCount = 0;
    await pressControl(/^Erase all data/);
    await pressControl('Erase');
    expect(screen.getByText('Couldn’t erase your data')).toBeOnTheScreen();
  });
});
