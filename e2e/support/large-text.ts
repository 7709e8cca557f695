import type { Page } from '@playwright/test';

/**
 * Approximates the system text size, which react-native-web ignores: scales each text element as a phone
 * would, within the `allowFontScaling` and `maxFontSizeMultiplier` props of its component.
 */
export async function applyTextScale(page: Page, systemScale: number) {
  await page.evaluate((scale) => {
    function getScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey].return;
      // Skips the context providers between the element and its Text or TextInput component.
      while (!fiber.type?.render) fiber = fiber.return;
      const props = fiber.memoizedProps;
      return props.allowFontScaling === false ? 1 : Math.min(scale, props.maxFontSizeMultiplier ?? scale);
    }
    for (const element of document.querySelectorAll('[dir="auto"]')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = getScale(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, systemScale);
  await page.waitForTimeout(200);
}
