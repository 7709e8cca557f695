import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../../e2e/support/chromium';

export default defineConfig({
  testMatch: 'render-icons.ts',
  outputDir: '../../test-results',
  reporter: 'line',
  use: { launchOptions: getLaunchOptions() },
});
