import { countOpenGroups } from '@/lib/expression/complete-expression';
import {
  endsWithOperand,
  isOperator,
  toOperandText,
  toValueText,
  tokenize,
  type Operator,
} from '@/lib/expression/tokenize';

/** Expression text, split at the caret. The functions here are the editing rules of the keys. */
export type Draft = { before: string; after: string };

export const EMPTY_DRAFT: Draft = { before: '', after: '' };

function getTrailingNumber(text: string): string {
  let start = text.length;
  while (start > 0 && /[\d.]/.test(text[start - 1])) start -= 1;
  return text.slice(start);
}

function getLeadingNumber(text: string): string {
  return /^[\d.]*/.exec(text)?.[0] ?? '';
}

/** Returns the typed number that the caret touches, or an empty string. */
export function getNumberAtCaret({ before, after }: Draft): string {
  return getTrailingNumber(before) + getLeadingNumber(after);
}

/** `value` is null when `text` does not end with an inserted value. */
function splitTrailingValue(text: string): { rest: string; value: string | null } {
  if (!text.endsWith(']')) return { rest: text, value: null };
  const start = text.lastIndexOf('[');
  return { rest: text.slice(0, start), value: text.slice(start + 1, -1) };
}

/** Turns a trailing inserted value into ordinary digits, where that loses no precision. */
function unwrapTrailingValue(text: string): string {
  const { rest, value } = splitTrailingValue(text);
  return value === null || endsWithOperand(rest) ? text : rest + toOperandText(value);
}

function endsWithUnaryMinus(text: string): boolean {
  return text.endsWith('−') && !endsWithOperand(text.slice(0, -1));
}

function appendOperand(text: string, operand: string): string {
  return endsWithOperand(text) ? `${text}×${operand}` : text + operand;
}

export function insertDigit({ before, after }: Draft, digit: string): Draft {
  const { rest } = splitTrailingValue(before);
  const number = getTrailingNumber(rest);
  if (number === '') return { before: appendOperand(rest, digit), after };
  return { before: (number === '0' ? rest.slice(0, -1) : rest) + digit, after };
}

export function insertDecimalPoint(draft: Draft): Draft {
  const { rest } = splitTrailingValue(draft.before);
  if (getNumberAtCaret({ ...draft, before: rest }).includes('.')) return draft;
  return { ...draft, before: getTrailingNumber(rest) === '' ? appendOperand(rest, '0.') : `${rest}.` };
}

export function insertOperator(draft: Draft, operator: Operator): Draft {
  let before = unwrapTrailingValue(draft.before);
  if (operator === '−' && before.endsWith('−')) return draft;
  if (operator === '−' && !before.endsWith('+')) return { ...draft, before: `${before}−` };
  while (isOperator(before.slice(-1)) || before.endsWith('^')) before = before.slice(0, -1);
  if (before.endsWith('(')) return { ...draft, before };
  return { ...draft, before: (before || '0') + operator };
}

export function insertPercent(draft: Draft): Draft {
  const { before, after } = draft;
  if (!endsWithOperand(before) || before.endsWith('%') || after.startsWith('%')) return draft;
  return { before: `${unwrapTrailingValue(before)}%`, after };
}

export function insertParenthesis(draft: Draft): Draft {
  const before = unwrapTrailingValue(draft.before);
  const isClosing = endsWithOperand(before) && countOpenGroups(before) > 0;
  return { ...draft, before: isClosing ? `${before})` : appendOperand(before, '(') };
}

export function deleteBackward(draft: Draft): Draft {
  const before = unwrapTrailingValue(draft.before);
  const { rest, value } = splitTrailingValue(before);
  return { ...draft, before: value === null ? before.slice(0, -1) : rest };
}

/** Returns the offset of the number, value or group that ends `text`, or its length if there is none. */
function findOperandStart(text: string): number {
  let depth = 0;
  for (const token of tokenize(text).reverse()) {
    if (token.text === ')') depth += 1;
    else if (token.text === '(' && depth > 0) depth -= 1;
    else if (token.type === 'symbol' && token.text !== '%' && depth === 0) break;
    if (depth === 0 && token.text !== '%') return token.index;
  }
  return text.length;
}

export function negateOperand(draft: Draft): Draft {
  const { rest, value } = splitTrailingValue(draft.before);
  if (value?.startsWith('-')) return { ...draft, before: rest + toValueText(value.slice(1)) };
  const start = findOperandStart(draft.before);
  const prefix = draft.before.slice(0, start);
  const negatedPrefix = endsWithUnaryMinus(prefix) ? prefix.slice(0, -1) : appendOperand(prefix, '−');
  return { ...draft, before: negatedPrefix + draft.before.slice(start) };
}

/** Replaces the number at the caret, with its sign, by `operand`. */
export function replaceNumber(draft: Draft, operand: string): Draft {
  const { rest } = splitTrailingValue(draft.before);
  let before = rest.slice(0, rest.length - getTrailingNumber(rest).length);
  if (before !== draft.before && endsWithUnaryMinus(before)) before = before.slice(0, -1);
  return {
    before: appendOperand(before, operand),
    after: draft.after.slice(getLeadingNumber(draft.after).length),
  };
}
