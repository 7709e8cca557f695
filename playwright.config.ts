import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});
