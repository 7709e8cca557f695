import { formatNumber, localizeNumber } from '@/lib/number-format/format-number';
import type { NumberFormat } from '@/lib/number-format/number-format';
import { ERROR_VALUE, type CalculatorState } from './calculator-state';

// A longer number has so many leading zeros that it is legible only in scientific notation.
const LONE_TYPED_NUMBER = /^−?(?=.{1,24}$)(?:0|[1-9]\d*)(?:\.\d*)?$/;

/** Returns the large line of the display. A lone number shows as typed, such as `12.30`. */
export function formatDisplayValue(
  state: CalculatorState,
  format: NumberFormat,
  decimalPlaces: number | null,
): string {
  const { expression, displayValue, justEvaluated } = state;
  if (displayValue === ERROR_VALUE) return ERROR_VALUE;
  if (expression === '') return '0';
  if (justEvaluated || !LONE_TYPED_NUMBER.test(expression))
    return formatNumber(displayValue, format, decimalPlaces);
  return localizeNumber(expression.replace('−', displayValue === '0' ? '' : '-'), format);
}

/** Returns the large line as the clipboard holds it: ungrouped, with an ASCII minus that other apps read. */
export function formatDisplayValueForCopy(
  state: CalculatorState,
  format: NumberFormat,
  decimalPlaces: number | null,
): string {
  return formatDisplayValue(state, { ...format, groupSeparator: '' }, decimalPlaces).replaceAll('−', '-');
}
