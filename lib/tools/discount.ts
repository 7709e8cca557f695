import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { amountSchema, createIntegerInputSchema, currencyDigitsSchema, percentSchema } from './input-schemas';
import { getPercentOf } from './money';

const MAX_DISCOUNT_COUNT = 5;

export const discountSchema = v.object({
  /** The price of one item. */
  price: amountSchema,
  discountPercents: v.pipe(
    v.array(v.optional(percentSchema, '0')),
    v.minLength(1),
    v.maxLength(MAX_DISCOUNT_COUNT),
  ),
  amountOff: v.optional(amountSchema, '0'),
  taxPercent: v.optional(percentSchema, '0'),
  paidItemCount: v.optional(createIntegerInputSchema(1, 99), 1),
  freeItemCount: v.optional(createIntegerInputSchema(0, 99), 0),
  currencyDigits: currencyDigitsSchema,
});

export type DiscountInput = v.InferInput<typeof discountSchema>;

/** `listPrice` less `freeItemsValue`, `percentDiscounts` and `amountOff` is `salePrice`. */
export type DiscountResult = {
  itemCount: number;
  listPrice: string;
  freeItemsValue: string;
  percentDiscounts: { percent: string; amount: string }[];
  /** The part of the amount off that the remaining price could absorb. */
  amountOff: string;
  salePrice: string;
  savingsAmount: string;
  effectivePercent: string;
  tax: string;
  total: string;
  totalPerItem: string;
};

/** Applies the free items, each percent in order, the amount off and then the tax. */
export function calculateDiscount(inputs: DiscountInput): DiscountResult | null {
  const parsed = v.safeParse(discountSchema, inputs);
  if (!parsed.success) return null;
  const { discountPercents, taxPercent, paidItemCount, freeItemCount, currencyDigits } = parsed.output;

  const price = new Decimal(parsed.output.price).toDecimalPlaces(currencyDigits);
  const itemCount = paidItemCount + freeItemCount;
  const listPrice = price.times(itemCount);
  let remainingPrice = price.times(paidItemCount);
  const percentDiscounts = [];
  for (const percent of discountPercents) {
    const amount = getPercentOf(remainingPrice, percent, currencyDigits);
    percentDiscounts.push({ percent, amount: amount.toFixed(currencyDigits) });
    remainingPrice = remainingPrice.minus(amount);
  }
  const amountOff = Decimal.min(parsed.output.amountOff, remainingPrice).toDecimalPlaces(currencyDigits);
  const salePrice = remainingPrice.minus(amountOff);
  const savings = listPrice.minus(salePrice);
  const tax = getPercentOf(salePrice, taxPercent, currencyDigits);
  const total = salePrice.plus(tax);

  return {
    itemCount,
    listPrice: listPrice.toFixed(currencyDigits),
    freeItemsValue: price.times(freeItemCount).toFixed(currencyDigits),
    percentDiscounts,
    amountOff: amountOff.toFixed(currencyDigits),
    salePrice: salePrice.toFixed(currencyDigits),
    savingsAmount: savings.toFixed(currencyDigits),
    effectivePercent: (listPrice.isZero() ? listPrice : savings.times(100).div(listPrice)).toFixed(2),
    tax: tax.toFixed(currencyDigits),
    total: total.toFixed(currencyDigits),
    totalPerItem: total.div(itemCount).toFixed(currencyDigits),
  };
}
