import { applyKeys } from '../../dev/sample-data/calculator';
import { createSessionRecords } from '../../dev/sample-data/sessions';
import { tapKeys } from '../support/keypad';
import type { Scene } from '../support/scene';
import { createTouchDispatcher, getCenter, longPress } from '../support/touch';

const KITCHEN = {
  name: 'Kitchen remodel',
  calculator: applyKeys('1249.5×3+8%'),
  memory: ['2180.4', '96', '0', '0', '0', '0'],
};
const JOBS = [
  KITCHEN,
  { name: 'Bathroom tiles', calculator: applyKeys('42×18.75=') },
  { name: 'Quarterly taxes and deductions', calculator: applyKeys('18450÷7=') },
];
const LARGE_VALUES = {
  name: 'Quarterly taxes and deductions',
  calculator: applyKeys(`−${'123456789.125×(48.5−3)+'.repeat(9)}1÷3`),
  memory: ['-123456789012.345', '0.3333333333333333', '1.5e+40', '0', '7', '0'],
};

const records = createSessionRecords(JOBS);
const tapButton = (name) => (page) => page.getByRole('button', { name }).first().tap();

async function startDrag(page) {
  const dispatchTouch = await createTouchDispatcher(page);
  const target = await getCenter(page.getByTestId('key-7'));
  await dispatchTouch('touchStart', await getCenter(page.getByTestId('key-divide')));
  await dispatchTouch('touchMove', { x: target.x + 34, y: target.y - 16 });
}

export const scenes: Scene[] = [
  { name: 'calculator-first-launch' },
  { name: 'calculator-free', records: createSessionRecords([KITCHEN]) },
  { name: 'calculator-premium', isPremium: true, records },
  { name: 'calculator-large-values', records: createSessionRecords([LARGE_VALUES]) },
  { name: 'calculator-large-values-premium', isPremium: true, records: createSessionRecords([LARGE_VALUES]) },
  { name: 'calculator-error', prepare: (page) => tapKeys(page, '8÷0=') },
  {
    name: 'calculator-undo',
    isPremium: true,
    records,
    prepare: (page) => tapKeys(page, '=').then(() => tapButton('Undo')(page)),
  },
  { name: 'calculator-clipboard-menu', records, prepare: (page) => page.getByTestId('display-value').tap() },
  { name: 'calculator-memory', records, prepare: tapButton(/^Memory:/) },
  {
    name: 'calculator-clear-slots',
    records,
    prepare: (page) => longPress(page.getByRole('button', { name: 'Memory clear' })),
  },
  { name: 'calculator-edit-keypad', url: '/?mode=edit-keypad', records, prepare: startDrag },
  { name: 'sessions-free', url: '/sessions', records: createSessionRecords([KITCHEN]) },
  { name: 'sessions-premium', url: '/sessions', isPremium: true, records },
  { name: 'sessions-downgraded', url: '/sessions', records },
  { name: 'sessions-rename', url: '/sessions', isPremium: true, records, prepare: tapButton(/^Rename/) },
  { name: 'sessions-delete', url: '/sessions', isPremium: true, records, prepare: tapButton(/^Delete/) },
];
