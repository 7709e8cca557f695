import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';

type Props = { title: string; message: string; onClose: () => void };

export function ErrorDialog(props: Props): ReactNode {
  return (
    <Dialog {...props} footer={<Button label="OK" onPress={props.onClose} style={dialogStyles.button} />} />
  );
}
