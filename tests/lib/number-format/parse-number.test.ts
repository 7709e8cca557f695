import { parseNumber } from '@/lib/number-format/parse-number';
import { FRENCH_FORMAT, GERMAN_FORMAT, US_FORMAT } from '../../support/calculator-state';

describe.each([
  ['US', US_FORMAT],
  ['German', GERMAN_FORMAT],
  ['French', FRENCH_FORMAT],
])('in the %s format', (_, format) => {
  test.each([
    ['1,234.50', '1234.5'],
    ['1.234,50 €', '1234.5'],
    ['$ 1 200', '1200'],
    ['1\u202F234,5', '1234.5'],
    ['1\u00A0234\u2009567', '1234567'],
    ['CHF 1’234.50', '1234.5'],
    ["1'234.50", '1234.5'],
    ['₹12,34,567.8', '1234567.8'],
    ['1,234,567', '1234567'],
    ['6,5', '6.5'],
    ['34.2443', '34.2443'],
    ['0,125', '0.125'],
    ['0.125', '0.125'],
    ['.5', '0.5'],
    ['12.', '12'],
    ['−5', '-5'],
    ['-$5', '-5'],
    ['$-5', '-5'],
    ['($5.25)', '-5.25'],
    ['$ (1,234.50)', '-1234.5'],
    ['$(1,234.50)', '-1234.5'],
    ['(1.234,50) €', '-1234.5'],
    ['1.234,50-', '-1234.5'],
    ['1.234,50- €', '-1234.5'],
    ['1.234,50 €-', '-1234.5'],
    ['12,-', '12'],
    ['12.-', '12'],
    ['12,- €', '12'],
    ['1.234,--', '1234'],
    ['Fr. 12.—', '12'],
    ['Rs. 500/-', '500'],
    ['-0', '0'],
    ['1.2e-3', '0.0012'],
    ['\u202A１２３\u202C', '123'],
    ['١٢٫٥', '12.5'],
    [' 42\n', '42'],
  ])('%j is %s', (text, value) => {
    expect(parseNumber(text, format)).toEqual({ ok: true, value });
  });
});

test.each([
  ['1,234', US_FORMAT, '1234'],
  ['1,234', GERMAN_FORMAT, '1.234'],
  ['1.234', US_FORMAT, '1.234'],
  ['1.234', GERMAN_FORMAT, '1234'],
])('the ambiguous %s follows the format (case %#)', (text, format, expected) => {
  expect(parseNumber(text, format).value).toBe(expected);
});

test.each([
  ['1.799', GERMAN_FORMAT, '1.799'],
  ['6,125', US_FORMAT, '6.125'],
  ['1,234,567', US_FORMAT, '1234567'],
])(
  'as a rate, %s has a decimal separator only when it has one separator (case %#)',
  (text, format, expected) => {
    expect(parseNumber(text, format, { isSingleSeparatorDecimal: true }).value).toBe(expected);
  },
);

test.each([
  ['', 'Enter a number.'],
  ['.', 'Enter a number.'],
  ['12abc', '“abc” isn’t part of a number.'],
  ['50¢', '“¢” isn’t part of a number.'],
  ['1,2,3', 'The separators in “1,2,3” don’t make a number.'],
  ['1.234.56', 'The separators in “1.234.56” don’t make a number.'],
  ['--5', 'A number can have only one sign.'],
  ['-5-', 'A number can have only one sign.'],
  ['5 -', 'Put the minus sign before its number, or remove it.'],
  ['1\n2', 'That is more than one number.'],
  ['1e1000', 'That number is too large.'],
  ['1e-99999999999999999999', 'That number is too small.'],
  ['9'.repeat(101), 'That is too long to be a number.'],
])('%j is refused with its cause', (text, error) => {
  expect(parseNumber(text, US_FORMAT)).toEqual({ ok: false, error });
});
