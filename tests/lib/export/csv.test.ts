import Papa from 'papaparse';
import { createHistory } from '@/dev/sample-data/sessions';
import { createCsv, createFileName } from '@/lib/export/csv';
import { createHistoryCsv } from '@/lib/export/history-csv';
import { NUMBER_FORMATS } from '@/lib/number-format/number-format';

const US = NUMBER_FORMATS['comma-period'];
const GERMAN = NUMBER_FORMATS['period-comma'];

const parseRows = (text) => Papa.parse(text, { delimiter: ',' }).data;
const roundTripCell = (cell) => parseRows(createCsv([[cell]], US))[0][0];

describe('createCsv', () => {
  test('starts with a byte order mark and separates rows with CRLF', () => {
    expect(
      createCsv(
        [
          ['Café', '×'],
          ['÷', '−'],
        ],
        US,
      ),
    ).toBe('\uFEFFCafé,×\r\n÷,−');
  });

  test('uses semicolons and decimal commas where the number format has a decimal comma', () => {
    expect(createCsv([['a', { number: '-1234.5' }]], GERMAN)).toBe('\uFEFFa;-1234,5');
  });

  test.each([
    ['-1234.5', '-1234.5'],
    ['0.6666666666666666666666666666666667', '0.666666666666667'],
    ['1.5e+40', '1.5e40'],
  ])('writes the number %s as %s', (number, expected) => {
    expect(roundTripCell({ number })).toBe(expected);
  });

  test.each(['=SUM(A1)', '+cmd', '-rent', '@home', ' =A1', '\tA1', '＝A1'])(
    'keeps %j from being evaluated',
    (text) => {
      expect([roundTripCell(text), roundTripCell({ userText: text })]).toEqual([`'${text}`, `'${text}`]);
    },
  );

  test.each(['1-2', '1/2', '007', '1e5', '50%', '(5)', '$5', '9:30 pm', 'March 3', '1. Mai', 'TRUE', '#N/A'])(
    'keeps the user text %j from being converted',
    (userText) => {
      expect(roundTripCell({ userText })).toBe(`'${userText}`);
    },
  );

  test.each(['Rent', 'May', 'Markup 20%', '42 boxes', 'a, "b";\nc', '家賃 3月 🏠'])(
    'writes the user text %j unchanged',
    (userText) => {
      expect(roundTripCell({ userText })).toBe(userText);
    },
  );
});

test.each([
  ['Kitchen remodel history', 'Kitchen-remodel-history.csv'],
  ['../Q1: 50% #2?', 'Q1-50-2.csv'],
  ['Küche 🏠 history', 'Küche-history.csv'],
])('the file name for %j is %s', (title, expected) => {
  expect(createFileName(title, 'csv')).toBe(expected);
});

describe('createHistoryCsv', () => {
  const createdAt = new Date(2027, 0, 9, 21, 41, 5).getTime();
  const exportRows = (sample) => parseRows(createHistoryCsv(createHistory([{ createdAt, ...sample }]), US));

  test('writes a header and every field of an entry', () => {
    expect(
      exportRows({ expression: '1249.5×−2', comment: '1/2', templateName: 'Tax', pinned: true }),
    ).toEqual([
      ['Date', 'Expression', 'Result', 'Comment', 'Template', 'Pinned'],
      ['2027-01-09 21:41:05', '1249.5 × −2 =', '-2499', "'1/2", 'Tax', 'Yes'],
    ]);
  });

  test.each([
    ['1−2', '1 − 2 ='],
    ['1÷2', '1 ÷ 2 ='],
    ['50%', '50% ='],
  ])('the expression %s cannot be read as a date or a number', (expression, expected) => {
    expect(exportRows({ expression })[1][1]).toBe(expected);
  });
});
