import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export type OutgoingFile = { name: string; type: keyof typeof FILE_TYPES; text: string };

/** `release` removes the copy that the picker made, if it made one. */
export type IncomingFile = { byteCount: number; readText(): Promise<string>; release(): void };

export type Files = {
  /** Opens the share sheet. `file.name` includes the extension and no path separator. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Removes the copy that the latest `shareFile` left in the cache. */
  removeSharedFile(): Promise<void>;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /** The staged backup is one private file that survives a relaunch. */
  writeStagedBackup(text: string): Promise<void>;
  /** Resolves to null when no backup is staged. */
  readStagedBackup(): Promise<string | null>;
  removeStagedBackup(): Promise<void>;
};

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'shared');
const getStagedFile = (): File => new File(Paths.document, 'staged-backup.json');

function removeIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

function writeText(file: File, text: string): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
}

export const deviceFiles: Files = {
  async shareFile({ name, type, text }) {
    // On Android the receiving app may read the file after shareAsync resolves, so it stays until the next call.
    removeIfPresent(getShareDirectory());
    const file = new File(getShareDirectory(), name);
    writeText(file, text);
    await shareAsync(file.uri, FILE_TYPES[type]);
  },
  removeSharedFile: async () => removeIfPresent(getShareDirectory()),
  async pickFile() {
    // Mail and chat apps often label JSON as text or binary data, so a type filter would hide valid backups.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!file) return null;
    return {
      byteCount: file.size,
      readText: () => file.text(),
      // iOS returns a temporary copy; Android returns the user's original.
      release: () => (Platform.OS === 'ios' ? removeIfPresent(file) : undefined),
    };
  },
  writeStagedBackup: async (text) => writeText(getStagedFile(), text),
  async readStagedBackup() {
    const file = getStagedFile();
    return file.exists ? file.text() : null;
  },
  removeStagedBackup: async () => removeIfPresent(getStagedFile()),
};
