import type { OutgoingFile } from '@/services/files';
import { useServices } from './services';
import { useStores } from './stores';

/** Returns a function that opens the share sheet for `file` and reports a failure in a toast. */
export function useShareFile(): (file: OutgoingFile) => Promise<void> {
  const { files } = useServices();
  const { toasts } = useStores();
  return (file) =>
    files
      .shareFile(file)
      .catch(() => toasts.show('Couldn’t share the file. Check your free space and try again.', 'error'));
}
