import { applyKeys } from '@/dev/sample-data/calculator';
import { moveCaret } from '@/lib/calculator/calculator';
import { formatDisplayValue } from '@/lib/calculator/format-display-value';
import { NUMBER_FORMATS } from '@/lib/number-format/number-format';

export const US_FORMAT = NUMBER_FORMATS['comma-period'];
export const GERMAN_FORMAT = NUMBER_FORMATS['period-comma'];
export const FRENCH_FORMAT = NUMBER_FORMATS['space-comma'];

export const getDisplayText = (state, format = US_FORMAT) => formatDisplayValue(state, format, null);

/** Types `sequence`, in which `|` marks where the caret is moved afterwards. */
export function createStateWithCaret(sequence) {
  return moveCaret(applyKeys(sequence.replace('|', '')), sequence.indexOf('|')).state;
}

export const markCaret = ({ expression, caret }) =>
  `${expression.slice(0, caret)}|${expression.slice(caret)}`;
