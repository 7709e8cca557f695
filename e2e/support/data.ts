import type { FileChooser, Page } from '@playwright/test';

/** Chooses `file`, a path or a payload, in the picker that "Restore a backup" opens. */
export async function chooseBackupFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Restore a backup/ }).click();
  await (await chooser).setFiles(file);
}

/** Makes every later write of a record fail, as on a full device. */
export function failWrites(page: Page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
}
