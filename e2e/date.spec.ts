import { expect, test } from '@playwright/test';
import { openApp } from './support/scene';

test('a picked date stays the same day after a move across the date line', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await openApp(page, { url: '/tools?tool=date' });
  await page.getByRole('button', { name: /^Start date/ }).tap();
  await page.getByLabel('Start date', { exact: true }).fill('2019-07-31');

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
  await page.goto('/tools?tool=date');

  expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(600);
  await expect(page.getByRole('button', { name: 'Start date: Wednesday, Jul 31, 2019' })).toBeVisible();
});
