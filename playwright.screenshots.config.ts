import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  // Shows the whole of a scrolling screen.
  tall: { width: 390, height: 1700 },
};

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots.capture.ts',
  projects: [
    ...Object.entries(VIEWPORTS).flatMap(([name, viewport]) =>
      (['light', 'dark'] as const).map((colorScheme) => ({
        name: `${name}-${colorScheme}`,
        use: { viewport, colorScheme },
      })),
    ),
    { name: 'large-text', metadata: { textScale: 2 } },
    { name: 'german', use: { locale: 'de-DE' } },
  ],
});
