import { test } from '@playwright/test';
import { applyTextScale } from './support/large-text';
import { loadScenes, openScene } from './support/scene';

for (const scene of loadScenes()) {
  test(scene.name, async ({ page }, { project }) => {
    await openScene(page, scene);
    if (project.metadata.textScale) await applyTextScale(page, project.metadata.textScale);
    await page.screenshot({ path: `screenshots/${project.name}/${scene.name}.png` });
  });
}
