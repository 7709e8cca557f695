import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

const DRAG_STEP_COUNT = 12;
const LONG_PRESS_DURATION_MS = 900;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns a function that sends real touch input through the DevTools protocol. */
export async function createTouchDispatcher(page: Page) {
  const client = await page.context().newCDPSession(page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', point: Point, id = 0) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints: [{ ...point, id }] });
}

export async function dragTouch(page: Page, from: Point, to: Point, beforeRelease?: () => Promise<unknown>) {
  const dispatchTouch = await createTouchDispatcher(page);
  await dispatchTouch('touchStart', from);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await dispatchTouch('touchMove', {
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    });
  }
  await beforeRelease?.();
  await dispatchTouch('touchEnd', to);
}

/** A negative `distance` swipes to the left. */
export async function swipeHorizontally(locator: Locator, distance: number) {
  const { x, y } = await getCenter(locator);
  await dragTouch(locator.page(), { x: x - distance / 2, y }, { x: x + distance / 2, y });
}

export async function longPress(locator: Locator) {
  const dispatchTouch = await createTouchDispatcher(locator.page());
  const center = await getCenter(locator);
  await dispatchTouch('touchStart', center);
  await locator.page().waitForTimeout(LONG_PRESS_DURATION_MS);
  await dispatchTouch('touchEnd', center);
}
