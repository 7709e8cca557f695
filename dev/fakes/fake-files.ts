import type { Files, OutgoingFile } from '@/services/files';

export type FakeFiles = Files & { sharedFiles: OutgoingFile[] };

export function createFakeFiles(): FakeFiles {
  const sharedFiles: OutgoingFile[] = [];
  return { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) };
}
