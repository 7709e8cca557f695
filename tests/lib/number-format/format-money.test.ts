import {
  formatAbbreviatedMoney,
  formatCompactMoney,
  formatMoney,
  getCurrency,
} from '@/lib/number-format/format-money';
import { NUMBER_FORMATS } from '@/lib/number-format/number-format';

const DOLLARS = { currency: getCurrency('en-US', 'USD'), numberFormat: NUMBER_FORMATS['comma-period'] };

test.each([
  ['en-US', 'USD', 'comma-period', '$1,234.50'],
  ['de-DE', 'EUR', 'period-comma', '1.234,50 €'],
  ['nl-NL', 'EUR', 'period-comma', '€ 1.234,50'],
  ['en-US', 'JPY', 'comma-period', '¥1,235'],
  ['en-US', 'KWD', 'comma-period', 'KWD 1,234.500'],
  ['ar-EG', 'EGP', 'comma-period', '1,234.50 ج.م.'],
  ['my-MM', 'USD', 'comma-period', 'USD 1,234.50'],
])('formats an amount for %s in %s', (languageTag, currencyCode, formatId, expected) => {
  const format = { currency: getCurrency(languageTag, currencyCode), numberFormat: NUMBER_FORMATS[formatId] };
  expect(formatMoney('1234.5', format)).toBe(expected.replace(' ', '\u00A0'));
});

test.each([
  ['-12.5', '−$12.50'],
  ['-0.001', '$0.00'],
])('formats the sign of %s', (amount, expected) => {
  expect(formatMoney(amount, DOLLARS)).toBe(expected);
});

test.each([
  ['57.5', '$57.50'],
  ['360000', '$360,000'],
  ['999999.5', '$1M'],
  ['1254000', '$1.25M'],
  ['2e18', '$2e18'],
])('formats %s for a tile', (amount, expected) => {
  expect(formatCompactMoney(amount, DOLLARS)).toBe(expected);
});

test.each([
  ['0', '$0'],
  ['950', '$950'],
  ['459160', '$459K'],
  ['-999900', '−$1M'],
])('abbreviates %s', (amount, expected) => {
  expect(formatAbbreviatedMoney(amount, DOLLARS)).toBe(expected);
});

test.each([
  ['45000', '₹45K'],
  ['5000000', '₹50L'],
  ['9999000', '₹1Cr'],
  ['1250000000', '₹125Cr'],
  ['2e12', '₹2L\u00A0Cr'],
])('abbreviates %s in the Indian number format', (amount, expected) => {
  const rupees = { currency: getCurrency('en-IN', 'INR'), numberFormat: NUMBER_FORMATS.indian };
  expect(formatAbbreviatedMoney(amount, rupees)).toBe(expected);
});
