import * as v from 'valibot';
import { decimalStringSchema } from '@/lib/storage/field-schemas';
import { localizeNumber } from './format-number';
import type { NumberFormat } from './number-format';
import { parseNumber } from './parse-number';

// The value of a number input is a decimal string, an empty string, or the typed text when that is not a
// number. So a stored value means the same under every number format.

// Turkish writes the sign first.
const PERCENT_SIGN = /^\s*[%％٪]|[%％٪](?=\D*$)/;

export type NumberInputOptions = {
  /** For rates and unit prices: `1.799` and `1,799` are both below 2, and the text is never grouped. */
  isSingleSeparatorDecimal?: boolean;
  /** Pads a fraction with zeros to this length: `6.5` shows as `6.50`. An integer is not padded. */
  minFractionLength?: number;
  /** The field's unit is percent, so the text may have a percent sign: `6.5%` is 6.5. */
  isPercent?: boolean;
};

export function isDecimalString(value: unknown): value is string {
  return v.is(decimalStringSchema, value);
}

export function parseInputText(text: string, format: NumberFormat, options: NumberInputOptions = {}): string {
  const numberText = options.isPercent ? text.replace(PERCENT_SIGN, '') : text;
  const result = parseNumber(numberText, format, options);
  return result.ok ? result.value : numberText.trim();
}

export function formatInputValue(
  value: string,
  format: NumberFormat,
  { isSingleSeparatorDecimal, minFractionLength = 0 }: NumberInputOptions = {},
): string {
  if (!isDecimalString(value)) return value;
  const padded = value.replace(/\.\d+$/, (fraction) => fraction.padEnd(minFractionLength + 1, '0'));
  return localizeNumber(padded, isSingleSeparatorDecimal ? { ...format, groupSeparator: '' } : format);
}

/**
 * Returns `editedText` without the group separators that remain from `formattedText`. Deleting a digit from
 * `450,000` gives `45000`; `450,00` would be read as 450. Text that was pasted over the number, or that
 * continues its grouping, is unchanged.
 */
export function removeStaleGrouping(formattedText: string, editedText: string, format: NumberFormat): string {
  const maxCommonLength = Math.min(formattedText.length, editedText.length);
  let prefixLength = 0;
  while (prefixLength < maxCommonLength && formattedText[prefixLength] === editedText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    formattedText.at(-1 - suffixLength) === editedText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }

  const suffixStart = editedText.length - suffixLength;
  const insertedText = editedText.slice(prefixLength, suffixStart);
  const isReplacement = prefixLength + suffixLength < formattedText.length;
  const isPasted = isReplacement && insertedText.length > 1;
  if (isPasted || insertedText.includes(format.groupSeparator)) return editedText;
  const ungroup = (text: string): string => text.replaceAll(format.groupSeparator, '');
  return ungroup(editedText.slice(0, prefixLength)) + insertedText + ungroup(editedText.slice(suffixStart));
}
