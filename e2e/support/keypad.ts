import type { Page } from '@playwright/test';
import { parseKeySequence } from '../../dev/key-sequence';

export async function tapKeys(page: Page, sequence: string) {
  for (const keyId of parseKeySequence(sequence)) await page.getByTestId(`key-${keyId}`).tap();
}
