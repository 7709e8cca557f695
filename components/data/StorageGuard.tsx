import type { PropsWithChildren, ReactNode } from 'react';
import { useStorageStatus } from '@/context/stores';
import { EraseRow } from './EraseRow';
import { FallbackScreen } from './FallbackScreen';
import { ReloadButton } from './ReloadButton';
import { WRITE_FAILURE_MESSAGE } from './storage-problems';

const FAILURE_TITLES = { restore: 'The restore isn’t finished', erase: 'Erasing isn’t finished' };

/** Replaces `children` while the stored data must not be used or written. */
export function StorageGuard({ children }: PropsWithChildren): ReactNode {
  const { failedOperation, hasNewerVersion } = useStorageStatus();
  if (failedOperation) {
    return (
      <FallbackScreen
        icon="hourglass-outline"
        title={FAILURE_TITLES[failedOperation]}
        hint={WRITE_FAILURE_MESSAGE}
        action={<ReloadButton />}
        rowsTitle="If it keeps happening"
      >
        <EraseRow />
      </FallbackScreen>
    );
  }
  if (hasNewerVersion) {
    return (
      <FallbackScreen
        icon="arrow-up-circle-outline"
        title="Update Sumdeck"
        hint="Your data was saved by a newer version and is safe. Get the update from your app store to use it."
        rowsTitle="If you can’t update"
      >
        <EraseRow />
      </FallbackScreen>
    );
  }
  return children;
}
