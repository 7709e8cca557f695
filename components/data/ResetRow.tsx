import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/services';
import { useStores } from '@/context/stores';
import { resetInputs } from '@/stores/data/reset-inputs';
import { OperationDialog } from './OperationDialog';
import { WRITE_FAILURE_MESSAGE } from './storage-problems';

export function ResetRow(): ReactNode {
  const stores = useStores();
  const services = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="options-outline"
        title="Reset settings"
        subtitle="Also clears typed inputs"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <OperationDialog
          title="Reset settings and inputs?"
          message="This clears the display, tool inputs and timer, and resets your keypad and settings. Sessions, history, memory and templates stay."
          confirmLabel="Reset"
          busyLabel="Resetting…"
          failure={{
            title: 'Couldn’t finish the reset',
            message: WRITE_FAILURE_MESSAGE,
          }}
          commit={() => resetInputs(stores, services)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
