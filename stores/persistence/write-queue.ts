import type { KeyValueStorage } from '@/services/storage';

const RETRY_DELAY_MS = 2000;

/** `getText` runs when the write starts, so serialization stays off the input path. null removes the key. */
type PendingWrite = { key: string; getText: (() => string) | null };

export type WriteQueue = {
  enqueue(write: PendingWrite): void;
  /** Starts or retries the pending writes now. Resolves to true when all are stored, false when one fails. */
  flush(): Promise<boolean>;
  /** Discards the pending writes and resolves when no write is in progress. */
  discard(): Promise<void>;
};

/** Applies writes in FIFO order. A failed write stays at the head and is retried until it succeeds. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailureChange: (isFailing: boolean) => void,
): WriteQueue {
  let pendingWrites: PendingWrite[] = [];
  let activeFlush: Promise<boolean> | null = null;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  async function writePending(): Promise<boolean> {
    let isFailing = false;
    try {
      while (pendingWrites.length > 0) {
        const write = pendingWrites[0];
        await (write.getText ? storage.set(write.key, write.getText()) : storage.remove(write.key));
        // The head was replaced during the await if a newer write superseded it.
        if (pendingWrites[0] === write) pendingWrites.shift();
      }
    } catch {
      isFailing = true;
      scheduleFlush(RETRY_DELAY_MS);
    }
    activeFlush = null;
    onFailureChange(isFailing);
    return !isFailing;
  }

  function scheduleFlush(delayMs: number): void {
    clearTimeout(flushTimer);
    flushTimer = setTimeout(flush, delayMs);
  }

  function flush(): Promise<boolean> {
    clearTimeout(flushTimer);
    activeFlush ??= Promise.resolve().then(writePending);
    return activeFlush;
  }

  return {
    enqueue(write) {
      // Only the last write may be superseded; replacing an earlier one would reorder keys.
      if (pendingWrites.at(-1)?.key === write.key) pendingWrites.pop();
      pendingWrites.push(write);
      // A microtask would run before React Native mounts the frame that shows the change.
      scheduleFlush(0);
    },
    flush,
    async discard() {
      pendingWrites = [];
      await activeFlush;
      clearTimeout(flushTimer);
    },
  };
}
