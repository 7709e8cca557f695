import { abbreviateNumber } from '@/lib/number-format/abbreviate-number';
import { formatNumber } from '@/lib/number-format/format-number';
import { createLocaleNumberFormat, NUMBER_FORMATS } from '@/lib/number-format/number-format';
import { US_FORMAT } from '../../support/calculator-state';

test.each([
  ['comma-period', '−1,234,567.5'],
  ['period-comma', '−1.234.567,5'],
  ['space-comma', '−1\u00A0234\u00A0567,5'],
  ['apostrophe-period', '−1’234’567.5'],
  ['indian', '−12,34,567.5'],
])('the %s format gives %s', (formatId, expected) => {
  expect(formatNumber('-1234567.5', NUMBER_FORMATS[formatId])).toBe(expected);
});

test.each([
  ['pads with zeros', '5', '5.00'],
  ['rounds a tie up', '1.005', '1.01'],
  ['rounds only once', '1.0049999999999999999', '1.00'],
  ['shows no negative zero', '-0.001', '0.00'],
  ['keeps scientific notation for large values', '1.5e20', '1.5e20'],
])('two decimal places: %s', (_, value, expected) => {
  expect(formatNumber(value, US_FORMAT, 2)).toBe(expected);
});

test('a narrow no-break space becomes one that the font has', () => {
  const locale = { decimalSeparator: ',', groupSeparator: '\u202F', regionCode: 'FR' };
  expect(createLocaleNumberFormat(locale)).toEqual(NUMBER_FORMATS['space-comma']);
});

test.each([
  ['2180.4', '2,180.4'],
  ['0.333333333333', '≈0.33333'],
  ['123456789', '≈123.46M'],
  ['25000000000', '25B'],
  ['1.23456e+40', '≈1.23e40'],
])('%s is abbreviated to %s in a narrow space', (value, expected) => {
  expect(abbreviateNumber(value, US_FORMAT, 5)).toBe(expected);
});
