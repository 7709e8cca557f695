import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { useReloadStores } from '@/context/stores';
import { ErrorDialog } from './ErrorDialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  busyLabel: string;
  failure: { title: string; message: string };
  /** Changes the stored data. The stores are reloaded when it resolves. */
  commit: () => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
};

/** Confirms a change of the stored data, and blocks all input until the reload remounts the screens. */
export function OperationDialog({
  confirmLabel,
  busyLabel,
  failure,
  commit,
  onClose,
  ...props
}: Props): ReactNode {
  const reloadStores = useReloadStores();
  const [phase, setPhase] = useState<'confirming' | 'busy' | 'failed'>('confirming');
  const isBusy = phase === 'busy';

  function handleConfirm(): void {
    setPhase('busy');
    commit().then(reloadStores, () => setPhase('failed'));
  }

  if (phase === 'failed') return <ErrorDialog {...failure} onClose={onClose} />;
  return (
    <Dialog
      {...props}
      onClose={isBusy ? () => {} : onClose}
      footer={
        <>
          {!isBusy && (
            <Button label="Cancel" variant="secondary" onPress={onClose} style={dialogStyles.button} />
          )}
          <Button
            label={isBusy ? busyLabel : confirmLabel}
            variant="destructive"
            isBusy={isBusy}
            onPress={handleConfirm}
            style={dialogStyles.button}
          />
        </>
      }
    />
  );
}
