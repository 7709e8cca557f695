import * as v from 'valibot';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { paycheckSchema, type PaycheckInput } from '@/lib/tools/paycheck';

export const PAY_FREQUENCY_OPTIONS = [
  { value: 52, label: 'Every week' },
  { value: 26, label: 'Every 2 weeks' },
  { value: 24, label: 'Twice a month' },
  { value: 12, label: 'Every month' },
] as const;

const SALARY_FIELDS = ['annualSalary'] as const;
const HOURLY_FIELDS = ['hourlyRate', 'hoursPerWeek', 'overtimeHoursPerWeek'] as const;
const US_FIELDS = ['traditional401kPercent', 'age', 'annualSection125', 'stateTaxPercent'] as const;
const FLAT_FIELDS = [
  'incomeTaxPercent',
  'socialContributionPercent',
  'pensionPercent',
  'annualAllowance',
] as const;

const { annualSalary, hourlyRate } = paycheckSchema.entries;
const entries = {
  ...paycheckSchema.entries,
  periodsPerYear: v.picklist(PAY_FREQUENCY_OPTIONS.map(({ value }) => value)),
};

export const PAYCHECK_FORM = defineToolForm({
  toolId: 'paycheck',
  schema: v.pipe(
    v.variant('payType', [
      v.object({ ...entries, payType: v.literal('salary'), annualSalary: v.unwrap(annualSalary) }),
      v.object({ ...entries, payType: v.literal('hourly'), hourlyRate: v.unwrap(hourlyRate) }),
    ]),
    v.transform((fields): PaycheckInput => fields),
    paycheckSchema,
  ),
  getDefaults: ({ regionCode, scaleAmount }) => ({
    taxMode: regionCode === 'US' ? 'us' : 'flat',
    payType: 'salary',
    // The US tax mode is in dollars, whatever the currency.
    annualSalary: regionCode === 'US' ? '60000' : scaleAmount('60000'),
    hourlyRate: regionCode === 'US' ? '25' : scaleAmount('25'),
    hoursPerWeek: '40',
    overtimeHoursPerWeek: '',
    periodsPerYear: regionCode === 'US' ? 26 : 12,
    filingStatus: 'single',
    stateTaxPercent: '',
    traditional401kPercent: '',
    age: '',
    annualSection125: '',
    incomeTaxPercent: '20',
    socialContributionPercent: '10',
    pensionPercent: '',
    annualAllowance: '',
  }),
  getHiddenFields: ({ payType, taxMode }) => [
    ...(payType === 'salary' ? HOURLY_FIELDS : SALARY_FIELDS),
    ...(taxMode === 'us' ? FLAT_FIELDS : US_FIELDS),
  ],
});
