import { expect, test } from '@playwright/test';
import { tapKeys } from './support/keypad';
import { openApp } from './support/scene';

const tapButton = (page, name) => page.getByRole('button', { name, exact: true }).first().tap();
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

async function openTool(page, title) {
  await tapButton(page, 'Tools');
  await tapButton(page, 'All tools');
  await tapButton(page, title);
}

const LOCALES = [
  { locale: 'en-US', localize: (text) => text },
  {
    locale: 'de-DE',
    localize: (text) => text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.')),
  },
];

for (const { locale, localize } of LOCALES) {
  test.describe(`a new user in ${locale}`, () => {
    test.use({ locale });
    test.beforeEach(({ page }) => openApp(page));

    test('adds up a dinner bill and splits it', async ({ page }) => {
      await tapKeys(page, '64.5+35.5=');
      await openTool(page, 'Tip');
      await getField(page, 'Bill').tap();
      await page.getByRole('button', { name: /^Use the calculator’s value/ }).tap();
      await page.getByRole('radio', { name: '15%' }).tap();
      await tapButton(page, 'Increase People');
      await expect(page.getByTestId('tool-page-tip').getByTestId('result-card')).toContainText(
        localize('57.50'),
      );
    });

    test('buys Premium and prices a job in three sessions with a template', async ({ page }) => {
      await tapButton(page, 'Templates, premium');
      await page.getByRole('button', { name: /^Buy/ }).tap();
      await page.getByRole('button', { name: /Sales tax/ }).tap();
      await tapButton(page, 'Back');
      for (const [name, price, expected] of [
        ['Tiles', '1,249.50', '1,486.91'],
        ['Paint', '80', '95.2'],
      ]) {
        await page.getByRole('button', { name: /^Session:/ }).tap();
        await tapButton(page, 'New session');
        await getField(page, 'Session name').fill(name);
        await tapButton(page, 'Save');
        await tapButton(page, 'Templates');
        await tapButton(page, 'Fill in Sales tax');
        await getField(page, 'price').fill(localize(price));
        await tapButton(page, 'Next');
        await getField(page, 'rate').fill('19');
        await tapButton(page, 'Calculate');
        await tapButton(page, 'Send to calculator');
        await expect(page.getByTestId('display-value')).toHaveText(localize(expected));
      }
      await page.getByRole('button', { name: /^Session:/ }).tap();
      await expect(page.getByRole('button', { name: `Tiles, ${localize('1,486.91')}` })).toBeVisible();
    });

    test('compares two mortgages in the calculator', async ({ page }) => {
      for (const [rate, keys] of [
        ['6.5', '−'],
        ['5.75', '='],
      ]) {
        await tapButton(page, 'Tools');
        await getField(page, 'Interest rate').fill(localize(rate));
        await tapButton(page, 'Send to calculator');
        await tapKeys(page, keys);
      }
      await expect(page.getByTestId('display-value')).toHaveText(localize('174.58'));
    });

    test('boils an egg while calculating', async ({ page }) => {
      await openTool(page, 'Egg timer');
      await tapButton(page, 'Start');
      await tapButton(page, 'Back');
      await expect(page.getByTestId('timer-chip')).toContainText(/6:\d\d/);
      await page.clock.setSystemTime(Date.now() + 7 * 60_000);
      await expect(page.getByRole('dialog', { name: 'Your eggs are ready' })).toBeVisible();
    });
  });
}
