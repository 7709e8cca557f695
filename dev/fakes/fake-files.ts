import type { Files, OutgoingFile } from '@/services/files';

export type FakeFiles = Files & {
  sharedFiles: OutgoingFile[];
  /** The content of the file that the user picks. null cancels the picker. */
  pickedText: string | null;
  stagedText: string | null;
};

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    sharedFiles: [],
    pickedText: null,
    stagedText: null,
    shareFile: async (file) => void files.sharedFiles.push(file),
    removeSharedFile: async () => void files.sharedFiles.splice(0),
    async pickFile() {
      const text = files.pickedText;
      return text === null
        ? null
        : { byteCount: Buffer.byteLength(text), readText: async () => text, release: () => {} };
    },
    writeStagedBackup: async (text) => void (files.stagedText = text),
    readStagedBackup: async () => files.stagedText,
    removeStagedBackup: async () => void (files.stagedText = null),
  };
  return files;
}
