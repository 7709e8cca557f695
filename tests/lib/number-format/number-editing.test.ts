import fc from 'fast-check';
import { formatInputValue, parseInputText, removeStaleGrouping } from '@/lib/number-format/number-editing';
import { NUMBER_FORMATS } from '@/lib/number-format/number-format';
import { amountArbitrary } from '../../support/money-arbitraries';

const US_FORMAT = NUMBER_FORMATS['comma-period'];

test.each([
  ['deleting the last digit', '450,000', '450,00', '45000'],
  ['deleting the first digit', '1,250', ',250', '250'],
  ['appending a digit', '450,000', '450,0001', '4500001'],
  ['replacing two digits with one', '450,120', '450,50', '45050'],
  ['typing the decimal separator', '1,250', '1,250.', '1250.'],
  ['starting another group', '1,250', '1,250,', '1,250,'],
  ['pasting over the number', '450,000', '1.234,50', '1.234,50'],
])('removes stale grouping after %s', (_name, formattedText, editedText, expected) => {
  expect(removeStaleGrouping(formattedText, editedText, US_FORMAT)).toBe(expected);
});

test.each([
  ['6.5', '6.50'],
  ['6', '6'],
  ['1.799', '1.799'],
  ['12..5', '12..5'],
])('shows the amount %s as %s', (value, expected) => {
  expect(formatInputValue(value, US_FORMAT, { minFractionLength: 2 })).toBe(expected);
});

test('a formatted value reads back unchanged in every format', () => {
  const formatArbitrary = fc.constantFrom(...Object.values(NUMBER_FORMATS));
  const property = fc.property(
    amountArbitrary,
    formatArbitrary,
    fc.boolean(),
    (value, format, isSingleSeparatorDecimal) => {
      const options = { isSingleSeparatorDecimal, minFractionLength: 2 };
      expect(parseInputText(formatInputValue(value, format, options), format, options)).toBe(value);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 1000 });
});

test.each([
  ['6.5%', true, '6.5'],
  ['6,5 %\n', true, '6.5'],
  ['%6,5', true, '6.5'],
  ['６．５％', true, '6.5'],
  ['6%5', true, '6%5'],
  ['6.5%', false, '6.5%'],
])('%j with isPercent %s has the value %s', (text, isPercent, expected) => {
  expect(parseInputText(text, US_FORMAT, { isPercent })).toBe(expected);
});
