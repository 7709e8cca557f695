import fc from 'fast-check';
import * as v from 'valibot';
import { evaluateExpression } from '@/lib/expression/evaluate';
import { expressionSchema } from '@/lib/expression/expression-schema';
import {
  createFilledExpression,
  fillFormula,
  isIncompleteNumber,
  parseFillValue,
} from '@/lib/templates/fill';
import { compileStoredFormula } from '@/lib/templates/formula';
import { MAX_FORMULA_LENGTH, MAX_PLACEHOLDER_COUNT } from '@/lib/templates/template';

function fillText(text, values, decimalPlaces = null) {
  return fillFormula(compileStoredFormula(text).value, new Map(Object.entries(values)), decimalPlaces);
}

describe('fillFormula', () => {
  test.each([
    ['{price}*(1+{rate}/100)', { price: '100', rate: '8' }, '100×(1+8÷100)', '108'],
    ['{price}+{rate}%', { price: '200', rate: '-10' }, '200+(−10)%', '180'],
    ['{a}^2', { a: '-3' }, '(−3)^2', '9'],
    ['-{a}^2', { a: '3' }, '−3^2', '-9'],
    ['{a}^3^2', { a: '2' }, '2^3^2', '512'],
    ['{a}{b}2', { a: '2', b: '3' }, '2×3×2', '12'],
    ['{a}*2', { a: '1e+40' }, '[1e+40]×2', '2e+40'],
    ['{constructor}-{toString}', { constructor: '5', toString: '2' }, '5−2', '3'],
  ])('%s with %j is %s', (text, values, expression, result) => {
    expect(fillText(text, values).value).toEqual({ expression, result });
  });

  test.each([
    ['{a}*(1+8.875/100)', '19.99', 2, '21.76'],
    ['{a}', '1.005', 2, '1.01'],
    ['{a}', '-2.5', 0, '-3'],
    ['{a}', '-0.001', 2, '0'],
    ['{a}/3*3', '0.025', 2, '0.03'],
  ])('%s with %s rounded to %d places is %s', (text, value, decimalPlaces, result) => {
    expect(fillText(text, { a: value }, decimalPlaces).value.result).toBe(result);
  });

  test.each([
    ['1/{a}', '0', 'Can’t divide by zero.'],
    ['{a}^0.5', '-4', 'The result isn’t a real number.'],
    ['{a}^{a}^{a}^{a}', '9', 'The result is too large.'],
    ['2^{a}', '1e+999', 'The result is too large.'],
    ['1.00000000000001^{a}', '9e+99', 'The result is too large.'],
    ['1.5^{a}', '999999999999.5', 'The result is too large.'],
  ])('%s with %s fails: %s', (text, value, error) => {
    expect(fillText(text, { a: value })).toEqual({ ok: false, error });
  });

  test('the expression for the history evaluates to the result', () => {
    const formulas = fc.stringMatching(/^(-?(\{a\}|\{b\}|[2-9]|\(\{a\}[-+]\{b\}\))%?[-+*/^]?){1,5}\{b\}$/);
    const numbers = fc.constantFrom('0', '2', '-3', '0.5', '-1.25', '1e+21', '-1e-9');
    const property = fc.property(formulas, numbers, numbers, (text, a, b) => {
      const calculation = fillText(text, { a, b });
      fc.pre(calculation.ok);
      expect(evaluateExpression(calculation.value.expression).value).toBe(calculation.value.result);
    });
    fc.assert(property, { seed: 11, numRuns: 500 });
  });

  test('the longest formula with the longest values fits in a history entry', () => {
    // Every adjacent pair of operands gains a `×`.
    const text = '{a}'.repeat(MAX_PLACEHOLDER_COUNT).padEnd(MAX_FORMULA_LENGTH, '1%');
    const values = new Map([['a', '-0.00000123456789012345']]);
    const expression = createFilledExpression(compileStoredFormula(text).value, values);
    expect(v.is(expressionSchema, expression)).toBe(true);
  });
});

describe('fields', () => {
  test.each(['1.075', '-8.5', '123456789012345', '1e+21'])('%s is accepted', (value) => {
    expect(parseFillValue(value)).toEqual({ ok: true, value });
  });

  test.each(['', '1+1', '2)*(3', '{a}', 'ten', '12e999', '1234567890123456'])('%j is refused', (text) => {
    expect(parseFillValue(text).ok).toBe(false);
  });

  test.each([
    ['', true],
    ['−', true],
    ['1,234,5', true],
    ['12a', false],
    ['1234567890123456.5', false],
    ['1234567890123456', false],
  ])('isIncompleteNumber(%j) is %s', (text, expected) => {
    expect(isIncompleteNumber(text)).toBe(expected);
  });
});
