import type { StorageStatus } from '@/stores/persistence/repository';

export const WRITE_FAILURE_MESSAGE =
  'Sumdeck couldn’t write to this device. Free up some space, then try again.';

export const STORAGE_PROBLEMS = {
  write: {
    title: 'Changes aren’t saved',
    hint: 'Free up some space',
    badge: 'Not saved',
    explanation:
      'Sumdeck couldn’t write to this device, which may be full. It keeps trying, so leave the app running and free up some space. A backup includes the unsaved changes.',
  },
  read: {
    title: 'Some data didn’t load',
    hint: 'Tap to try again',
    badge: 'Not loaded',
    explanation:
      'Part of your data couldn’t be read. It’s still on this device, but changes to that part aren’t saved until it loads.',
  },
  corrupt: {
    title: 'Damaged data found',
    hint: 'Tap for details',
    badge: 'Damaged data',
    explanation:
      'Part of your data was damaged and has been reset. The rest is intact. If something is missing, restore a backup in Settings.',
  },
};

export type StorageProblem = keyof typeof STORAGE_PROBLEMS;

/** A write failure comes first, because the reload that retries a read would discard the unsaved changes. */
export function getStorageProblem(status: StorageStatus): StorageProblem | null {
  if (status.isWriteFailing) return 'write';
  if (status.hasReadFailure) return 'read';
  return status.hasCorruptRecord ? 'corrupt' : null;
}
