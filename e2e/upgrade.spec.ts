import { expect, test } from '@playwright/test';
import { openApp } from './support/scene';

test('a purchase in the preview survives a reload', async ({ page }) => {
  await openApp(page, { url: '/upgrade' });
  await page.getByRole('button', { name: /^Buy/ }).click();
  await expect(page.getByText('Premium is yours')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Premium is yours')).toBeVisible();
});

test('the purchase parameter revokes premium', async ({ page }) => {
  await openApp(page, { url: '/upgrade?purchase=revoked', isPremium: true });
  await expect(page.getByRole('button', { name: /^Buy/ })).toBeVisible();
});

test('the billing parameter selects the mode of the fake store', async ({ page }) => {
  await openApp(page, { url: '/upgrade?billing=unavailable' });
  await expect(page.getByText('Store unavailable, try later')).toBeVisible();
});
