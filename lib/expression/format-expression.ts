import { formatNumber, localizeNumber } from '@/lib/number-format/format-number';
import type { NumberFormat } from '@/lib/number-format/number-format';
import { endsWithOperand, isOperator, tokenize, type Token } from './tokenize';

export type DisplayToken = Token & { displayText: string; isBinaryOperator: boolean };

function formatToken({ type, text }: Token, format: NumberFormat): string {
  if (type === 'value') return formatNumber(text.slice(1, -1), format);
  if (type === 'number') return localizeNumber(text, format);
  return text === '=' ? ' =' : text;
}

/** A binary operator's `displayText` includes a space on each side. */
export function getDisplayTokens(expression: string, format: NumberFormat): DisplayToken[] {
  return tokenize(expression).map((token) => {
    const { type, text, index } = token;
    const isSign = text === '−' && !endsWithOperand(expression.charAt(index - 1));
    const isBinaryOperator = isOperator(text) && !isSign;
    const displayText = isBinaryOperator ? ` ${text} ` : formatToken(token, format);
    return { type, text, index, displayText, isBinaryOperator };
  });
}

/** Returns stored expression text as users read it: `1,249.5 × 3 + 8%`. */
export function formatExpression(expression: string, format: NumberFormat): string {
  return getDisplayTokens(expression, format)
    .map((token) => token.displayText)
    .join('');
}

/** Returns the clipboard form of `expression`, which is ungrouped. */
export function formatExpressionForCopy(expression: string, format: NumberFormat): string {
  return formatExpression(expression, { ...format, groupSeparator: '' }).trim();
}
