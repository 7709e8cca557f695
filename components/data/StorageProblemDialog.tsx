import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { useStores } from '@/context/stores';
import { ErrorDialog } from './ErrorDialog';
import { ReloadButton } from './ReloadButton';
import { STORAGE_PROBLEMS, type StorageProblem } from './storage-problems';

type Props = { problem: StorageProblem; onClose: () => void };

export function StorageProblemDialog({ problem, onClose }: Props): ReactNode {
  const { repository } = useStores();
  const { title, explanation } = STORAGE_PROBLEMS[problem];

  function handleClose(): void {
    onClose();
    // The record is already repaired, so the problem ends when the user has read about it.
    if (problem === 'corrupt') repository.status.setState({ hasCorruptRecord: false });
  }

  if (problem !== 'read') return <ErrorDialog title={title} message={explanation} onClose={handleClose} />;
  return (
    <Dialog
      title={title}
      message={explanation}
      onClose={handleClose}
      footer={
        <>
          <Button label="Not now" variant="secondary" onPress={handleClose} style={dialogStyles.button} />
          <ReloadButton style={dialogStyles.button} />
        </>
      }
    />
  );
}
