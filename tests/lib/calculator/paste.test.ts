import fc from 'fast-check';
import { applyKeys } from '@/dev/sample-data/calculator';
import { INITIAL_CALCULATOR_STATE } from '@/lib/calculator/calculator-state';
import { formatDisplayValueForCopy } from '@/lib/calculator/format-display-value';
import { pasteText } from '@/lib/calculator/paste';
import { formatExpressionForCopy } from '@/lib/expression/format-expression';
import { NUMBER_FORMATS } from '@/lib/number-format/number-format';
import { FRENCH_FORMAT, GERMAN_FORMAT, getDisplayText, US_FORMAT } from '../../support/calculator-state';

const paste = (text, format = US_FORMAT) => pasteText(INITIAL_CALCULATOR_STATE, text, format);

test.each([
  ['$1,234.50', '1234.5'],
  ['1.234,50 €', '1234.5'],
  ['(1,234.50)', '-1234.5'],
  ['42\r\n', '42'],
  ['3 x 4', '12'],
  ['3X4', '12'],
  ['12 / 4 =', '3'],
  ['=2*(3+4)', '14'],
  ['(4 - -4)', '8'],
  ['$1,200 + $34.50', '1234.5'],
  ['1 200 € + 34,50 €', '1234.5'],
  ['200 + 10 %', '220'],
  ['1e3 – 1', '999'],
  ['2^10', '1024'],
  ['+2 * +3', '6'],
  ['2(3+4', '14'],
  ['５＋３', '8'],
  ['２００＋１０％＝', '220'],
  ['1.234,50-', '-1234.5'],
  ['$ (1,234.50)', '-1234.5'],
  ['12,- € + 3,- €', '15'],
  ['12,- + 3,-', '15'],
  ['12,- - 3,-', '9'],
  ['Rs. 500/- + Rs. 20/-', '520'],
  ['12.-5', '7'],
  ['500/-2', '-250'],
])('%j evaluates to %s', (text, expected) => {
  expect(paste(text).state.displayValue).toBe(expected);
});

test.each([
  ['', 'The clipboard has no text.'],
  ['12 apples', '“apples” isn’t a number or an operator.'],
  ['5²', '“²” isn’t a number or an operator.'],
  ['1.5k', '“k” isn’t a number or an operator.'],
  ['2+2=4', '“=” isn’t a number or an operator.'],
  ['12 34', 'The separators in “12 34” don’t make a number.'],
  ['$5 $6', 'An operator is missing.'],
  ['1\n234', 'The clipboard has more than one line or cell.'],
  ['1\t234', 'The clipboard has more than one line or cell.'],
  ['2 * / 3', 'A number is missing.'],
  ['-', 'A number is missing.'],
  ['1.234,50 -', 'Put the minus sign before its number, or remove it.'],
  ['3 + 5-', 'Put the minus sign before its number, or remove it.'],
  ['5- + 3', 'Put the minus sign before its number, or remove it.'],
  ['1e5000', 'That number is too large.'],
])('%j is refused with its cause', (text, reason) => {
  const state = applyKeys('7+');
  expect(pasteText(state, text, US_FORMAT)).toEqual({ state, refusal: `Can’t paste. ${reason}` });
});

test.each([1_200, 5_000_000])('an expression of %i characters is refused', (length) => {
  expect(paste('1+'.repeat(length / 2)).refusal).toMatch(/up to 1,000 characters/);
});

test('the number format decides an ambiguous separator', () => {
  const values = [US_FORMAT, GERMAN_FORMAT, FRENCH_FORMAT].map(
    (format) => paste('1,234', format).state.displayValue,
  );
  expect(values).toEqual(['1234', '1.234', '1.234']);
});

test('an expression pasted after an operator keeps its value', () => {
  expect(pasteText(applyKeys('2×'), '3+4', US_FORMAT).state.expression).toBe('2×(3+4)');
});

test.each([
  ['200+', '10%', '220'],
  ['200−', '１０％', '180'],
  ['200+', '-10 %', '180'],
  ['200×', '10%', '20'],
])('%s and then a pasted %s is %s, as when typed', (keys, text, expected) => {
  expect(pasteText(applyKeys(keys), text, US_FORMAT).state.displayValue).toBe(expected);
});

test('a number with more than 15 digits keeps them', () => {
  expect(applyKeys('−1234567890×10000000000=', paste('12345678900000000042').state).displayValue).toBe('42');
});

describe.each(Object.entries(NUMBER_FORMATS))('round trip in the %s format', (_, format) => {
  const states = fc
    .tuple(fc.integer({ min: -1e9, max: 1e9 }), fc.constantFrom('×', '÷'), fc.constantFrom(3, 1000, 7e14))
    .map(([left, operator, right]) => applyKeys(`${left}${operator}${right}=`));

  test.each([
    ['result', (state) => formatDisplayValueForCopy(state, format, null)],
    ['expression', (state) => formatExpressionForCopy(state.expression, format)],
  ])('a copied %s pastes back to the same shown value', (_, getText) => {
    const property = fc.property(states, (state) => {
      expect(getDisplayText(paste(getText(state), format).state)).toBe(getDisplayText(state));
    });
    fc.assert(property, { seed: 11 });
  });
});
