import { autoLoanSchema } from '@/lib/tools/auto-loan';
import { defineToolForm } from '@/lib/tools/form/form-definition';

export const AUTO_LOAN_FORM = defineToolForm({
  toolId: 'auto-loan',
  schema: autoLoanSchema,
  getDefaults: ({ scaleAmount }) => ({
    price: scaleAmount('35000'),
    downPayment: scaleAmount('5000'),
    annualRatePercent: '6.9',
    termMonths: '60',
    tradeInValue: '',
    tradeInOwed: '',
    salesTaxPercent: '',
    fees: '',
    tradeInReducesTax: true,
  }),
});
