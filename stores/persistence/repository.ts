import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DataOperation } from '@/lib/backup/pending-operation';
import { decodeRecord, encodeRecord } from '@/lib/storage/record-codec';
import type { RecordDefinition } from '@/lib/storage/record-definition';
import type { KeyValueStorage } from '@/services/storage';
import { createWriteQueue } from './write-queue';

const CORRUPT_KEY_PREFIX = 'corrupt:';

export type StorageStatus = {
  isWriteFailing: boolean;
  hasReadFailure: boolean;
  hasCorruptRecord: boolean;
  hasNewerVersion: boolean;
  /** A committed restore or erase that could not be applied, so the stored data is incomplete. */
  failedOperation: DataOperation | null;
};

/** Typed, validated access to storage. Restore and erase bypass it and write to storage directly. */
export type Repository = {
  status: StoreApi<StorageStatus>;
  /** Never rejects: an absent, corrupt or unreadable record yields its default. */
  read<Data>(definition: RecordDefinition<Data>): Promise<Data>;
  /** Resolves to null when the keys cannot be listed. */
  listKeys(): Promise<readonly string[] | null>;
  isUnreadable(key: string): boolean;
  /** Queues a write. `data` must not be mutated afterwards. */
  write(key: string, data: unknown): void;
  remove(key: string): void;
  /** Resolves to whether every queued write is stored. */
  flush(): Promise<boolean>;
  /** Discards queued writes and ignores later ones. Resolves when storage is idle. */
  close(): Promise<void>;
};

export function createRepository(storage: KeyValueStorage): Repository {
  const status = createStore<StorageStatus>(() => ({
    isWriteFailing: false,
    hasReadFailure: false,
    hasCorruptRecord: false,
    hasNewerVersion: false,
    failedOperation: null,
  }));
  const queue = createWriteQueue(storage, (isWriteFailing) => {
    if (status.getState().isWriteFailing !== isWriteFailing) status.setState({ isWriteFailing });
  });
  // Memory holds a default for these keys, so writing them would destroy the stored value.
  const unreadableKeys = new Set<string>();
  let isClosed = false;

  function enqueue(key: string, getText: (() => string) | null): void {
    if (isClosed || unreadableKeys.has(key) || status.getState().hasNewerVersion) return;
    queue.enqueue({ key, getText });
  }

  /** Resolves to undefined when `operation` fails twice. */
  async function readWithRetry<Value>(operation: () => Promise<Value>): Promise<Value | undefined> {
    try {
      return await operation().catch(operation);
    } catch {
      status.setState({ hasReadFailure: true });
      return undefined;
    }
  }

  async function read<Data>(definition: RecordDefinition<Data>): Promise<Data> {
    const text = await readWithRetry(() => storage.get(definition.key));
    if (text === undefined) unreadableKeys.add(definition.key);
    if (text === undefined || text === null) return definition.recover(undefined);

    const record = decodeRecord(text, definition);
    if (record.status === 'newer-version') status.setState({ hasNewerVersion: true });
    if (record.status === 'corrupt') {
      enqueue(CORRUPT_KEY_PREFIX + definition.key, () => text);
      enqueue(definition.key, () => encodeRecord(record.data));
      status.setState({ hasCorruptRecord: true });
    }
    return record.data;
  }

  return {
    status,
    read,
    listKeys: async () => (await readWithRetry(() => storage.getAllKeys())) ?? null,
    isUnreadable: (key) => unreadableKeys.has(key),
    write: (key, data) => enqueue(key, () => encodeRecord(data)),
    remove: (key) => enqueue(key, null),
    flush: queue.flush,
    close() {
      isClosed = true;
      return queue.discard();
    },
  };
}
