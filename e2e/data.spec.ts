import { expect, test } from '@playwright/test';
import { applyKeys } from '../dev/sample-data/calculator';
import { createSampleEntries, createSessionRecords } from '../dev/sample-data/sessions';
import { chooseBackupFile, failWrites } from './support/data';
import { openApp } from './support/scene';

const records = createSessionRecords([
  { name: 'Kitchen', calculator: applyKeys('6×7='), entries: createSampleEntries(3, { hasComments: true }) },
]);

test('a backup restores the data after it is erased', async ({ page }) => {
  await openApp(page, { records });
  await page.getByRole('button', { name: 'Settings' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Save a backup/ }).click();
  const backupPath = await (await download).path();

  await page.getByRole('button', { name: /^Erase all data/ }).click();
  await page.getByRole('button', { name: 'Erase', exact: true }).click();
  await expect(page.getByTestId('toast')).toContainText('All data erased');
  await expect(page.getByTestId('display-value')).toHaveText('0');

  await page.getByRole('button', { name: 'Settings' }).click();
  await chooseBackupFile(page, backupPath);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByTestId('toast')).toContainText('Backup restored');
  await expect(page.getByTestId('display-value')).toHaveText('42');

  await page.reload();
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('Paint and primer 2')).toBeVisible();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`a write failure neither moves nor covers the keypad at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { records });
    const keypad = await page.getByTestId('keypad').boundingBox();
    await failWrites(page);
    await page.getByTestId('key-7').tap();
    const banner = await page.getByTestId('storage-banner').boundingBox();
    expect(await page.getByTestId('keypad').boundingBox()).toEqual(keypad);
    expect(banner.y + banner.height <= keypad.y || banner.x + banner.width <= keypad.x).toBe(true);
  });
}
