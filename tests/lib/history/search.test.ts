import fc from 'fast-check';
import { createHistory } from '@/dev/sample-data/sessions';
import { formatExpression } from '@/lib/expression/format-expression';
import { searchHistory } from '@/lib/history/search-history';
import { findNumericMatches, findTextMatches, parseSearchQuery } from '@/lib/history/search-query';
import { formatNumber } from '@/lib/number-format/format-number';
import { NUMBER_FORMATS } from '@/lib/number-format/number-format';

const US = NUMBER_FORMATS['comma-period'];
const GERMAN = NUMBER_FORMATS['period-comma'];
const FORMATS = Object.entries(NUMBER_FORMATS);

function search(history, text, { format = US, operator = null, decimalPlaces = null } = {}) {
  return searchHistory(history, { query: parseSearchQuery(text, format), operator, decimalPlaces });
}

const isFound = (sample, text, options?) => search(createHistory([sample]), text, options).length === 1;
const sliceRanges = (text, ranges) => ranges.map(({ start, end }) => text.slice(start, end));
const getTextHighlights = (text, query) =>
  sliceRanges(text, findTextMatches(text, parseSearchQuery(query, US)));

describe('expressions and results', () => {
  test.each([
    ['1234.5×2', '1234.5'],
    ['1234.5×2', '1,234.5'],
    ['1234.5×2', '1,23'],
    ['1234.5×2', '2,469'],
    ['1234.5×2', '5 × 2'],
    ['1234.5×2', '*'],
    ['1234.5×2', '5x2'],
    ['8÷2', '8/2'],
    ['3−5', '-2'],
    ['(1+2)×3', '('],
    ['1.5+1', '.'],
    ['1.5+1', '١.٥'],
    ['[1.5e+40]×2', '3e40'],
  ])('%s is found by %s', (expression, text) => {
    expect(isFound({ expression }, text)).toBe(true);
  });

  test.each([
    ['12+3', '.'],
    ['12+3', '\\'],
    ['12+3', '.*'],
    ['12+3', ','],
    ['12+3', '315'],
    ['1.234+1', '1,234'],
    ['[0.33333333333333333337]×1', '7'],
  ])('%s is not found by %s', (expression, text) => {
    expect(isFound({ expression }, text)).toBe(false);
  });

  test.each(['1234,5', '1.234,5', '1234.5', '1.234'])('1.234,5 is found by %s in German', (text) => {
    expect(isFound({ expression: '1234.5×2' }, text, { format: GERMAN })).toBe(true);
  });

  test('a result is searched with the decimal places that are shown', () => {
    const history = createHistory([{ expression: '2÷3' }]);
    expect(search(history, '0.67')).toEqual([]);
    expect(search(history, '0.67', { decimalPlaces: 2 })).toEqual(history);
  });

  test.each(FORMATS)('a highlight covers the group separators of %s', (_id, format) => {
    const text = formatExpression('1234567.5×2', format);
    const ranges = findNumericMatches(text, parseSearchQuery('1234567.5', format), format);
    expect(sliceRanges(text, ranges)).toEqual([formatNumber('1234567.5', format)]);
  });

  test.each(FORMATS)('an entry is listed exactly when its card has a highlight in %s', (_id, format) => {
    const expressions = fc.stringMatching(/^−?[12]{1,7}(\.[12]{1,3})?[+−×÷][12]{1,5}%?$/);
    const queries = fc.stringMatching(/^[12][12., *+-]{0,3}$/);
    const property = fc.property(expressions, queries, (expression, text) => {
      const [entry] = createHistory([{ expression }]);
      const hasHighlight = [formatExpression(expression, format), formatNumber(entry.result, format)].some(
        (shownText) => findNumericMatches(shownText, parseSearchQuery(text, format), format).length > 0,
      );
      expect(isFound(entry, text, { format })).toBe(hasHighlight);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe('comments', () => {
  test.each([
    ['rent', 'RENT', ['rent']],
    ['Tiles, more tiles', ' tile ', ['Tile', 'tile']],
    ['İİİ rent', 'rent', ['rent']],
    ['İSTANBUL', 'istanbul', ['İSTANBUL']],
    ['Straße 5', 'STRASSE', ['Straße']],
    ['ΟΔΟΣ', 'οδοσ', ['ΟΔΟΣ']],
    ['Café bill', 'cafe', ['Café']],
    ['Cafe\u0301 bill', 'café', ['Cafe\u0301']],
    ['🏠🏠 rent', 'rent', ['rent']],
    ["Kid's room", 'kid’s', ["Kid's"]],
    ['first\nsecond', 'first second', ['first\nsecond']],
    ['C:\\bills (a.b)', '\\bills (a.', ['\\bills (a.']],
    ['aaa', 'aa', ['aaa']],
  ])('%j is found and highlighted by %j', (comment, text, highlights) => {
    expect(isFound({ expression: '1+1', comment }, text)).toBe(true);
    expect(getTextHighlights(comment, text)).toEqual(highlights);
  });

  test('any part of any comment finds it and is highlighted', () => {
    const texts = fc.string({ unit: 'grapheme', maxLength: 8 });
    const property = fc.property(texts, texts, texts, (before, part, after) => {
      fc.pre(parseSearchQuery(part, US).textTerms.length > 0);
      const comment = before + part + after;
      expect(isFound({ expression: '1+1', comment }, part)).toBe(true);
      expect(getTextHighlights(comment, part)).not.toEqual([]);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  });

  test('a template name is searched', () => {
    expect(isFound({ expression: '1+1', templateName: 'Sales tax' }, 'TAX')).toBe(true);
  });
});

describe('filters', () => {
  const history = createHistory([
    { expression: '2×3', comment: 'rent' },
    { expression: '2+3', comment: 'rent' },
    { expression: '4×−5' },
  ]);

  test('a blank query keeps every entry', () => {
    expect(search(history, '  ')).toEqual(history);
  });

  test('an operator combines with the query', () => {
    expect(search(history, 'rent', { operator: '×' })).toEqual([history[0]]);
  });

  test('the sign of a negative number is not a subtraction', () => {
    expect(search(history, '', { operator: '−' })).toEqual([]);
  });
});
