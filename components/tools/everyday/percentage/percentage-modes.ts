import type { Percentage, PercentageMode } from '@/lib/tools/percentage';

export type ValueKind = 'number' | 'money' | 'percent';

export const FIELD_DEFINITIONS = {
  percent: { label: 'Percent', kind: 'percent' },
  part: { label: 'Part', kind: 'number' },
  whole: { label: 'Whole', kind: 'number' },
  oldValue: { label: 'Starting value', kind: 'number' },
  newValue: { label: 'New value', kind: 'number' },
  changePercent: { label: 'Percent', kind: 'percent' },
  amount: { label: 'Price', kind: 'money' },
  taxPercent: { label: 'Tax rate', kind: 'percent' },
  cost: { label: 'Cost', kind: 'money' },
  price: { label: 'Selling price', kind: 'money' },
  markupPercent: { label: 'Markup', kind: 'percent' },
  marginPercent: { label: 'Margin', kind: 'percent' },
} satisfies Record<string, { label: string; kind: ValueKind }>;

export type FieldName = keyof typeof FIELD_DEFINITIONS;

type SentenceFormatters = {
  formatResult: (member: keyof Percentage) => string;
  formatInput: (name: FieldName) => string;
};

export type Mode = {
  id: PercentageMode;
  label: string;
  resultLabel: string;
  isResultPercent?: boolean;
  fieldNames: FieldName[];
  createSentence: (formatters: SentenceFormatters) => string;
};

export type ModeGroup = {
  id: 'proportion' | 'change' | 'tax' | 'margin';
  label: string;
  /** The label above the choice of mode. */
  prompt: string;
  amountKind: ValueKind;
  statistics: { label: string; member: keyof Percentage }[];
  modes: Mode[];
};

export const MODE_GROUPS: ModeGroup[] = [
  {
    id: 'proportion',
    label: 'Percent',
    prompt: 'Find the',
    amountKind: 'number',
    statistics: [
      { label: 'Whole', member: 'base' },
      { label: 'Minus part', member: 'remainder' },
      { label: 'Plus part', member: 'total' },
    ],
    modes: [
      {
        id: 'find-part',
        label: 'Part',
        resultLabel: 'Part',
        fieldNames: ['percent', 'whole'],
        createSentence: ({ formatResult, formatInput }) =>
          `${formatInput('percent')} of ${formatResult('base')} is ${formatResult('value')}.`,
      },
      {
        id: 'find-percent',
        label: 'Percent',
        resultLabel: 'Percent',
        isResultPercent: true,
        fieldNames: ['part', 'whole'],
        createSentence: ({ formatResult }) =>
          `${formatResult('portion')} is ${formatResult('value')} of ${formatResult('base')}.`,
      },
      {
        id: 'find-whole',
        label: 'Whole',
        resultLabel: 'Whole',
        fieldNames: ['part', 'percent'],
        createSentence: ({ formatResult, formatInput }) =>
          `${formatResult('portion')} is ${formatInput('percent')} of ${formatResult('value')}.`,
      },
    ],
  },
  {
    id: 'change',
    label: 'Change',
    prompt: 'Calculate',
    amountKind: 'number',
    statistics: [
      { label: 'Before', member: 'base' },
      { label: 'Difference', member: 'portion' },
      { label: 'After', member: 'total' },
    ],
    modes: [
      {
        id: 'change',
        label: 'Compare',
        resultLabel: 'Percent change',
        isResultPercent: true,
        fieldNames: ['oldValue', 'newValue'],
        createSentence: ({ formatResult }) =>
          `From ${formatResult('base')} to ${formatResult('total')} is a change of ${formatResult('value')}.`,
      },
      {
        id: 'increase',
        label: 'Raise',
        resultLabel: 'New value',
        fieldNames: ['oldValue', 'changePercent'],
        createSentence: ({ formatResult, formatInput }) =>
          `${formatResult('base')} plus ${formatInput('changePercent')} is ${formatResult('value')}.`,
      },
      {
        id: 'decrease',
        label: 'Lower',
        resultLabel: 'New value',
        fieldNames: ['oldValue', 'changePercent'],
        createSentence: ({ formatResult, formatInput }) =>
          `${formatResult('base')} minus ${formatInput('changePercent')} is ${formatResult('value')}.`,
      },
    ],
  },
  {
    id: 'tax',
    label: 'Tax',
    prompt: 'Calculate',
    amountKind: 'money',
    statistics: [
      { label: 'Before tax', member: 'base' },
      { label: 'Tax', member: 'portion' },
      { label: 'With tax', member: 'total' },
    ],
    modes: [
      {
        id: 'add-tax',
        label: 'Add tax',
        resultLabel: 'Price with tax',
        fieldNames: ['amount', 'taxPercent'],
        createSentence: ({ formatResult, formatInput }) =>
          `${formatResult('base')} plus ${formatInput('taxPercent')} tax is ${formatResult('value')}.`,
      },
      {
        id: 'remove-tax',
        label: 'Remove tax',
        resultLabel: 'Price before tax',
        fieldNames: ['amount', 'taxPercent'],
        createSentence: ({ formatResult, formatInput }) =>
          `${formatResult('total')} is ${formatResult('value')} before ${formatInput('taxPercent')} tax.`,
      },
    ],
  },
  {
    id: 'margin',
    label: 'Margin',
    prompt: 'I know the',
    amountKind: 'money',
    statistics: [
      { label: 'Profit', member: 'portion' },
      { label: 'Markup', member: 'percentOfBase' },
      { label: 'Margin', member: 'percentOfTotal' },
    ],
    modes: [
      {
        id: 'profit',
        label: 'Price',
        resultLabel: 'Margin',
        isResultPercent: true,
        fieldNames: ['cost', 'price'],
        createSentence: ({ formatResult }) =>
          `Selling at ${formatResult('total')} gives a margin of ${formatResult('value')}.`,
      },
      {
        id: 'markup',
        label: 'Markup',
        resultLabel: 'Selling price',
        fieldNames: ['cost', 'markupPercent'],
        createSentence: ({ formatResult, formatInput }) =>
          `${formatResult('base')} marked up ${formatInput('markupPercent')} is ${formatResult('value')}.`,
      },
      {
        id: 'margin',
        label: 'Margin',
        resultLabel: 'Selling price',
        fieldNames: ['cost', 'marginPercent'],
        createSentence: ({ formatResult, formatInput }) =>
          `Sell at ${formatResult('value')} for a margin of ${formatInput('marginPercent')}.`,
      },
    ],
  },
];

export function getMode(modeId: PercentageMode): { group: ModeGroup; mode: Mode } {
  const entries = MODE_GROUPS.flatMap((group) => group.modes.map((mode) => ({ group, mode })));
  return entries.filter(({ mode }) => mode.id === modeId)[0];
}
