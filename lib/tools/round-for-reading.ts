import { VISIBLE_DIGIT_COUNT } from '@/constants/limits';
import { Decimal, type DecimalValue } from '@/lib/decimal';

/** Rounds to `digitCount` significant digits but keeps every integer digit: 1 TiB stays 1,099,511,627,776 bytes. */
export function roundForReading(value: DecimalValue, digitCount: number): Decimal {
  const exact = new Decimal(value);
  const isPositional = exact.e < VISIBLE_DIGIT_COUNT;
  return exact.toSignificantDigits(isPositional ? Math.max(digitCount, exact.e + 1) : digitCount);
}
