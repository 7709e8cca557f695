import { test } from '@playwright/test';
import { applyTextScale } from './support/large-text';
import { loadScenes, openScene } from './support/scene';

for (const scene of loadScenes()) {
  test(scene.name, async ({ page }, { project }) => {
    const { textScale } = project.metadata;
    if (textScale)
      await page.addInitScript((scale) => sessionStorage.setItem('font-scale', scale), textScale);
    await openScene(page, scene);
    if (textScale) await applyTextScale(page, textScale);
    await page.screenshot({ path: `screenshots/${project.name}/${scene.name}.png` });
  });
}
