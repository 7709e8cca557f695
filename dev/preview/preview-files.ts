import type { Files } from '@/services/files';

// In sessionStorage, because AsyncStorage lists every key of localStorage as a record.
const STAGED_BACKUP_KEY = 'staged-backup';

/** Downloads a file where a phone opens the share sheet, and picks one with a file input. */
export const previewFiles: Files = {
  async shareFile({ name, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  removeSharedFile: async () => {},
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file ? { byteCount: file.size, readText: () => file.text(), release: () => {} } : null;
  },
  writeStagedBackup: async (text) => sessionStorage.setItem(STAGED_BACKUP_KEY, text),
  readStagedBackup: async () => sessionStorage.getItem(STAGED_BACKUP_KEY),
  removeStagedBackup: async () => sessionStorage.removeItem(STAGED_BACKUP_KEY),
};
