import type { TemplateFields } from './template-list';

export type StarterId = 'sales-tax' | 'markup' | 'margin';

type Starter = { id: StarterId; description: string; fields: TemplateFields };

export const STARTERS: Starter[] = [
  {
    id: 'sales-tax',
    description: 'Price including tax',
    fields: {
      name: 'Sales tax',
      formula: '{price}×(1+{rate}÷100)',
      placeholders: ['price', 'rate'],
      decimalPlaces: 2,
    },
  },
  {
    id: 'markup',
    description: 'Selling price from a cost',
    fields: {
      name: 'Markup',
      formula: '{cost}×(1+{markup}÷100)',
      placeholders: ['cost', 'markup'],
      decimalPlaces: 2,
    },
  },
  {
    id: 'margin',
    description: 'Profit as a percent of the price',
    fields: {
      name: 'Margin',
      formula: '({price}−{cost})÷{price}×100',
      placeholders: ['price', 'cost'],
      decimalPlaces: 1,
    },
  },
];
