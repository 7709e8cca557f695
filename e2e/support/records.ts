import type { Page } from '@playwright/test';
import { encodeRecord } from '../../lib/storage/record-codec';

/** Stores `records` (key to data) before the first load. A reload keeps what the app has written since. */
export async function seedRecords(page: Page, records: Record<string, unknown>) {
  const encodedRecords = Object.entries(records).map(([key, data]) => [key, encodeRecord(data)]);
  await page.addInitScript((entries) => {
    if (sessionStorage.getItem('is-seeded')) return;
    sessionStorage.setItem('is-seeded', 'true');
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, encodedRecords);
}
