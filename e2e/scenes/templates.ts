import { applyKeys } from '../../dev/sample-data/calculator';
import { createSessionRecords } from '../../dev/sample-data/sessions';
import { createTemplates } from '../../dev/sample-data/templates';
import type { Scene } from '../support/scene';

const templates = createTemplates([
  {
    name: 'Sales tax',
    formula: '{price}×(1+{rate}÷100)',
    decimalPlaces: 2,
    lastValues: [
      ['price', '1249.5'],
      ['rate', '8.875'],
    ],
  },
  { name: 'Tile boxes with waste', formula: '{length}×{width}÷{coverage}+10%', decimalPlaces: 0 },
  { name: 'Price per unit', formula: '{price}÷{units}' },
  { name: 'Savings after some years of interest', formula: '{deposit}×(1+{rate}÷1200)^(12×{years})' },
]);
const sessionRecords = createSessionRecords([
  { name: 'Kitchen remodel', calculator: applyKeys('42×18.75=') },
]);
const premium = { isPremium: true, records: { templates, ...sessionRecords } };

const tapButton = (page, name) => page.getByRole('button', { name }).first().tap();

async function fillSteps(page, texts) {
  for (const text of texts) {
    await page.getByRole('textbox').fill(text);
    await tapButton(page, /^(Next|Calculate)$/);
  }
}

export const scenes: Scene[] = [
  { name: 'templates-locked', url: '/templates' },
  { name: 'templates-empty', url: '/templates', isPremium: true },
  { name: 'templates-list', url: '/templates', ...premium },
  {
    name: 'templates-menu',
    url: '/templates',
    ...premium,
    prepare: (page) => tapButton(page, 'Options for'),
  },
  { name: 'templates-new', url: '/templates/new', ...premium },
  { name: 'templates-edit', url: '/templates/template-0/edit', ...premium },
  {
    name: 'templates-edit-invalid',
    url: '/templates/template-2/edit',
    ...premium,
    prepare: (page) => page.getByLabel('Formula').fill('{price} * (1 + rate / 100)'),
  },
  {
    name: 'templates-discard',
    url: '/templates/new',
    ...premium,
    async prepare(page) {
      await page.getByLabel('Name').fill('Hourly rate');
      await tapButton(page, 'Back');
    },
  },
  {
    name: 'templates-fill-step',
    url: '/templates/template-0/fill',
    ...premium,
    prepare: (page) => fillSteps(page, ['1249.5']),
  },
  {
    name: 'templates-fill-result',
    url: '/templates/template-0/fill',
    ...premium,
    prepare: (page) => fillSteps(page, ['1249.5', '8.5']),
  },
  {
    name: 'templates-fill-error',
    url: '/templates/template-2/fill',
    ...premium,
    prepare: (page) => fillSteps(page, ['48', '0']),
  },
];
