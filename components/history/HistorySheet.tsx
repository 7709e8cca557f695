import type { ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';

/** Mounted while open. `onClose` unmounts it. */
export function HistorySheet({ onClose }: { onClose: () => void }): ReactNode {
  return <Dialog title="History" onClose={onClose} />;
}
