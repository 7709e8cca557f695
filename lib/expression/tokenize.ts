import { VISIBLE_DIGIT_COUNT } from '@/constants/limits';
import { Decimal, type DecimalValue } from '@/lib/decimal';

export const OPERATORS = ['+', '−', '×', '÷'] as const;
export type Operator = (typeof OPERATORS)[number];

export type Token = {
  /** `value` is an inserted number in brackets, such as `[0.3333]`. `placeholder` is `{name}`. */
  type: 'number' | 'value' | 'placeholder' | 'symbol';
  text: string;
  /** Offset of `text` in the source. */
  index: number;
};

/** Regular expression source for an inserted value. It keeps up to 34 digits and is edited as one unit. */
export const VALUE_PATTERN = String.raw`\[-?\d+(?:\.\d+)?(?:e[-+]?\d{1,3})?\]`;

const TOKEN = new RegExp(String.raw`([\d.]+)|(${VALUE_PATTERN})|(\{[^{}]*\})|\S`, 'gu');

function getTokenType([, number, value, placeholder]: RegExpExecArray): Token['type'] {
  if (number) return 'number';
  if (value) return 'value';
  return placeholder ? 'placeholder' : 'symbol';
}

/** Skips white space. Every other unknown character becomes a symbol, which the parser rejects. */
export function tokenize(source: string): Token[] {
  return Array.from(source.matchAll(TOKEN), (match) => ({
    type: getTokenType(match),
    text: match[0],
    index: match.index,
  }));
}

export function isOperator(text: string): text is Operator {
  return text === '+' || text === '−' || text === '×' || text === '÷';
}

/** Whether the last character of `source` ends an operand. */
export function endsWithOperand(source: string): boolean {
  return /[\d.%)\]}]/.test(source.slice(-1));
}

export function countSignificantDigits(numberText: string): number {
  return numberText.replace(/\D/g, '').replace(/^0+/, '').length;
}

export function toValueText(value: DecimalValue): string {
  return `[${new Decimal(value).toString()}]`;
}

/** Returns expression text for `value`: plain digits if a user could type them, otherwise an inserted value. */
export function toOperandText(value: DecimalValue): string {
  const text = new Decimal(value).toString();
  const isTypable = !text.includes('e') && countSignificantDigits(text) <= VISIBLE_DIGIT_COUNT;
  return isTypable ? text.replace('-', '−') : `[${text}]`;
}
