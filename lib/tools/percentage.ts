import * as v from 'valibot';
import { Decimal, type DecimalValue } from '@/lib/decimal';
import {
  amountSchema,
  createDecimalInputSchema,
  currencyDigitsSchema,
  MAX_AMOUNT,
  percentSchema,
} from './input-schemas';
import { getPercentOf } from './money';

/** Keeps every quotient within the range that the calculator accepts. */
const MIN_DIVISOR = '1e-12';
const ZERO_DIVISOR_MESSAGE = 'Enter a number other than 0.';

const numberSchema = createDecimalInputSchema({ min: `-${MAX_AMOUNT}`, max: MAX_AMOUNT });
const ratioPercentSchema = createDecimalInputSchema({ min: '0', max: '1000000' });
const priceSchema = createDecimalInputSchema({ min: '0.001', max: MAX_AMOUNT });

function isDivisor(value: DecimalValue): boolean {
  return Decimal.abs(value).gte(MIN_DIVISOR);
}

const modeSchema = v.variant('mode', [
  v.object({ mode: v.literal('find-part'), percent: ratioPercentSchema, whole: numberSchema }),
  v.pipe(
    v.object({ mode: v.literal('find-percent'), part: numberSchema, whole: numberSchema }),
    v.forward(
      v.check(({ whole }) => isDivisor(whole), ZERO_DIVISOR_MESSAGE),
      ['whole'],
    ),
  ),
  v.pipe(
    v.object({ mode: v.literal('find-whole'), part: numberSchema, percent: ratioPercentSchema }),
    v.forward(
      v.check(({ percent }) => isDivisor(percent), ZERO_DIVISOR_MESSAGE),
      ['percent'],
    ),
  ),
  v.pipe(
    v.object({ mode: v.literal('change'), oldValue: numberSchema, newValue: numberSchema }),
    v.forward(
      v.check(({ oldValue }) => isDivisor(oldValue), 'A change from 0 has no percent.'),
      ['oldValue'],
    ),
  ),
  v.object({ mode: v.literal('increase'), oldValue: amountSchema, changePercent: ratioPercentSchema }),
  v.object({ mode: v.literal('decrease'), oldValue: amountSchema, changePercent: percentSchema }),
  v.object({
    mode: v.picklist(['add-tax', 'remove-tax']),
    amount: amountSchema,
    taxPercent: percentSchema,
    currencyDigits: currencyDigitsSchema,
  }),
  v.object({ mode: v.literal('profit'), cost: priceSchema, price: priceSchema }),
  v.object({
    mode: v.literal('markup'),
    cost: priceSchema,
    markupPercent: ratioPercentSchema,
    currencyDigits: currencyDigitsSchema,
  }),
  v.object({
    mode: v.literal('margin'),
    cost: priceSchema,
    marginPercent: createDecimalInputSchema({ min: '0', max: '99.99' }),
    currencyDigits: currencyDigitsSchema,
  }),
]);

// abortPipeEarly keeps invalid fields away from the cross-field checks.
export const percentageSchema = v.config(modeSchema, { abortPipeEarly: true });

type Inputs = v.InferOutput<typeof percentageSchema>;

export type PercentageMode = Inputs['mode'];

/**
 * Every mode relates a `base` (whole, old value, price before tax or cost) to a `portion` of it (part, difference,
 * tax or profit).
 */
export type Percentage = {
  /** What the mode solves for. */
  value: string;
  base: string;
  portion: string;
  /** `base + portion`: the new value, the price with tax or the selling price. */
  total: string;
  /** `base - portion`. */
  remainder: string;
  /** `portion` as a percent of `base`: the change or the markup. null when `base` is 0. */
  percentOfBase: string | null;
  /** `portion` as a percent of `total`: the margin. null when `total` is 0. */
  percentOfTotal: string | null;
};

type Solution = { base: Decimal; portion: Decimal; value: Decimal };

function toPercent(portion: Decimal, reference: Decimal): Decimal {
  return portion.times(100).div(reference);
}

function solveForTotal(base: DecimalValue, total: Decimal): Solution {
  return { base: new Decimal(base), portion: total.minus(base), value: total };
}

/** Keeps the fraction digits of a cost such as 0.125, so that rounding never takes the price below it. */
function roundPrice(price: Decimal, cost: string, currencyDigits: number): Decimal {
  return price.toDecimalPlaces(Math.max(currencyDigits, new Decimal(cost).decimalPlaces()));
}

function solveMode(inputs: Inputs): Solution {
  switch (inputs.mode) {
    case 'find-part': {
      const portion = Decimal.mul(inputs.whole, inputs.percent).div(100);
      return { base: new Decimal(inputs.whole), portion, value: portion };
    }
    case 'find-percent': {
      const [base, portion] = [new Decimal(inputs.whole), new Decimal(inputs.part)];
      return { base, portion, value: toPercent(portion, base) };
    }
    case 'find-whole': {
      const base = Decimal.mul(inputs.part, 100).div(inputs.percent);
      return { base, portion: new Decimal(inputs.part), value: base };
    }
    case 'change': {
      const [base, portion] = [new Decimal(inputs.oldValue), Decimal.sub(inputs.newValue, inputs.oldValue)];
      // The magnitude makes a rise from −50 to −25 a positive change.
      return { base, portion, value: toPercent(portion, base.abs()) };
    }
    case 'increase':
      return solveForTotal(
        inputs.oldValue,
        Decimal.add(100, inputs.changePercent).times(inputs.oldValue).div(100),
      );
    case 'decrease':
      return solveForTotal(
        inputs.oldValue,
        Decimal.sub(100, inputs.changePercent).times(inputs.oldValue).div(100),
      );
    case 'add-tax': {
      const base = new Decimal(inputs.amount).toDecimalPlaces(inputs.currencyDigits);
      return solveForTotal(base, base.plus(getPercentOf(base, inputs.taxPercent, inputs.currencyDigits)));
    }
    case 'remove-tax': {
      const total = new Decimal(inputs.amount).toDecimalPlaces(inputs.currencyDigits);
      const base = total
        .times(100)
        .div(Decimal.add(100, inputs.taxPercent))
        .toDecimalPlaces(inputs.currencyDigits);
      return { base, portion: total.minus(base), value: base };
    }
    case 'profit': {
      const portion = Decimal.sub(inputs.price, inputs.cost);
      return {
        base: new Decimal(inputs.cost),
        portion,
        value: toPercent(portion, new Decimal(inputs.price)),
      };
    }
    case 'markup': {
      const price = Decimal.add(100, inputs.markupPercent).times(inputs.cost).div(100);
      return solveForTotal(inputs.cost, roundPrice(price, inputs.cost, inputs.currencyDigits));
    }
    case 'margin': {
      const price = Decimal.mul(inputs.cost, 100).div(Decimal.sub(100, inputs.marginPercent));
      return solveForTotal(inputs.cost, roundPrice(price, inputs.cost, inputs.currencyDigits));
    }
  }
}

export function calculatePercentage(input: v.InferInput<typeof percentageSchema>): Percentage | null {
  const parsed = v.safeParse(percentageSchema, input);
  if (!parsed.success) return null;
  const { base, portion, value } = solveMode(parsed.output);
  const total = base.plus(portion);
  return {
    value: value.toString(),
    base: base.toString(),
    portion: portion.toString(),
    total: total.toString(),
    remainder: base.minus(portion).toString(),
    percentOfBase: base.isZero() ? null : toPercent(portion, base).toString(),
    percentOfTotal: total.isZero() ? null : toPercent(portion, total).toString(),
  };
}
