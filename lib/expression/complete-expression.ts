import { endsWithOperand, toOperandText, VALUE_PATTERN } from './tokenize';

// An operand's last character followed by an operand's first, except two characters of one number.
const ADJACENT_OPERANDS = /[%)\]](?=[\d.([])|[\d.](?=[([])/g;
const VALUE = new RegExp(VALUE_PATTERN, 'g');

export function countOpenGroups(expression: string): number {
  return expression.split('(').length - expression.split(')').length;
}

/**
 * Returns `expression` as `=` evaluates it: without trailing operators or decimal points, with `×` between
 * adjacent operands and with every open group closed.
 */
export function completeExpression(expression: string): string {
  let end = expression.length;
  while (end > 0 && !endsWithOperand(expression[end - 1])) end -= 1;
  const trimmed = expression
    .slice(0, end)
    .replace(ADJACENT_OPERANDS, '$&×')
    .replace(/(\d)\.(?![\d.])/g, '$1')
    .replace(VALUE, (text) => toOperandText(text.slice(1, -1)));
  return trimmed + ')'.repeat(Math.max(0, countOpenGroups(trimmed)));
}
