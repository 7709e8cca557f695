import { createSessionRecords } from '../../dev/sample-data/sessions';
import { DEFAULT_SETTINGS } from '../../lib/settings/settings';
import type { Scene } from '../support/scene';

const HOUR_MS = 3_600_000;
const getPastTimestamp = (hourCount) => Date.now() - hourCount * HOUR_MS;

const records = createSessionRecords([
  {
    name: 'Kitchen remodel',
    entries: [
      {
        expression: '42×18.75',
        comment: 'Floor tiles, 42 boxes',
        pinned: true,
        createdAt: getPastTimestamp(150),
      },
      { expression: '18450÷12', createdAt: getPastTimestamp(75) },
      { expression: '2180.4−96', comment: 'Deposit less delivery', createdAt: getPastTimestamp(25) },
      { expression: '1249.5×(1+8÷100)', templateName: 'Sales tax', createdAt: getPastTimestamp(24) },
      { expression: '(3.2×0.6)÷0.04', comment: 'Backsplash tile count' },
      { expression: '1249.5×3+8%' },
      { expression: '787.5+10%', comment: 'Tiles with waste' },
    ],
  },
]);

const longRecords = createSessionRecords([
  {
    name: 'Quarterly taxes and deductions',
    entries: [
      { expression: '1÷3' },
      { expression: '−123456789012345÷7×1000000000' },
      {
        expression: `−${'123456789.125×(48.5−3)+'.repeat(3)}1÷3`,
        comment:
          'Estimate for the second quarter, before the home office deduction and the mileage for site visits',
      },
    ],
  },
]);

/** Opens the sheet, optionally searches, then taps the buttons with the given names. */
function createSteps({ search = '', buttons = [] } = {}) {
  return async (page) => {
    await page.getByRole('button', { name: 'History' }).tap();
    if (search) await page.getByLabel('Search history').fill(search);
    for (const name of buttons) await page.getByRole('button', { name }).first().tap();
  };
}

export const scenes: Scene[] = [
  { name: 'history-empty', prepare: createSteps() },
  { name: 'history-list', records, prepare: createSteps() },
  {
    name: 'history-compact',
    records: { ...records, settings: { ...DEFAULT_SETTINGS, historyDensity: 'compact' } },
    prepare: createSteps(),
  },
  { name: 'history-long-values', records: longRecords, prepare: createSteps({ search: '6789' }) },
  { name: 'history-search', records, prepare: createSteps({ search: 'tile' }) },
  { name: 'history-no-matches', records, prepare: createSteps({ search: 'paint' }) },
  { name: 'history-entry-menu', records, prepare: createSteps({ buttons: ['Options for'] }) },
  { name: 'history-comment', records, prepare: createSteps({ buttons: ['Options for', /^Comment$/] }) },
  { name: 'history-menu', records, prepare: createSteps({ search: 'tile', buttons: ['History options'] }) },
  { name: 'history-clear', records, prepare: createSteps({ buttons: ['History options', 'Clear history'] }) },
];
