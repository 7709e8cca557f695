import { expect, test } from '@playwright/test';
import { createSampleEntries, createSessionRecords } from '../dev/sample-data/sessions';
import { DEFAULT_SETTINGS } from '../lib/settings/settings';
import { openApp } from './support/scene';
import { dragTouch, getCenter, longPress } from './support/touch';

const entries = [...createSampleEntries(200, { hasComments: true }), { expression: '42×18.75' }];

const getSheet = (page) => page.getByRole('dialog', { name: 'History' });
const getNewestCard = (page) => page.getByRole('button', { name: /^42 × 18.75/ });

async function openHistory(page, settings = {}) {
  const records = createSessionRecords([{ name: 'Kitchen', entries }]);
  await openApp(page, { records: { ...records, settings: { ...DEFAULT_SETTINGS, ...settings } } });
  await page.getByRole('button', { name: 'History' }).tap();
  await expect.poll(async () => (await getCenter(page.getByTestId('history-handle'))).y).toBeLessThan(76);
  await expect(page.getByTestId('history-card').nth(9)).toBeAttached();
}

async function scrollList(page) {
  // The pause prevents a fling, during which Chromium uses a tap only to stop the scrolling.
  await dragTouch(page, { x: 180, y: 780 }, { x: 180, y: 280 }, () => page.waitForTimeout(300));
  await expect(getNewestCard(page)).not.toBeInViewport();
}

for (const animations of [true, false]) {
  test(`a tap inserts the result and closes the sheet with animations ${animations ? 'on' : 'off'}`, async ({
    page,
  }) => {
    await openHistory(page, { animations });
    await getNewestCard(page).tap();
    await expect(getSheet(page)).toBeHidden();
    await expect(page.getByTestId('display-value')).toHaveText('787.5');
  });
}

test('a long-press opens the menu and inserts nothing', async ({ page }) => {
  await openHistory(page);
  await longPress(getNewestCard(page));
  await page.getByRole('button', { name: 'Pin', exact: true }).tap();
  await expect(page.getByRole('heading', { name: 'Pinned' })).toBeVisible();
  await expect(page.getByTestId('display-value')).toHaveText('0');
});

test('dragging the handle down closes the sheet', async ({ page }) => {
  await openHistory(page);
  const handle = await getCenter(page.getByTestId('history-handle'));
  await dragTouch(page, handle, { x: handle.x, y: 760 });
  await expect(getSheet(page)).toBeHidden();
});

test('a tap above the sheet closes it', async ({ page }) => {
  await openHistory(page);
  await page.touchscreen.tap(130, 20);
  await expect(getSheet(page)).toBeHidden();
});

test('a search after scrolling shows its first match and keeps the focus', async ({ page }) => {
  await openHistory(page);
  await scrollList(page);
  await page.getByLabel('Search history').tap();
  await page.keyboard.type('rent');
  await expect(page.getByText('Rent 196')).toBeInViewport();
  await expect(page.getByLabel('Search history')).toBeFocused();
});

test('editing an entry keeps the scroll offset', async ({ page }) => {
  await openHistory(page);
  await scrollList(page);
  await page.getByRole('button', { name: 'Options for' }).nth(7).tap();
  await page.getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText('200 calculations in Kitchen')).toBeVisible();
  await expect(getNewestCard(page)).not.toBeInViewport();
});
