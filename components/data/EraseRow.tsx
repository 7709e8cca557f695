import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/services';
import { commitErase } from '@/stores/data/data-operations';
import { OperationDialog } from './OperationDialog';
import { WRITE_FAILURE_MESSAGE } from './storage-problems';

export function EraseRow(): ReactNode {
  const services = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Erase all data"
        subtitle="Keeps only your purchase"
        isDestructive
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <OperationDialog
          title="Erase all data?"
          message="This removes every session, history entry, template, tool input and setting from this device. A Premium purchase stays. You can’t undo this."
          confirmLabel="Erase"
          busyLabel="Erasing…"
          failure={{
            title: 'Couldn’t erase your data',
            message: WRITE_FAILURE_MESSAGE,
          }}
          commit={() => commitErase(services)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
