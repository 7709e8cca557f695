import { MAX_EXPRESSION_LENGTH } from '@/constants/limits';
import { Decimal } from '@/lib/decimal';
import { completeExpression } from '@/lib/expression/complete-expression';
import { EXPRESSION_ERROR_MESSAGES } from '@/lib/expression/expression-error';
import { parseExpression } from '@/lib/expression/parse';
import { SYMBOL_ALIASES } from '@/lib/expression/symbol-aliases';
import { endsWithOperand, toOperandText } from '@/lib/expression/tokenize';
import { normalizeNumericText } from '@/lib/number-format/normalize-text';
import type { NumberFormat } from '@/lib/number-format/number-format';
import {
  CURRENCY_PATTERN,
  MISPLACED_MINUS_MESSAGE,
  parseNumber,
  removeWholeAmountDashes,
} from '@/lib/number-format/parse-number';
import type { Result } from '@/lib/result';
import { EXPRESSION_TOO_LONG_MESSAGE, insertExpression, insertValue } from './calculator';
import type { CalculatorState, Transition } from './calculator-state';

// Spaces, group separators and currency symbols make pasted text longer than its expression.
const MAX_TEXT_LENGTH = 4 * MAX_EXPRESSION_LENGTH;

const AMOUNT = String.raw`(?:${CURRENCY_PATTERN} *)?[.,]?\d(?:[\d.,']| +(?=\d))*(?:[eE][-+]?\d+)?(?: *${CURRENCY_PATTERN})?`;
const PASTED_TOKEN = new RegExp(String.raw`(${AMOUNT})|[A-Za-z]{2,}|\S`, 'gu');

const SYMBOLS = new Map([...SYMBOL_ALIASES, ['x', '×'], ['X', '×']]);

// In `3 + 5-` and `5- + 3`, the minus may be the sign of 5 or a subtraction.
const AMBIGUOUS_MINUS = /.-$|\S- +\+/;

/** Converts pasted text to stored expression text. */
function readExpression(text: string, format: NumberFormat): Result<string> {
  if (AMBIGUOUS_MINUS.test(text)) return { ok: false, error: MISPLACED_MINUS_MESSAGE };
  let expression = '';
  let isAfterNumber = false;
  for (const [token, amount] of text.matchAll(PASTED_TOKEN)) {
    if (amount) {
      if (isAfterNumber) return { ok: false, error: EXPRESSION_ERROR_MESSAGES['missing-operator'] };
      const number = parseNumber(amount, format);
      if (!number.ok) return number;
      expression += toOperandText(new Decimal(number.value).toSignificantDigits());
    } else {
      const symbol = SYMBOLS.get(token);
      if (!symbol) return { ok: false, error: `“${token.slice(0, 12)}” isn’t a number or an operator.` };
      const isPlusSign = symbol === '+' && !endsWithOperand(expression);
      if (!isPlusSign) expression += symbol;
    }
    isAfterNumber = Boolean(amount);
  }
  const tree = parseExpression(completeExpression(expression));
  return tree.ok
    ? { ok: true, value: expression }
    : { ok: false, error: EXPRESSION_ERROR_MESSAGES[tree.error.kind] };
}

/** Inserts a pasted number or expression. Any other text is refused and changes nothing. */
export function pasteText(state: CalculatorState, text: string, format: NumberFormat): Transition {
  const refuse = (reason: string): Transition => ({ state, refusal: `Can’t paste. ${reason}` });
  if (text.length > MAX_TEXT_LENGTH) return refuse(EXPRESSION_TOO_LONG_MESSAGE);

  // A spreadsheet formula starts with `=`; a written sum ends with it.
  const normalized = normalizeNumericText(text).replace(/^=|=$/g, '').trim();
  if (normalized === '') return refuse('The clipboard has no text.');
  if (/[\n\r\t]/.test(normalized)) return refuse('The clipboard has more than one line or cell.');

  const number = parseNumber(normalized, format);
  if (number.ok) return insertValue(state, number.value);
  const expression = readExpression(removeWholeAmountDashes(normalized), format);
  return expression.ok ? insertExpression(state, expression.value) : refuse(expression.error);
}
