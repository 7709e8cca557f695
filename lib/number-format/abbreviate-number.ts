import { VISIBLE_DIGIT_COUNT } from '@/constants/limits';
import { Decimal } from '@/lib/decimal';
import { estimateTextWidth } from '@/lib/text-metrics';
import { formatNumber, localizeNumber } from './format-number';
import { NO_BREAK_SPACE, type NumberFormat } from './number-format';

type Magnitude = { exponent: number; suffix: string };

const WESTERN_MAGNITUDES: Magnitude[] = [
  { exponent: 3, suffix: 'K' },
  { exponent: 6, suffix: 'M' },
  { exponent: 9, suffix: 'B' },
  { exponent: 12, suffix: 'T' },
];

/** Thousand, lakh, crore, thousand crore and lakh crore. */
const INDIAN_MAGNITUDES: Magnitude[] = [
  { exponent: 3, suffix: 'K' },
  { exponent: 5, suffix: 'L' },
  { exponent: 7, suffix: 'Cr' },
  { exponent: 10, suffix: `K${NO_BREAK_SPACE}Cr` },
  { exponent: 12, suffix: `L${NO_BREAK_SPACE}Cr` },
];

const MIN_POSITIONAL_EXPONENT = -3;
const MAX_SUFFIXED_EXPONENT = 14;

/** Formats an already rounded `value` as `950`, `1.25M` or `12.5L`, or beyond the suffixes as `2e18`. */
export function formatWithSuffix(value: Decimal, format: NumberFormat): string {
  if (value.e < MIN_POSITIONAL_EXPONENT || value.e > MAX_SUFFIXED_EXPONENT) {
    return localizeNumber(value.toExponential().replace('+', ''), format);
  }
  const magnitudes = format.secondaryGroupSize === 2 ? INDIAN_MAGNITUDES : WESTERN_MAGNITUDES;
  const magnitude = magnitudes.findLast(({ exponent }) => exponent <= value.e);
  if (!magnitude) return formatNumber(value, format);
  return formatNumber(value.dividedBy(`1e${magnitude.exponent}`), format) + magnitude.suffix;
}

function formatRounded(value: Decimal, digitCount: number, format: NumberFormat): string {
  const rounded = value.toSignificantDigits(digitCount);
  const hasAllIntegerDigits = rounded.e >= 0 && rounded.e < digitCount;
  return hasAllIntegerDigits ? formatNumber(rounded, format) : formatWithSuffix(rounded, format);
}

/** Returns `value` within `maxWidth` em. Where that needs rounding, the text starts with `≈`. */
export function abbreviateNumber(value: string, format: NumberFormat, maxWidth: number): string {
  const decimal = new Decimal(value);
  let text = formatNumber(decimal, format);
  for (
    let digitCount = VISIBLE_DIGIT_COUNT;
    digitCount > 1 && estimateTextWidth(text) > maxWidth;
    digitCount -= 1
  ) {
    const isExact = decimal.precision() <= digitCount;
    text = (isExact ? '' : '≈') + formatRounded(decimal, digitCount, format);
  }
  return text;
}
