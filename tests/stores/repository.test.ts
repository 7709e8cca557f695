import * as v from 'valibot';
import { createMemoryStorage, createSeededStorage } from '@/dev/fakes/memory-storage';
import { encodeRecord, FORMAT_VERSION } from '@/lib/storage/record-codec';
import { defineListRecord } from '@/lib/storage/record-definition';
import { createRecordStores } from '@/stores/persistence/record-store';
import { createRepository } from '@/stores/persistence/repository';

const RECORD = defineListRecord('numbers', v.number());

test('an absent record yields its default and writes nothing', async () => {
  const storage = createMemoryStorage();
  const repository = createRepository(storage);
  expect(await repository.read(RECORD)).toEqual([]);
  await repository.flush();
  expect(storage.writes).toEqual([]);
});

test('a corrupt record is copied before its valid parts replace it', async () => {
  const storage = createSeededStorage({ numbers: [1, 'two'] });
  const repository = createRepository(storage);
  await repository.read(RECORD);
  await repository.flush();
  expect(storage.writes.map(({ key }) => key)).toEqual(['corrupt:numbers', 'numbers']);
  expect(Object.fromEntries(storage.values)).toEqual({
    'corrupt:numbers': encodeRecord([1, 'two']),
    numbers: encodeRecord([1]),
  });
});

test('a read that fails once is retried', async () => {
  const storage = createSeededStorage({ numbers: [1] });
  jest.spyOn(storage, 'get').mockRejectedValueOnce(new Error('Read failed'));
  const repository = createRepository(storage);
  expect(await repository.read(RECORD)).toEqual([1]);
  expect(repository.status.getState().hasReadFailure).toBe(false);
});

test('an unreadable record is neither overwritten nor removed', async () => {
  const storage = createSeededStorage({ numbers: [1] });
  storage.unreadableKeys.add('numbers');
  const repository = createRepository(storage);
  await repository.read(RECORD);
  repository.write('numbers', [2]);
  repository.remove('numbers');
  await repository.flush();
  expect(storage.writes).toEqual([]);
});

test('a record of a newer format version stops the writes of every key', async () => {
  const storage = createMemoryStorage([
    ['numbers', JSON.stringify({ version: FORMAT_VERSION + 1, data: 1 })],
  ]);
  const repository = createRepository(storage);
  await repository.read(RECORD);
  repository.write('other', [2]);
  await repository.flush();
  expect(storage.writes).toEqual([]);
});

test('a closed repository ignores writes', async () => {
  const storage = createMemoryStorage();
  const repository = createRepository(storage);
  await repository.close();
  repository.write('numbers', [2]);
  await repository.flush();
  expect(storage.writes).toEqual([]);
});

test('an update made before a record loads applies to the stored data', async () => {
  const store = createRecordStores(createRepository(createSeededStorage({ numbers: [1] }))).get(RECORD);
  store.update((numbers) => [...numbers, 2]);
  await store.loaded;
  expect(store.getState().data).toEqual([1, 2]);
});
