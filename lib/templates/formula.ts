import { EXPRESSION_ERROR_MESSAGES, type ExpressionError } from '@/lib/expression/expression-error';
import { formatExpressionForCopy } from '@/lib/expression/format-expression';
import { parseExpression, type ExpressionNode } from '@/lib/expression/parse';
import { NUMBER_FORMATS, type NumberFormat } from '@/lib/number-format/number-format';
import type { Result } from '@/lib/result';
import { readFormulaTokens, type FormulaError, type FormulaToken } from './formula-tokens';
import { MAX_FORMULA_LENGTH, MAX_PLACEHOLDER_COUNT } from './template';

// Spaces and group separators make typed text longer than its source.
const MAX_TEXT_LENGTH = 4 * MAX_FORMULA_LENGTH;

export const STORED_NUMBER_FORMAT = NUMBER_FORMATS['comma-period'];

export type Formula = {
  /** The evaluator's notation, without spaces. It is what a template stores. */
  source: string;
  tree: ExpressionNode;
  /** Distinct names in order of first use. */
  placeholders: string[];
};

function createFailure(message: string, start = 0, end = start): Result<never, FormulaError> {
  return { ok: false, error: { message, start, end } };
}

function isPlaceholder({ source }: FormulaToken): boolean {
  return source.startsWith('{');
}

/** `{Price}` and `{price}` are one placeholder, spelled as at its first use. */
function unifyPlaceholderCase(tokens: FormulaToken[]): FormulaToken[] {
  const placeholders = tokens.filter(isPlaceholder);
  return tokens.map((token) => {
    const firstUse = placeholders.find(({ source }) => source.toLowerCase() === token.source.toLowerCase());
    return firstUse ? { ...token, source: firstUse.source } : token;
  });
}

/** `error.index` is an offset in the sources of `tokens` joined by spaces. */
function locateError({ kind, index }: ExpressionError, tokens: FormulaToken[]): Result<never, FormulaError> {
  let offset = 0;
  for (const { source, start, end } of tokens) {
    if (offset === index) {
      const message = EXPRESSION_ERROR_MESSAGES[kind];
      return createFailure(
        kind === 'missing-operand' ? `A number or placeholder is missing before ${source}.` : message,
        start,
        end,
      );
    }
    offset += source.length + 1;
  }
  const { source, start, end } = tokens[tokens.length - 1];
  return createFailure(`A number or placeholder is missing after ${source}.`, start, end);
}

/** Validates typed text. An error about the formula as a whole has an empty range. */
export function compileFormula(text: string, format: NumberFormat): Result<Formula, FormulaError> {
  const tooLong = createFailure(
    `A formula can have up to ${MAX_FORMULA_LENGTH} characters, not counting spaces.`,
  );
  if (text.length > MAX_TEXT_LENGTH) return tooLong;
  const typedTokens = readFormulaTokens(text, format);
  if (!typedTokens.ok) return typedTokens;
  if (typedTokens.value.length === 0) return createFailure('Enter a formula.');

  const tokens = unifyPlaceholderCase(typedTokens.value);
  const sources = tokens.map((token) => token.source);
  const source = sources.join('');
  if (source.length > MAX_FORMULA_LENGTH) return tooLong;

  // The spaces keep `2 3` from being read as 23.
  const tree = parseExpression(sources.join(' '));
  if (!tree.ok) return locateError(tree.error, tokens);

  const uses = tokens.filter(isPlaceholder);
  if (uses.length === 0) return createFailure('Add a placeholder to fill in, like {price}.');
  if (uses.length > MAX_PLACEHOLDER_COUNT) {
    const { start, end } = uses[MAX_PLACEHOLDER_COUNT];
    return createFailure(`A formula can use placeholders up to ${MAX_PLACEHOLDER_COUNT} times.`, start, end);
  }
  const placeholders = [...new Set(uses.map((use) => use.source.slice(1, -1)))];
  return { ok: true, value: { source, tree: tree.value, placeholders } };
}

/** Fails only for a formula that was edited outside the app, in a backup file. */
export function compileStoredFormula(storedFormula: string): Result<Formula, FormulaError> {
  return compileFormula(storedFormula, STORED_NUMBER_FORMAT);
}

/**
 * Returns `storedFormula` as users read and edit it. Numbers are ungrouped, so that 1075 cannot be mistaken for a
 * decimal. The text compiles to the same source under `format`.
 */
export function formatStoredFormula(storedFormula: string, format: NumberFormat): string {
  const formula = compileStoredFormula(storedFormula);
  return formula.ok ? formatExpressionForCopy(formula.value.source, format) : storedFormula;
}
