import * as v from 'valibot';
import { creditCardPayoffSchema, type CreditCardPayoffInput } from '@/lib/tools/credit-card-payoff';
import { defineToolForm } from '@/lib/tools/form/form-definition';

const { monthlyPayment, targetMonths, ...entries } = creditCardPayoffSchema.entries;

export const CREDIT_CARD_FORM = defineToolForm({
  toolId: 'credit-card-payoff',
  schema: v.pipe(
    v.variant('mode', [
      v.object({ ...entries, mode: v.literal('payment'), monthlyPayment: v.unwrap(monthlyPayment) }),
      v.object({ ...entries, mode: v.literal('target'), targetMonths: v.unwrap(targetMonths) }),
    ]),
    v.transform((fields): CreditCardPayoffInput => fields),
    creditCardPayoffSchema,
  ),
  getDefaults: ({ scaleAmount }) => ({
    mode: 'payment',
    balance: scaleAmount('6000'),
    aprPercent: '22.9',
    monthlyPayment: scaleAmount('200'),
    targetMonths: '24',
  }),
});
