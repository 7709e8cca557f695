import path from 'node:path';
import type { Page } from '@playwright/test';
import { applyKeys } from '../../dev/sample-data/calculator';
import { createSampleEntries, createSessionRecords } from '../../dev/sample-data/sessions';
import { chooseBackupFile, failWrites } from '../support/data';
import type { Scene } from '../support/scene';

const BACKUP_PATH = path.join(__dirname, '../../tests/fixtures/backup-v1.json');

const records = createSessionRecords([
  { name: 'Kitchen remodel', calculator: applyKeys('1249.5×3+8'), entries: createSampleEntries(40) },
]);

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

async function showWriteFailure(page: Page) {
  await failWrites(page);
  await page.getByTestId('key-percent').tap();
}

/** Launches the app again after `script` has run in the page. */
async function relaunchWith(page: Page, script: () => void) {
  await page.addInitScript(script);
  await page.reload();
}

function failHistoryReads() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    if (key.startsWith('history:')) throw new Error(`Read of key ${key} failed`);
    return getItem.call(this, key);
  };
}

function failLocaleLookup() {
  Object.defineProperty(navigator, 'languages', {
    get() {
      throw new Error('Locale lookup failed');
    },
  });
}

function stageUnwritableErase() {
  localStorage.setItem('pending-operation', '{"version":1,"data":"erase"}');
  Storage.prototype.removeItem = () => {
    throw new Error('Storage is read-only');
  };
}

export const scenes: Scene[] = [
  { name: 'data-write-failure', records, prepare: showWriteFailure },
  {
    name: 'data-write-failure-minimized',
    records,
    async prepare(page) {
      await showWriteFailure(page);
      await pressButton(page, 'Minimize warning');
    },
  },
  {
    name: 'data-read-failure',
    records,
    async prepare(page) {
      await relaunchWith(page, failHistoryReads);
      await pressButton(page, /^Some data didn’t load/);
    },
  },
  {
    name: 'data-corrupt-record',
    url: '/settings',
    records: { ...records, settings: { themeId: 7 } },
    prepare: (page) => page.getByRole('button', { name: /^Erase all data/ }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'data-incomplete-backup',
    url: '/settings',
    records,
    async prepare(page) {
      await relaunchWith(page, failHistoryReads);
      await pressButton(page, /^Save a backup/);
    },
  },
  { name: 'data-restore', url: '/settings', prepare: (page) => chooseBackupFile(page, BACKUP_PATH) },
  { name: 'data-restore-refused', url: '/settings', prepare: (page) => chooseBackupFile(page, __filename) },
  { name: 'data-erase', url: '/settings', prepare: (page) => pressButton(page, /^Erase all data/) },
  {
    name: 'data-newer-version',
    prepare: (page) => relaunchWith(page, () => localStorage.setItem('settings', '{"version":2}')),
  },
  { name: 'data-unfinished-erase', records, prepare: (page) => relaunchWith(page, stageUnwritableErase) },
  { name: 'data-recovery', records, prepare: (page) => relaunchWith(page, failLocaleLookup) },
];
