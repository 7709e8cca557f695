import * as v from 'valibot';
import { MONTHS_PER_YEAR } from '@/lib/tools/finance/amortization';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { createIntegerInputSchema } from '@/lib/tools/input-schemas';
import { MAX_TERM_MONTHS, mortgageSchema, type MortgageInput } from '@/lib/tools/mortgage';

const { termMonths, ...entries } = mortgageSchema.entries;

export const MORTGAGE_FORM = defineToolForm({
  toolId: 'mortgage',
  schema: v.pipe(
    v.object({
      ...entries,
      /** Names the down payment field that the user typed in last. The other one follows it. */
      downPaymentUnit: v.picklist(['amount', 'percent']),
      termYears: createIntegerInputSchema(1, MAX_TERM_MONTHS / MONTHS_PER_YEAR),
    }),
    v.transform((fields): MortgageInput => ({ ...fields, termMonths: fields.termYears * MONTHS_PER_YEAR })),
    mortgageSchema,
  ),
  getDefaults: ({ scaleAmount }) => ({
    homePrice: scaleAmount('450000'),
    downPaymentUnit: 'percent',
    downPayment: '',
    downPaymentPercent: '20',
    annualRatePercent: '6.5',
    termYears: '30',
    annualPropertyTax: '',
    annualInsurance: '',
    monthlyHoa: '',
    pmiAnnualPercent: '',
    extraMonthlyPayment: '',
  }),
  getHiddenFields: ({ downPaymentUnit }) => [
    downPaymentUnit === 'percent' ? 'downPayment' : 'downPaymentPercent',
  ],
});
