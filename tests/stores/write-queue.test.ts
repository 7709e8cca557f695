import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { createWriteQueue } from '@/stores/persistence/write-queue';

function createQueue(storage = createMemoryStorage()) {
  const onFailureChange = jest.fn();
  const queue = createWriteQueue(storage, onFailureChange);
  const set = (key, text) => queue.enqueue({ key, getText: () => text });
  const getWrittenKeys = () => storage.writes.map(({ key }) => key);
  return { storage, queue, set, getWrittenKeys, onFailureChange };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('applies writes and removals in FIFO order', async () => {
  const { storage, queue, set, getWrittenKeys } = createQueue();
  set('a', '1');
  set('b', '2');
  queue.enqueue({ key: 'a', getText: null });
  await queue.flush();
  expect(getWrittenKeys()).toEqual(['a', 'b', 'a']);
  expect([...storage.values]).toEqual([['b', '2']]);
});

test('does not serialize during the enqueue call', () => {
  const getText = jest.fn(() => '1');
  createQueue().queue.enqueue({ key: 'a', getText });
  expect(getText).not.toHaveBeenCalled();
});

test('coalesces consecutive writes of one key', async () => {
  const { storage, queue, set } = createQueue();
  for (const text of ['1', '2', '3']) set('a', text);
  await queue.flush();
  expect(storage.writes).toHaveLength(1);
  expect(storage.values.get('a')).toBe('3');
});

test('stores a write that supersedes the one in progress', async () => {
  const storage = createMemoryStorage();
  const setSlowly = (key, text) =>
    new Promise((resolve) => setTimeout(() => resolve(storage.set(key, text)), 10));
  const { set } = createQueue({ ...storage, set: setSlowly });
  set('a', '1');
  await jest.advanceTimersByTimeAsync(5);
  set('a', '2');
  await jest.advanceTimersByTimeAsync(20);
  expect(storage.values.get('a')).toBe('2');
});

test('reports a failed write', async () => {
  const { storage, queue, set, onFailureChange } = createQueue();
  storage.remainingWriteCount = 0;
  set('a', '1');
  expect(await queue.flush()).toBe(false);
  expect(onFailureChange).toHaveBeenLastCalledWith(true);
});

test('retries failed writes in order without further input', async () => {
  const { storage, set, getWrittenKeys, onFailureChange } = createQueue();
  storage.remainingWriteCount = 0;
  set('a', '1');
  set('b', '2');
  await jest.advanceTimersByTimeAsync(10_000);
  storage.remainingWriteCount = Infinity;
  await jest.advanceTimersByTimeAsync(2000);
  expect(getWrittenKeys()).toEqual(['a', 'b']);
  expect(onFailureChange).toHaveBeenLastCalledWith(false);
});

test('stores a write that the status listener enqueues', async () => {
  const { storage, set, onFailureChange } = createQueue();
  onFailureChange.mockImplementationOnce(() => set('b', '2'));
  set('a', '1');
  await jest.runAllTimersAsync();
  expect(storage.values.get('b')).toBe('2');
});

test('discard drops failed writes and their retry timer', async () => {
  const { storage, queue, set } = createQueue();
  storage.remainingWriteCount = 0;
  set('a', '1');
  await queue.flush();
  await queue.discard();
  expect(jest.getTimerCount()).toBe(0);
  expect(await queue.flush()).toBe(true);
});
