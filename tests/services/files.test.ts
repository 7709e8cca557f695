import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFiles } from '@/services/files';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-sharing');

const listSharedNames = () => new Directory(Paths.cache, 'shared').list().map(({ name }) => name);

test('shares a file that holds the text, with its media type', async () => {
  await deviceFiles.shareFile({ name: 'backup.json', type: 'json', text: '{"a":"×"}' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('{"a":"×"}');
  expect(options.mimeType).toBe('application/json');
});

test('keeps only the latest shared file in the cache', async () => {
  await deviceFiles.shareFile({ name: 'backup.json', type: 'json', text: '{}' });
  await deviceFiles.shareFile({ name: 'history.csv', type: 'csv', text: 'a,b' });
  expect(listSharedNames()).toEqual(['history.csv']);
});

test('reads the staged backup until it is removed', async () => {
  await deviceFiles.writeStagedBackup('{"a":1}');
  expect(await deviceFiles.readStagedBackup()).toBe('{"a":1}');
  await deviceFiles.removeStagedBackup();
  expect(await deviceFiles.readStagedBackup()).toBeNull();
});

test('yields the size and the text of a picked file', async () => {
  const file = new File(Paths.cache, 'picked.json');
  file.write('{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: file, canceled: false });
  const pickedFile = await deviceFiles.pickFile();
  expect(pickedFile.byteCount).toBe(2);
  expect(await pickedFile.readText()).toBe('{}');
});

test('yields null when the picker is canceled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: null, canceled: true });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('releasing a picked file removes the copy on iOS and keeps the original on Android', async () => {
  const file = new File(Paths.cache, 'released.json');
  file.write('{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: file, canceled: false });
  (await deviceFiles.pickFile()).release();
  expect(file.exists).toBe(Platform.OS === 'android');
});
