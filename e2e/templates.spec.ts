import { expect, test } from '@playwright/test';
import { openApp } from './support/scene';

test('the formula buttons keep the caret where typing continues', async ({ page }) => {
  await openApp(page, { url: '/templates/new', isPremium: true });
  const tapButton = (name) => page.getByRole('button', { name, exact: true }).tap();
  await tapButton('Placeholder');
  await page.keyboard.type('price');
  await tapButton('Multiply');
  await tapButton('Placeholder');
  await page.keyboard.type('count');
  await tapButton('Plus');
  await page.keyboard.type('5');
  await expect(page.getByLabel('Formula')).toHaveValue('{price}×{count}+5');
});
