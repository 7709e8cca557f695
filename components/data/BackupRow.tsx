import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useShareFile } from '@/context/files';
import { useStores } from '@/context/stores';
import type { OutgoingFile } from '@/services/files';
import { createBackup } from '@/stores/data/backup-files';
import { RowSpinner } from './RowSpinner';

export function BackupRow(): ReactNode {
  const stores = useStores();
  const shareFile = useShareFile();
  const [isBusy, setIsBusy] = useState(false);
  const [incompleteFile, setIncompleteFile] = useState<OutgoingFile | null>(null);

  async function shareBackup(): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    const { file, isComplete } = await createBackup(stores);
    if (isComplete) await shareFile(file);
    else setIncompleteFile(file);
    setIsBusy(false);
  }

  return (
    <>
      <ListRow
        icon="share-outline"
        title="Save a backup"
        subtitle="One file with all your data"
        aria-busy={isBusy}
        accessory={isBusy ? <RowSpinner /> : undefined}
        onPress={shareBackup}
      />
      {incompleteFile && (
        <ConfirmDialog
          title="Save an incomplete backup?"
          message="Some of your data couldn’t be read and won’t be in this file. Keep your earlier backups."
          confirmLabel="Save"
          onConfirm={() => shareFile(incompleteFile)}
          onClose={() => setIncompleteFile(null)}
        />
      )}
    </>
  );
}
