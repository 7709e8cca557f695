import { createToolRecords } from '../../dev/sample-data/tools';
import type { Scene } from '../support/scene';

function createToolScene(name, toolId, values = {}, prepare?: Scene['prepare']): Scene {
  return { name, url: `/tools?tool=${toolId}`, records: createToolRecords(toolId, values), prepare };
}

export const scenes: Scene[] = [
  {
    name: 'tools-grid',
    url: '/tools/all',
    records: { 'tool-preferences': { lastToolId: 'tip', favoriteToolIds: ['tip', 'unit-converter'] } },
  },
  {
    name: 'tools-grid-no-match',
    url: '/tools/all',
    prepare: (page) => page.getByLabel('Search 18 tools').fill('tides'),
  },
  createToolScene('tools-tip', 'tip', { bill: '128.4', personCount: '3' }),
  createToolScene('tools-tip-invalid', 'tip', { bill: '12..5', tipPercent: '150', includedTax: '-1' }),
  createToolScene('tools-tip-largest', 'tip', {
    bill: '999999999999.99',
    tipPercent: '100',
    personCount: '7',
  }),
  createToolScene('tools-discount', 'discount', {
    price: '79.99',
    discountPercents: ['25', '15'],
    taxPercent: '8.875',
    hasFreeItems: true,
  }),
  createToolScene('tools-fuel', 'fuel', { isRoundTrip: true, personCount: '3', tolls: '14.5' }),
  createToolScene('tools-fuel-unit-picker', 'fuel', {}, (page) =>
    page.getByRole('button', { name: 'Fuel economy unit' }).tap(),
  ),
  createToolScene('tools-unit-price', 'unit-price', {
    products: [
      { name: 'Regular', price: '3.49', quantity: '12', unit: 'ounce' },
      { name: 'Family size', price: '7.99', quantity: '2', unit: 'pound' },
      { name: '', price: '', quantity: '', unit: 'ounce' },
    ],
    comparisonUnit: 'ounce',
  }),
];
