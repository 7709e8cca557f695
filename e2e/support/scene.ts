import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { PREMIUM_ENTITLEMENT } from '../../dev/sample-data/entitlement';
import { seedRecords } from './records';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const TRANSITION_TIMEOUT_MS = 600;

/** One state of the app. Every scene is captured by `npm run screenshots` and checked for accessibility. */
export type Scene = {
  name: string;
  url?: string;
  isPremium?: boolean;
  /** Maps storage keys to record data. */
  records?: Record<string, unknown>;
  /** Drives the loaded page into the state. */
  prepare?: (page: Page) => Promise<unknown>;
};

/** Each module in e2e/scenes exports `scenes`. */
export function loadScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY).flatMap(
    (name) => module.require(path.join(SCENE_DIRECTORY, name)).scenes,
  );
}

export async function openApp(page: Page, { url = '/', isPremium, records }: Omit<Scene, 'name'> = {}) {
  await seedRecords(page, { ...(isPremium && { entitlement: PREMIUM_ENTITLEMENT }), ...records });
  await page.goto(url);
  await page.getByRole('button').first().waitFor();
}

export async function openScene(page: Page, scene: Scene) {
  await openApp(page, scene);
  await scene.prepare?.(page);
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })));
}
