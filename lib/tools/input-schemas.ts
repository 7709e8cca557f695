import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { isDecimalString } from '@/lib/number-format/number-editing';

/** Inclusive bounds, unless `isMinExclusive`. A field reads them from the schema's metadata for its message. */
export type InputRange = { min: string; max: string; isMinExclusive?: boolean; isInteger?: boolean };

export function isInRange(text: string, { min, max, isMinExclusive, isInteger }: InputRange): boolean {
  if (!isDecimalString(text)) return false;
  const value = new Decimal(text);
  if (isInteger && !value.isInteger()) return false;
  return (isMinExclusive ? value.gt(min) : value.gte(min)) && value.lte(max);
}

/** A tool input that is a decimal string within `range`. */
export function createDecimalInputSchema(range: InputRange): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => isInRange(text, range)),
    v.metadata({ range }),
  );
}

/** A tool input that is an integer from `min` to `max`. */
export function createIntegerInputSchema(min: number, max: number): v.GenericSchema<number> {
  const range: InputRange = { min: String(min), max: String(max), isInteger: true };
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max), v.metadata({ range }));
}

export const MAX_AMOUNT = '1000000000000';

export const amountSchema = createDecimalInputSchema({ min: '0', max: MAX_AMOUNT });
export const positiveAmountSchema = createDecimalInputSchema({
  min: '0',
  max: MAX_AMOUNT,
  isMinExclusive: true,
});
export const percentSchema = createDecimalInputSchema({ min: '0', max: '100' });

/** Fraction digits of the currency: 2 for USD, 0 for JPY, 3 for KWD. */
export const currencyDigitsSchema = v.optional(createIntegerInputSchema(0, 4), 2);

export const personCountSchema = v.optional(createIntegerInputSchema(1, 100), 1);
