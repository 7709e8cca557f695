import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { MIN_TARGET_SIZE } from '../constants/tokens';
import { loadScenes, openScene } from './support/scene';

const CONTROL_SELECTOR = ['button', 'radio', 'checkbox', 'switch', 'slider', 'tab', 'link']
  .map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join(',');

// The WCAG rules. axe's best-practice rules describe web documents (landmarks, one h1), not phone screens.
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function findSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => `${element.ariaLabel}: ${element.offsetWidth}×${element.offsetHeight}`),
    MIN_TARGET_SIZE,
  );
}

test.use({ viewport: { width: 320, height: 568 } });

for (const scene of loadScenes()) {
  test(`${scene.name} is accessible on the smallest phone`, async ({ page }) => {
    await openScene(page, scene);
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).setLegacyMode().analyze();
    expect.soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
    expect(await findSmallTargets(page)).toEqual([]);
  });
}
