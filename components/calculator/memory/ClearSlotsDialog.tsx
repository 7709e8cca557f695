import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useStores } from '@/context/stores';

export function ClearSlotsDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { calculator } = useStores();
  return (
    <ConfirmDialog
      title="Clear all slots?"
      message="Every memory slot of this session goes back to 0."
      confirmLabel="Clear all"
      isDestructive
      onConfirm={calculator.clearAllSlots}
      onClose={onClose}
    />
  );
}
