import { formatNumber } from '@/lib/number-format/format-number';
import { NUMBER_FORMATS } from '@/lib/number-format/number-format';
import { calculateAutoLoan } from '@/lib/tools/auto-loan';
import { formatMonthCount, formatMonth } from '@/lib/tools/finance/periods';
import { getScheduleLayout } from '@/lib/tools/finance/schedule-layout';
import { createLoanTables, createScheduleCsv } from '@/lib/tools/finance/schedule-table';

const TODAY = new Date(2027, 0, 31);
const US_FORMAT = NUMBER_FORMATS['comma-period'];

function createTables(price: string, termMonths: number) {
  return createLoanTables(calculateAutoLoan({ price, annualRatePercent: '12', termMonths }));
}

test('the month after January 31 is February', () => {
  expect(formatMonth(TODAY, 1)).toBe('Feb 2027');
});

test.each([
  [0, '0 months'],
  [1, '1 month'],
  [12, '1 year'],
  [36, '3 years'],
  [45, '3 yr 9 mo'],
])('%i months read as %s', (monthCount, expected) => {
  expect(formatMonthCount(monthCount)).toBe(expected);
});

test('a partial last year ends at the last payment', () => {
  const [, yearly] = createTables('1000', 30);
  expect(yearly.rows.map((row) => row.monthOffset)).toEqual([12, 24, 30]);
});

test('the CSV has one line of plain numbers per payment', () => {
  const [monthly] = createTables('2000', 2);
  expect(createScheduleCsv(monthly, TODAY, US_FORMAT).slice(1).split('\r\n')).toEqual([
    'No.,Date,Payment,Principal,Interest,Balance',
    '1,2027-02,1015.02,995.02,20,1004.98',
    '2,2027-03,1015.03,1004.98,10.05,0',
  ]);
});

test.each([
  { price: '360000', width: 666, fontScale: 1, expected: [0, 1, 2, 3] },
  { price: '36000000', width: 266, fontScale: 1, expected: undefined },
  { price: '36000', width: 266, fontScale: 1, expected: [1, 2, 3] },
  { price: '36000', width: 336, fontScale: 2, expected: undefined },
])(
  'a loan of $price in $width points at $fontScale× has the columns $expected',
  ({ price, width, fontScale, expected }) => {
    const [monthly] = createTables(price, 24);
    const layout = getScheduleLayout(
      monthly,
      (amount) => formatNumber(amount, US_FORMAT, 2),
      width,
      fontScale,
    );
    expect(layout?.columns.map(({ index }) => index)).toEqual(expected);
  },
);
