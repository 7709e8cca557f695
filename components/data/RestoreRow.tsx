import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/services';
import type { Result } from '@/lib/result';
import { pickBackup, type PickedBackup } from '@/stores/data/backup-files';
import { commitRestore } from '@/stores/data/data-operations';
import { BackupContents } from './BackupContents';
import { ErrorDialog } from './ErrorDialog';
import { OperationDialog } from './OperationDialog';
import { RowSpinner } from './RowSpinner';

export function RestoreRow(): ReactNode {
  const services = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [backup, setBackup] = useState<Result<PickedBackup> | null>(null);

  async function openBackup(): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setBackup(await pickBackup(services.files));
    setIsBusy(false);
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Restore a backup"
        subtitle="Replaces your data"
        aria-busy={isBusy}
        accessory={isBusy ? <RowSpinner /> : undefined}
        onPress={openBackup}
      />
      {backup?.ok === false && (
        <ErrorDialog title="Can’t restore this file" message={backup.error} onClose={() => setBackup(null)} />
      )}
      {backup?.ok && (
        <OperationDialog
          title="Restore this backup?"
          message="It replaces your sessions, history, templates, tool inputs and settings. You can’t undo this."
          confirmLabel="Restore"
          busyLabel="Restoring…"
          failure={{
            title: 'Couldn’t restore the backup',
            message: 'Nothing was changed. Free up some space on this device, then try again.',
          }}
          commit={() => commitRestore(services, backup.value.text)}
          onClose={() => setBackup(null)}
        >
          <BackupContents summary={backup.value.summary} />
        </OperationDialog>
      )}
    </>
  );
}
