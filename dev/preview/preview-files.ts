import type { Files } from '@/services/files';

/** Downloads a file where a phone opens the share sheet. */
export const previewFiles: Files = {
  async shareFile({ name, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
