import { Decimal, type DecimalValue } from '@/lib/decimal';

export type Unit = {
  /** Stored with the tool's inputs. Unique across categories. */
  id: string;
  name: string;
  symbol: string;
  /** One unit is `numerator / denominator` base units. The quotient is not formed, so 5/9 stays exact. */
  numerator: Decimal;
  denominator: Decimal;
  /** Added to a value before scaling: the scale's distance from absolute zero, in its own degrees. */
  offset?: string;
  /** The base value is the factor divided by the value, as for L/100 km against km/L. */
  isReciprocal?: boolean;
};

export function defineUnit(
  id: string,
  name: string,
  symbol: string,
  numerator: DecimalValue,
  denominator: DecimalValue = 1,
): Unit {
  return { id, name, symbol, numerator: new Decimal(numerator), denominator: new Decimal(denominator) };
}

/** Converts between two units of one category with a single division, so terminating results are exact. */
export function convertQuantity(value: DecimalValue, fromUnit: Unit, toUnit: Unit): Decimal {
  const shifted = new Decimal(value).plus(fromUnit.offset ?? 0);
  const numerator = fromUnit.numerator.times(toUnit.denominator);
  const denominator = fromUnit.denominator.times(toUnit.numerator);
  const [dividend, divisor] = fromUnit.isReciprocal
    ? [numerator, denominator.times(shifted)]
    : [numerator.times(shifted), denominator];
  const quotient = toUnit.isReciprocal ? divisor.div(dividend) : dividend.div(divisor);
  return quotient.minus(toUnit.offset ?? 0);
}

export type MeasurementSystem = 'metric' | 'imperial';
