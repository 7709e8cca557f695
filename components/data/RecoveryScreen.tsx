import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { BackupRow } from './BackupRow';
import { EraseRow } from './EraseRow';
import { FallbackScreen } from './FallbackScreen';
import { ResetRow } from './ResetRow';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <FallbackScreen
      icon="construct-outline"
      title="Something went wrong"
      hint="Sumdeck couldn’t show this screen. Your data is still on this device."
      action={<Button label="Try again" icon="refresh" onPress={onRetry} />}
      rowsTitle="If it keeps happening"
    >
      <BackupRow />
      <ResetRow />
      <EraseRow />
    </FallbackScreen>
  );
}
