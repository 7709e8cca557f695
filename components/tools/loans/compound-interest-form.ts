import * as v from 'valibot';
import { compoundInterestSchema } from '@/lib/tools/compound-interest';
import { defineToolForm } from '@/lib/tools/form/form-definition';

export const COMPOUNDING_OPTIONS = [
  { value: 365, label: 'Daily' },
  { value: 12, label: 'Monthly' },
  { value: 4, label: 'Quarterly' },
  { value: 2, label: 'Twice a year' },
  { value: 1, label: 'Yearly' },
] as const;

export const DEPOSIT_FREQUENCY_OPTIONS = [
  { value: 52, label: 'Week' },
  { value: 26, label: '2 weeks' },
  { value: 12, label: 'Month' },
  { value: 4, label: 'Quarter' },
  { value: 1, label: 'Year' },
] as const;

export const COMPOUND_INTEREST_FORM = defineToolForm({
  toolId: 'compound-interest',
  schema: v.object({
    ...compoundInterestSchema.entries,
    compoundsPerYear: v.picklist(COMPOUNDING_OPTIONS.map(({ value }) => value)),
    depositsPerYear: v.picklist(DEPOSIT_FREQUENCY_OPTIONS.map(({ value }) => value)),
  }),
  getDefaults: ({ scaleAmount }) => ({
    principal: scaleAmount('10000'),
    annualRatePercent: '7',
    years: '20',
    compoundsPerYear: 12,
    deposit: '',
    depositsPerYear: 12,
    depositTiming: 'end',
    depositGrowthPercent: '',
    goal: '',
  }),
});
