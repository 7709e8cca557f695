/** @jest-environment ./tests/support/time-zone-environment.js */
import fc from 'fast-check';
import { toLocalNoon, toCalendarDate } from '@/lib/tools/calendar-date';
import { calculateDateDifference, calculateDateOffset } from '@/lib/tools/date';

const MS_PER_DAY = 86_400_000;

// Daylight saving starts at midnight in São Paulo and is 30 minutes on Lord Howe Island.
const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'America/Sao_Paulo',
  'Europe/Berlin',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];

// The oracle counts UTC days one by one.
const toDayNumber = (date) => Date.parse(date) / MS_PER_DAY;
const fromDayNumber = (dayNumber) => new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
const isBusinessDay = (dayNumber) => ![0, 6].includes(new Date(dayNumber * MS_PER_DAY).getUTCDay());

const dayNumberArbitrary = fc.integer({ min: toDayNumber('1900-01-01'), max: toDayNumber('2100-01-01') });
const dayCountArbitrary = fc.integer({ min: 0, max: 3000 });

beforeEach(() => setTimeZone('UTC'));

describe('calculateDateDifference', () => {
  it.each([
    // github.com/microsoft/calculator, src/Calculator.Tests/DateCalculatorTests.cs
    ['2008-02-29', '2008-03-31', { totalDays: 31, years: 0, months: 1, days: 2, businessDaysInclusive: 22 }],
    // github.com/microsoft/calculator/issues/552
    [
      '2019-07-31',
      '2019-12-30',
      { totalDays: 152, years: 0, months: 4, days: 30, businessDaysInclusive: 109 },
    ],
    // support.microsoft.com, the example of Excel's NETWORKDAYS function
    [
      '2012-10-01',
      '2013-03-01',
      { totalDays: 151, years: 0, months: 5, days: 0, businessDaysInclusive: 110 },
    ],
    [
      '2024-02-29',
      '2025-02-28',
      { totalDays: 365, years: 1, months: 0, days: 0, businessDaysInclusive: 262 },
    ],
    ['2027-01-10', '2027-01-10', { totalDays: 0, years: 0, months: 0, days: 0, businessDaysInclusive: 0 }],
    ['1600-01-01', '2999-12-31', { totalDays: 511339, years: 1399, months: 11, days: 30 }],
  ])('counts from %s to %s', (startDate, endDate, expected) => {
    expect(calculateDateDifference({ startDate, endDate })).toMatchObject(expected);
  });

  // github.com/microsoft/calculator/issues/178
  it('counts whole days across the start of daylight saving in Berlin', () => {
    setTimeZone('Europe/Berlin');
    expect(
      [new Date(2019, 2, 1, 12), new Date(2019, 2, 31, 12)].map((date) => date.getTimezoneOffset()),
    ).toEqual([-60, -120]);
    expect(calculateDateDifference({ startDate: '2019-03-01', endDate: '2019-03-31' })).toMatchObject({
      totalDays: 30,
      totalHours: 720,
      years: 0,
      months: 0,
      days: 30,
      businessDaysInclusive: 21,
    });
  });

  it('gives reversed dates the same counts', () => {
    const forward = calculateDateDifference({ startDate: '2019-07-31', endDate: '2019-12-30' });
    expect(calculateDateDifference({ startDate: '2019-12-30', endDate: '2019-07-31' })).toEqual({
      ...forward,
      isReversed: true,
    });
  });

  it('applies includeEndDate to every count', () => {
    expect(
      calculateDateDifference({ startDate: '2027-02-01', endDate: '2027-03-31', includeEndDate: true }),
    ).toMatchObject({
      totalDays: 59,
      totalWeeks: 8,
      daysAfterWeeks: 3,
      months: 2,
      days: 0,
      businessDays: 43,
      weekendDays: 16,
    });
  });

  it.each([
    '',
    '2027-02-30',
    '2027-13-01',
    '10.01.2027',
    '2027-01-10T00:00Z',
    '1599-12-31',
    '3000-01-01',
    undefined,
  ])('rejects the date %p', (endDate) =>
    expect(calculateDateDifference({ startDate: '2027-01-10', endDate })).toBeNull(),
  );
});

describe('calculateDateOffset', () => {
  it.each([
    // The first three: github.com/microsoft/calculator, src/Calculator.Tests/DateCalculatorTests.cs
    [{ startDate: '2008-01-31', months: 1 }, '2008-02-29'],
    [{ startDate: '2008-01-31', months: 1, days: 10 }, '2008-03-10'],
    [{ startDate: '2008-03-31', months: -1 }, '2008-02-29'],
    [{ startDate: '2027-01-09', businessDays: 10 }, '2027-01-22'],
    [{ startDate: '2027-01-09', businessDays: 0 }, '2027-01-09'],
    [{ startDate: '2024-02-29', years: 1, months: 1 }, '2025-03-29'],
    [{ startDate: '2027-03-31', direction: 'subtract', months: 1, weeks: 1 }, '2027-02-21'],
  ])('moves %j to %s', (input, resultDate) => {
    expect(calculateDateOffset(input)).toMatchObject({ resultDate });
  });

  it('adds a day across the end of daylight saving in New York', () => {
    setTimeZone('America/New_York');
    expect([new Date(2027, 10, 7), new Date(2027, 10, 8)].map((date) => date.getTimezoneOffset())).toEqual([
      240, 300,
    ]);
    expect(calculateDateOffset({ startDate: '2027-11-07', days: 1 }).resultDate).toBe('2027-11-08');
  });

  it('reports the distance, the day of the year and the ISO week', () => {
    expect(calculateDateOffset({ startDate: '2027-01-10', days: -9 })).toEqual({
      resultDate: '2027-01-01',
      totalDays: -9,
      dayOfYear: 1,
      isoWeek: 53,
    });
  });

  it.each([
    { days: 1.5 },
    { days: NaN },
    { businessDays: Infinity },
    { months: 10_001 },
    { years: 1000 },
    { years: -500 },
    { startDate: 'today' },
  ])('rejects %p', (changes) =>
    expect(calculateDateOffset({ startDate: '2027-01-10', ...changes })).toBeNull(),
  );
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('reads a stored date back unchanged', () => {
    const dates = fc.oneof(fc.constant('2018-11-04'), dayNumberArbitrary.map(fromDayNumber));
    fc.assert(
      fc.property(dates, (date) => toCalendarDate(toLocalNoon(date)) === date),
      { seed: 6 },
    );
  });

  it('counts the same days and business days as the oracle', () => {
    fc.assert(
      fc.property(dayNumberArbitrary, dayCountArbitrary, (start, totalDays) => {
        const businessDays = Array.from({ length: totalDays }, (_, index) => start + index).filter(
          isBusinessDay,
        ).length;
        const input = { startDate: fromDayNumber(start), endDate: fromDayNumber(start + totalDays) };
        expect(calculateDateDifference(input)).toMatchObject({ totalDays, businessDays });
      }),
      { seed: 6 },
    );
  });

  it('reaches the end date when the difference is added to the start date', () => {
    fc.assert(
      fc.property(dayNumberArbitrary, dayCountArbitrary, (start, totalDays) => {
        const [startDate, endDate] = [fromDayNumber(start), fromDayNumber(start + totalDays)];
        const { years, months, days } = calculateDateDifference({ startDate, endDate });
        expect(days).toBeGreaterThanOrEqual(0);
        expect(days).toBeLessThan(31);
        expect(calculateDateOffset({ startDate, years, months, days }).resultDate).toBe(endDate);
      }),
      { seed: 6 },
    );
  });

  it('moves by business days as the oracle does', () => {
    fc.assert(
      fc.property(dayNumberArbitrary, fc.integer({ min: -300, max: 300 }), (start, businessDays) => {
        let expected = start;
        for (let remaining = Math.abs(businessDays); remaining > 0;) {
          expected += Math.sign(businessDays);
          if (isBusinessDay(expected)) remaining -= 1;
        }
        expect(calculateDateOffset({ startDate: fromDayNumber(start), businessDays }).resultDate).toBe(
          fromDayNumber(expected),
        );
      }),
      { seed: 6 },
    );
  });
});
