import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { isDecimalString } from '@/lib/number-format/number-editing';
import { amountSchema, currencyDigitsSchema, percentSchema, personCountSchema } from './input-schemas';
import { getPercentOf, splitAmount } from './money';

export const tipSchema = v.pipe(
  v.object({
    bill: amountSchema,
    tipPercent: percentSchema,
    personCount: personCountSchema,
    includedTax: v.optional(amountSchema, '0'),
    roundUp: v.optional(v.picklist(['none', 'total', 'share']), 'none'),
    currencyDigits: currencyDigitsSchema,
  }),
  v.forward(
    v.check(
      ({ bill, includedTax }) =>
        ![bill, includedTax].every(isDecimalString) || new Decimal(includedTax).lte(bill),
      'The tax can’t be more than the bill.',
    ),
    ['includedTax'],
  ),
);

export type TipInput = v.InferInput<typeof tipSchema>;

export type TipResult = {
  bill: string;
  tip: string;
  total: string;
  /** `tip` as a percent of the bill before tax; null when that is zero. */
  effectivePercent: string | null;
  shares: string[];
  tipShares: string[];
};

export function calculateTip(inputs: TipInput): TipResult | null {
  const parsed = v.safeParse(tipSchema, inputs);
  if (!parsed.success) return null;
  const { tipPercent, personCount, includedTax, roundUp, currencyDigits } = parsed.output;

  const bill = new Decimal(parsed.output.bill).toDecimalPlaces(currencyDigits);
  const billBeforeTax = bill.minus(new Decimal(includedTax).toDecimalPlaces(currencyDigits));
  const unroundedTotal = bill.plus(getPercentOf(billBeforeTax, tipPercent, currencyDigits));
  const totalMultiple = roundUp === 'share' ? personCount : 1;
  const total =
    roundUp === 'none' ? unroundedTotal : unroundedTotal.toNearest(totalMultiple, Decimal.ROUND_UP);
  const tip = total.minus(bill);

  return {
    bill: bill.toFixed(currencyDigits),
    tip: tip.toFixed(currencyDigits),
    total: total.toFixed(currencyDigits),
    effectivePercent: billBeforeTax.isZero() ? null : tip.times(100).div(billBeforeTax).toFixed(1),
    shares: splitAmount(total, personCount, currencyDigits),
    tipShares: splitAmount(tip, personCount, currencyDigits),
  };
}
