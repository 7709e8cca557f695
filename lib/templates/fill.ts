import { VISIBLE_DIGIT_COUNT } from '@/constants/limits';
import type { Calculation } from '@/lib/calculator/calculator-state';
import { Decimal } from '@/lib/decimal';
import { completeExpression } from '@/lib/expression/complete-expression';
import { evaluateTree, type Bindings } from '@/lib/expression/evaluate';
import { EXPRESSION_ERROR_MESSAGES } from '@/lib/expression/expression-error';
import { tokenize, toValueText, type Token } from '@/lib/expression/tokenize';
import { isDecimalString } from '@/lib/number-format/number-editing';
import { parseNumber } from '@/lib/number-format/parse-number';
import type { Result } from '@/lib/result';
import { STORED_NUMBER_FORMAT, type Formula } from './formula';

// The last carried digits are residue: without them, 0.025 ÷ 3 × 3 is a tie and rounds up.
const EXACT_DIGIT_COUNT = 30;

/**
 * `inputValue` is the value of a NumberInput: a decimal string, or typed text that is not a number. The digit
 * limit, with the limits of a formula, keeps a filled expression within `MAX_EXPRESSION_LENGTH`.
 */
export function parseFillValue(inputValue: string): Result<string> {
  const value = parseNumber(inputValue, STORED_NUMBER_FORMAT);
  if (value.ok && new Decimal(value.value).precision() > VISIBLE_DIGIT_COUNT) {
    return { ok: false, error: `A number can have up to ${VISIBLE_DIGIT_COUNT} digits.` };
  }
  return value;
}

/** Whether more typing may make `inputValue` a number: it is empty, a lone sign or like `1,234,5`. */
export function isIncompleteNumber(inputValue: string): boolean {
  return /^[-−]?(?:[\d\s.,'’]*[\s.,'’]\d{0,2})?$/.test(inputValue) && !isDecimalString(inputValue);
}

/** A negative value gets parentheses, because `−5^2` is −25. */
function getFilledText({ type, text }: Token, values: Bindings): string {
  const value = type === 'placeholder' ? values.get(text.slice(1, -1)) : undefined;
  if (value === undefined) return text;
  return new Decimal(value).lt(0) ? `(${toValueText(value)})` : toValueText(value);
}

/** Returns expression text that evaluates as `formula` does with `values`. Unbound placeholders remain. */
export function createFilledExpression(formula: Formula, values: Bindings): string {
  const texts = tokenize(formula.source).map((token) => getFilledText(token, values));
  return completeExpression(texts.join(''));
}

/** `values` holds a result of `parseFillValue` for each placeholder. The error is a sentence for users. */
export function fillFormula(
  formula: Formula,
  values: Bindings,
  decimalPlaces: number | null,
): Result<Calculation> {
  const value = evaluateTree(formula.tree, values);
  if (!value.ok) return { ok: false, error: EXPRESSION_ERROR_MESSAGES[value.error.kind] };
  const result =
    decimalPlaces === null
      ? value.value
      : new Decimal(value.value)
          .toSignificantDigits(EXACT_DIGIT_COUNT)
          .toDecimalPlaces(decimalPlaces)
          .toString();
  return { ok: true, value: { expression: createFilledExpression(formula, values), result } };
}
