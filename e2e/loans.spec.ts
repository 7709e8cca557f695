import { expect, test } from '@playwright/test';
import { openApp } from './support/scene';

test('a tap on a chart selects the year under the finger', async ({ page }) => {
  await openApp(page, { url: '/tools?tool=mortgage' });
  const chart = page.getByRole('img', { name: /^Each year chart/ });
  const { width } = await chart.boundingBox();

  await chart.tap({ position: { x: width - 12, y: 60 } });

  await expect(page.getByText('Year 30', { exact: true })).toBeVisible();
});

test('the schedule scrolls to its last payment under fixed column names', async ({ page }) => {
  await openApp(page, { url: '/tools/schedule?tool=mortgage' });
  await page.getByText('No. 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('No. 360')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await expect(page.getByText('Balance', { exact: true })).toBeInViewport();
});
