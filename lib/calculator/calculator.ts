import type { KeyId } from '@/constants/keys';
import { MAX_EXPRESSION_LENGTH, MAX_GROUP_DEPTH, VISIBLE_DIGIT_COUNT } from '@/constants/limits';
import { Decimal } from '@/lib/decimal';
import { completeExpression } from '@/lib/expression/complete-expression';
import { evaluateExpression } from '@/lib/expression/evaluate';
import { EXPRESSION_ERROR_MESSAGES } from '@/lib/expression/expression-error';
import { countSignificantDigits, toOperandText, toValueText, VALUE_PATTERN } from '@/lib/expression/tokenize';
import { formatLimit } from '@/lib/number-format/format-number';
import {
  ERROR_VALUE,
  INITIAL_CALCULATOR_STATE,
  type CalculatorState,
  type Transition,
} from './calculator-state';
import {
  deleteBackward,
  EMPTY_DRAFT,
  getNumberAtCaret,
  insertDecimalPoint,
  insertDigit,
  insertOperator,
  insertParenthesis,
  insertPercent,
  negateOperand,
  replaceNumber,
  type Draft,
} from './draft';
import { pressEquals } from './equals';

const OPERATORS_BY_KEY = { add: '+', subtract: '−', multiply: '×', divide: '÷' } as const;

const PERCENT_OPERAND = new RegExp(String.raw`^−?(?:[\d.]+|${VALUE_PATTERN})%$`);

export const EXPRESSION_TOO_LONG_MESSAGE = `A calculation can have up to ${formatLimit(MAX_EXPRESSION_LENGTH)} characters.`;

/** Returns the value of the part of `completedExpression` that precedes its first error. */
function getLiveValue(completedExpression: string): string {
  if (completedExpression === '') return '0';
  const result = evaluateExpression(completedExpression);
  if (result.ok) return result.value;
  return getLiveValue(completeExpression(completedExpression.slice(0, result.error.index)));
}

function getMaxGroupDepth(expression: string): number {
  let depth = 0;
  let maxDepth = 0;
  for (const parenthesis of expression.match(/[()]/g) ?? []) {
    depth += parenthesis === '(' ? 1 : -1;
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

function applyDraft(state: CalculatorState, { before, after }: Draft): Transition {
  const expression = before + after;
  const completedExpression = completeExpression(expression);
  if (Math.max(expression.length, completedExpression.length) > MAX_EXPRESSION_LENGTH) {
    return { state, refusal: EXPRESSION_TOO_LONG_MESSAGE };
  }
  if (getMaxGroupDepth(expression) > MAX_GROUP_DEPTH) {
    return { state, refusal: EXPRESSION_ERROR_MESSAGES['too-deep'] };
  }
  const displayValue = getLiveValue(completedExpression);
  return { state: { expression, caret: before.length, displayValue, lastOp: null, justEvaluated: false } };
}

function splitAtCaret({ expression, caret }: CalculatorState): Draft {
  return { before: expression.slice(0, caret), after: expression.slice(caret) };
}

/** The draft that a digit, a parenthesis or an inserted value edits: after a result, a new one. */
function getDraftForOperand(state: CalculatorState): Draft {
  return state.justEvaluated ? EMPTY_DRAFT : splitAtCaret(state);
}

/** The draft that an operator or `%` edits: after a result, that result. */
function getDraftForOperator(state: CalculatorState): Draft {
  if (!state.justEvaluated) return splitAtCaret(state);
  return state.displayValue === ERROR_VALUE
    ? EMPTY_DRAFT
    : { before: toOperandText(state.displayValue), after: '' };
}

function pressDigit(state: CalculatorState, digit: string): Transition {
  const draft = insertDigit(getDraftForOperand(state), digit);
  if (countSignificantDigits(getNumberAtCaret(draft)) > VISIBLE_DIGIT_COUNT) {
    return { state, refusal: `A number can have up to ${VISIBLE_DIGIT_COUNT} digits.` };
  }
  return applyDraft(state, draft);
}

function pressNegate(state: CalculatorState): Transition {
  if (!state.justEvaluated) return applyDraft(state, negateOperand(splitAtCaret(state)));
  if (state.displayValue === ERROR_VALUE) return { state };
  const displayValue = new Decimal(state.displayValue).negated().toString();
  const expression = toOperandText(displayValue);
  return { state: { expression, caret: expression.length, displayValue, lastOp: null, justEvaluated: true } };
}

export function pressKey(state: CalculatorState, keyId: KeyId): Transition {
  switch (keyId) {
    case 'clear':
      return { state: INITIAL_CALCULATOR_STATE };
    case 'equals':
      return pressEquals(state);
    case 'backspace':
      return applyDraft(
        state,
        state.justEvaluated ? splitAtCaret(state) : deleteBackward(splitAtCaret(state)),
      );
    case 'add':
    case 'subtract':
    case 'multiply':
    case 'divide':
      return applyDraft(state, insertOperator(getDraftForOperator(state), OPERATORS_BY_KEY[keyId]));
    case 'percent':
      return applyDraft(state, insertPercent(getDraftForOperator(state)));
    case 'parenthesis':
      return applyDraft(state, insertParenthesis(getDraftForOperand(state)));
    case 'decimal':
      return applyDraft(state, insertDecimalPoint(getDraftForOperand(state)));
    case 'negate':
      return pressNegate(state);
    case 'double-zero':
      return pressDigit(pressDigit(state, '0').state, '0');
    default:
      return pressDigit(state, keyId);
  }
}

/** Inserts a decimal string from memory, the history, a tool or the clipboard. */
export function insertValue(state: CalculatorState, value: string): Transition {
  const carriedValue = new Decimal(value).toSignificantDigits();
  return applyDraft(state, replaceNumber(getDraftForOperand(state), toValueText(carriedValue)));
}

/** Inserts expression text, in parentheses when it becomes part of a longer expression. */
export function insertExpression(state: CalculatorState, expression: string): Transition {
  const draft = getDraftForOperand(state);
  const { before, after } = replaceNumber(draft, '');
  const isWholeExpression = before === '' && after === '';
  // In parentheses, a percent would no longer be a share of the running total.
  const operand =
    isWholeExpression || PERCENT_OPERAND.test(expression)
      ? expression
      : `(${completeExpression(expression)})`;
  return applyDraft(state, replaceNumber(draft, operand));
}

export function replaceExpression(state: CalculatorState, expression: string): Transition {
  return applyDraft(state, { before: expression, after: '' });
}

/** Reopens an evaluated expression. A `caret` inside an inserted value moves to the value's end. */
export function moveCaret(state: CalculatorState, caret: number): Transition {
  const before = state.expression.slice(0, Math.max(0, caret));
  const isInsideValue = before.lastIndexOf('[') > before.lastIndexOf(']');
  const validCaret = isInsideValue ? state.expression.indexOf(']', caret) + 1 : before.length;
  return applyDraft(state, splitAtCaret({ ...state, caret: validCaret }));
}
