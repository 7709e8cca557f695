import { expect, test, type Page } from '@playwright/test';
import { openApp } from './support/scene';
import { dragTouch, getCenter, swipeHorizontally } from './support/touch';

const SWIPE_DISTANCE = 220;

function getPage(page: Page, toolId: string) {
  return page.getByTestId(`tool-page-${toolId}`);
}

async function expectPageAtRest(page: Page, toolId: string) {
  await expect(getPage(page, toolId)).not.toHaveAttribute('aria-hidden', 'true');
  await expect.poll(async () => (await getPage(page, toolId).boundingBox())?.x).toBe(0);
}

test('a swipe on the result pages forward', async ({ page }) => {
  await openApp(page, { url: '/tools?tool=tip' });
  await swipeHorizontally(getPage(page, 'tip').getByTestId('result-card'), -SWIPE_DISTANCE);
  await expectPageAtRest(page, 'discount');
});

test('a swipe that starts on a control pages back without activating it', async ({ page }) => {
  await openApp(page, { url: '/tools?tool=discount' });
  const chip = page
    .getByTestId('tool-page-discount')
    .getByRole('radio', { name: '10%', includeHidden: true });
  const start = await getCenter(chip);
  await dragTouch(page, start, { x: start.x + SWIPE_DISTANCE, y: start.y });
  await expectPageAtRest(page, 'tip');
  await expect(chip).not.toBeChecked();
});

test('the first page springs back', async ({ page }) => {
  await openApp(page, { url: '/tools?tool=mortgage' });
  await swipeHorizontally(getPage(page, 'mortgage').getByTestId('result-card'), SWIPE_DISTANCE);
  await expectPageAtRest(page, 'mortgage');
});

test('a drag on the slider changes the tip and does not page', async ({ page }) => {
  await openApp(page, { url: '/tools?tool=discount' });
  await getPage(page, 'tip').waitFor();
  await swipeHorizontally(getPage(page, 'discount').getByTestId('result-card'), SWIPE_DISTANCE);
  await getPage(page, 'paycheck').waitFor();
  const slider = getPage(page, 'tip').getByRole('slider');
  const { x, y, width } = await slider.boundingBox();

  await dragTouch(page, { x: x + width * 0.9, y: y + 22 }, { x: x + width * 0.26, y: y + 22 });

  await expect(slider).toHaveAttribute('aria-valuenow', '10');
  await expectPageAtRest(page, 'tip');
});

test('a swipe pages after a drag on the slider', async ({ page }) => {
  await openApp(page, { url: '/tools?tool=tip' });
  await getPage(page, 'discount').waitFor();
  await swipeHorizontally(getPage(page, 'tip').getByRole('slider'), -SWIPE_DISTANCE);
  await swipeHorizontally(getPage(page, 'tip').getByTestId('result-card'), -SWIPE_DISTANCE);
  await expectPageAtRest(page, 'discount');
});

test('the result stays in view while the inputs scroll', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { url: '/tools?tool=tip' });
  await getPage(page, 'discount').waitFor();
  await dragTouch(page, { x: 100, y: 520 }, { x: 100, y: 220 });
  await expect(getPage(page, 'tip').getByLabel('Bill', { exact: true })).not.toBeInViewport();
  await expect(getPage(page, 'tip').getByTestId('result-value')).toBeInViewport({ ratio: 1 });
});

test('the page stays in place when the phone rotates', async ({ page }) => {
  await openApp(page, { url: '/tools?tool=fuel' });
  await page.setViewportSize({ width: 844, height: 390 });
  await expectPageAtRest(page, 'fuel');
});
