import { VISIBLE_DIGIT_COUNT } from '@/constants/limits';
import { Decimal, type DecimalValue } from '@/lib/decimal';
import { MINUS_SIGN, NUMBER_FORMATS, type NumberFormat } from './number-format';

const MAX_POSITIONAL_MAGNITUDE = new Decimal('1e15');
const MIN_POSITIONAL_MAGNITUDE = new Decimal('1e-7');

/**
 * Returns the digits that users see for `value`, with `.` and without grouping: 15 significant digits, in
 * scientific notation above 1e15 and below 1e-7. A numeric `decimalPlaces` fixes the fraction length.
 */
export function roundForDisplay(value: DecimalValue, decimalPlaces: number | null = null): string {
  const exact = new Decimal(value);
  const rounded = exact.toSignificantDigits(VISIBLE_DIGIT_COUNT);
  const magnitude = rounded.abs();
  if (magnitude.gt(MAX_POSITIONAL_MAGNITUDE)) return rounded.toExponential().replace('+', '');
  if (decimalPlaces !== null) {
    // Rounding once, at the coarser of the two positions, avoids double rounding.
    const isLimitedByDigitCount = exact.e + 1 + decimalPlaces > VISIBLE_DIGIT_COUNT;
    return (isLimitedByDigitCount ? rounded : exact.toDecimalPlaces(decimalPlaces)).toFixed(decimalPlaces);
  }
  return magnitude.isZero() || magnitude.gte(MIN_POSITIONAL_MAGNITUDE)
    ? rounded.toFixed()
    : rounded.toExponential();
}

/** Applies the separators of `format` to a number string without changing its digits (`1234.50`, `12.`). */
export function localizeNumber(text: string, format: NumberFormat): string {
  const start = text.startsWith('-') ? 1 : 0;
  const suffixIndex = text.search(/[.e]/);
  const end = suffixIndex === -1 ? text.length : suffixIndex;
  const suffix = text.slice(end).replaceAll('.', format.decimalSeparator).replace('-', MINUS_SIGN);
  return (start === 1 ? MINUS_SIGN : '') + groupDigits(text.slice(start, end), format) + suffix;
}

/** Formats a fixed limit for an English sentence. Unlike `toLocaleString`, it does not initialize Intl. */
export function formatLimit(limit: number): string {
  return localizeNumber(String(limit), NUMBER_FORMATS['comma-period']);
}

function groupDigits(digits: string, { groupSeparator, secondaryGroupSize }: NumberFormat): string {
  let grouped = digits.slice(-3);
  for (let end = digits.length - 3; end > 0; end -= secondaryGroupSize) {
    grouped = digits.slice(Math.max(0, end - secondaryGroupSize), end) + groupSeparator + grouped;
  }
  return grouped;
}

export function formatNumber(
  value: DecimalValue,
  format: NumberFormat,
  decimalPlaces: number | null = null,
): string {
  return localizeNumber(roundForDisplay(value, decimalPlaces), format);
}

/** Returns the clipboard form of `value`: ungrouped, with the decimal separator of `format` and an ASCII minus. */
export function formatNumberForCopy(
  value: DecimalValue,
  format: NumberFormat,
  decimalPlaces: number | null = null,
): string {
  return roundForDisplay(value, decimalPlaces).replace('.', format.decimalSeparator);
}
