import type { ReactNode } from 'react';
import { Button } from './Button';
import { Dialog, dialogStyles } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  ...props
}: Props): ReactNode {
  function handleConfirm(): void {
    props.onClose();
    onConfirm();
  }
  return (
    <Dialog
      {...props}
      footer={
        <>
          <Button
            label={cancelLabel}
            variant="secondary"
            onPress={props.onClose}
            style={dialogStyles.button}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={handleConfirm}
            style={dialogStyles.button}
          />
        </>
      }
    />
  );
}
