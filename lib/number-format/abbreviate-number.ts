import { VISIBLE_DIGIT_COUNT } from '@/constants/limits';
import { Decimal } from '@/lib/decimal';
import { estimateTextWidth } from '@/lib/text-metrics';
import { formatNumber, localizeNumber } from './format-number';
import type { NumberFormat } from './number-format';

const THOUSANDS_SUFFIXES = ['', 'K', 'M', 'B', 'T'];

function formatRounded(value: Decimal, digitCount: number, format: NumberFormat): string {
  const rounded = value.toSignificantDigits(digitCount);
  const power = rounded.e < digitCount ? 0 : Math.floor(rounded.e / 3);
  if (rounded.e < -3 || power >= THOUSANDS_SUFFIXES.length) {
    return localizeNumber(rounded.toExponential().replace('+', ''), format);
  }
  return formatNumber(rounded.dividedBy(1000 ** power), format) + THOUSANDS_SUFFIXES[power];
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
