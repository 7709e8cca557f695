import { encodeRecord } from '@/lib/storage/record-codec';
import type { KeyValueStorage } from '@/services/storage';

const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 100 * 1024 * 1024;

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** Reads of these keys reject. */
  unreadableKeys: Set<string>;
  /** The number of further `set` and `remove` calls that succeed. 0 simulates a full disk or a killed app. */
  remainingWriteCount: number;
  readKeys: string[];
  writes: { key: string; byteCount: number }[];
  getTotalByteCount(): number;
};

/** In-memory storage with Android's limits: 100 MB in total, and a row over 2 MB is written but unreadable. */
export function createMemoryStorage(initialValues: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(initialValues);
  const byteCounts = new Map([...values].map(([key, value]) => [key, Buffer.byteLength(value)]));

  function recordWrite(key: string, byteCount: number): void {
    if (storage.remainingWriteCount <= 0) throw new Error(`Write of key ${key} failed`);
    if (storage.getTotalByteCount() - (byteCounts.get(key) ?? 0) + byteCount > MAX_TOTAL_BYTES) {
      throw new Error(`Write of key ${key} exceeds the total of ${MAX_TOTAL_BYTES} bytes`);
    }
    storage.remainingWriteCount -= 1;
    storage.writes.push({ key, byteCount });
    byteCounts.set(key, byteCount);
  }

  const storage: MemoryStorage = {
    values,
    unreadableKeys: new Set(),
    remainingWriteCount: Infinity,
    readKeys: [],
    writes: [],
    getTotalByteCount: () => [...byteCounts.values()].reduce((total, count) => total + count, 0),
    async get(key) {
      storage.readKeys.push(key);
      if (storage.unreadableKeys.has(key) || (byteCounts.get(key) ?? 0) > MAX_ROW_BYTES) {
        throw new Error(`Read of key ${key} failed`);
      }
      return values.get(key) ?? null;
    },
    async set(key, value) {
      recordWrite(key, Buffer.byteLength(value));
      values.set(key, value);
    },
    async remove(key) {
      recordWrite(key, 0);
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}

/** Returns storage that holds `records`, a map from key to record data. */
export function createSeededStorage(records: Record<string, unknown>): MemoryStorage {
  return createMemoryStorage(Object.entries(records).map(([key, data]) => [key, encodeRecord(data)]));
}
