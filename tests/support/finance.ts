import fc from 'fast-check';
import Fraction from 'fraction.js';
import * as v from 'valibot';

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

/** Values that no amount or percentage field accepts. */
export const INVALID_DECIMALS = ['', 'abc', '-1', 'NaN', 'Infinity', '1e13'];

/** Decimal strings from 0 to `max` with up to `decimalPlaces` fraction digits, spread over every magnitude. */
export function createDecimalArbitrary(max: number, decimalPlaces: number) {
  const maxUnits = BigInt(max) * 10n ** BigInt(decimalPlaces);
  return fc
    .tuple(fc.bigInt(0n, maxUnits), fc.nat(String(maxUnits).length - 1))
    .map(([units, shift]) => `${units / 10n ** BigInt(shift)}e-${decimalPlaces}`);
}

export const amountArbitrary = createDecimalArbitrary(1e12, 2);
export const positiveAmountArbitrary = amountArbitrary.filter((amount) => Number(amount) > 0);
export const percentArbitrary = fc.oneof(
  { weight: 6, arbitrary: createDecimalArbitrary(100, 3) },
  { weight: 1, arbitrary: fc.constantFrom('0', '100', '1e-12', '1e-40', '1e-999') },
);
export const currencyDigitsArbitrary = fc.constantFrom(0, 2, 3);

/** Returns the exact value of a decimal string, which may have an exponent. */
export function toFraction(text: string) {
  const [mantissa, exponent = '0'] = text.split('e');
  return new Fraction(mantissa).mul(new Fraction(10).pow(Number(exponent)));
}

/** Returns the sum, in minor units, of amounts that have the same number of fraction digits. */
export function sumAmounts(...amounts: string[]) {
  return amounts.reduce((sum, amount) => sum + BigInt(amount.replace('.', '')), 0n);
}

/** Returns every string in `result` that is not a plain, non-negative decimal. */
export function findMalformedAmounts(result: unknown) {
  if (typeof result === 'string') return /^\d+(\.\d+)?$/.test(result) ? [] : [result];
  if (typeof result === 'number') return Number.isInteger(result) && result >= 0 ? [] : [result];
  return Object.values(result ?? {}).flatMap(findMalformedAmounts);
}

export function expectWellFormedAmounts(resultArbitrary) {
  fc.assert(
    fc.property(resultArbitrary, (result) => findMalformedAmounts(result).length === 0),
    PROPERTY_OPTIONS,
  );
}

/** Maps each field that `schema` rejects to its first message. */
export function getFieldMessages(schema, input) {
  const { nested = {} } = v.flatten(v.safeParse(schema, input).issues ?? []);
  return Object.fromEntries(Object.entries(nested).map(([name, [message]]) => [name, message]));
}
