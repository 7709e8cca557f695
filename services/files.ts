import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export type OutgoingFile = { name: string; type: keyof typeof FILE_TYPES; text: string };

export type Files = {
  /** Opens the share sheet. `file.name` includes the extension and no path separator. */
  shareFile(file: OutgoingFile): Promise<void>;
};

export const deviceFiles: Files = {
  async shareFile({ name, type, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, FILE_TYPES[type]);
  },
};
