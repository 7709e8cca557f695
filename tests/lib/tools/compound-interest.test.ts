import fc from 'fast-check';
import { Decimal } from '@/lib/decimal';
import { calculateCompoundInterest, compareNearbyRates } from '@/lib/tools/compound-interest';
import {
  amountArbitrary,
  createDecimalArbitrary,
  currencyDigitsArbitrary,
  expectWellFormedAmounts,
  INVALID_DECIMALS,
  percentArbitrary,
  PROPERTY_OPTIONS,
  sumAmounts,
  toFraction,
} from '@/tests/support/finance';

const CASES = [
  // Published futureValue: http://cs.selu.edu/~rbyrd/math/regular/
  {
    name: 'quarterly, no deposit',
    inputs: { principal: '1500', annualRatePercent: '4.3', compoundsPerYear: 4, years: 6 },
    expected: { futureValue: '1938.84', totalContributed: '1500.00', totalInterest: '438.84' },
  },
  // Published futureValue: https://github.com/numpy/numpy-financial fv docstring
  {
    name: 'monthly deposits',
    inputs: {
      principal: '100',
      annualRatePercent: '5',
      compoundsPerYear: 12,
      years: 10,
      deposit: '100',
      depositsPerYear: 12,
      depositTiming: 'end',
    },
    expected: { futureValue: '15692.93', totalContributed: '12100.00', totalInterest: '3592.93' },
  },
  // Published futureValue: https://github.com/numpy/numpy-financial TestFv.test_when_is_begin_float
  {
    name: 'deposits at period start',
    inputs: {
      principal: '0',
      annualRatePercent: '7.5',
      compoundsPerYear: 1,
      years: 20,
      deposit: '2000',
      depositsPerYear: 1,
      depositTiming: 'start',
    },
    expected: { futureValue: '93105.06', totalContributed: '40000.00', totalInterest: '53105.06' },
  },
  {
    name: 'monthly deposits, annual compounding',
    inputs: {
      principal: '10000',
      annualRatePercent: '7',
      compoundsPerYear: 1,
      years: 20,
      deposit: '500',
      depositsPerYear: 12,
      depositTiming: 'end',
    },
    expected: { futureValue: '292465.03', totalContributed: '130000.00', totalInterest: '162465.03' },
  },
];

const INPUT = { principal: '10000', annualRatePercent: '5', compoundsPerYear: 12, years: 10 };

const resultArbitrary = fc
  .record({
    principal: amountArbitrary,
    annualRatePercent: percentArbitrary,
    compoundsPerYear: fc.constantFrom(1, 2, 4, 12, 365),
    years: fc.integer({ min: 1, max: 100 }),
    deposit: amountArbitrary,
    depositsPerYear: fc.constantFrom(1, 4, 12, 26, 52),
    depositTiming: fc.constantFrom('start', 'end'),
    depositGrowthPercent: percentArbitrary,
    currencyDigits: currencyDigitsArbitrary,
  })
  .map(calculateCompoundInterest);

test.each(CASES)('$name', ({ inputs, expected }) => {
  expect(calculateCompoundInterest(inputs)).toMatchObject(expected);
});

test('the future value equals a period-by-period account in exact rational arithmetic', () => {
  const amountArbitrary = createDecimalArbitrary(1e6, 2);
  const inputArbitrary = fc.record({
    principal: amountArbitrary,
    deposit: amountArbitrary,
    annualRatePercent: createDecimalArbitrary(30, 2),
    years: fc.integer({ min: 1, max: 10 }),
  });
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const growthFactor = toFraction(input.annualRatePercent).div(400).add(1);
      let expected = toFraction(input.principal);
      for (let period = 0; period < input.years * 4; period += 1) {
        expected = expected.mul(growthFactor).add(toFraction(input.deposit));
      }
      const { futureValue } = calculateCompoundInterest({
        ...input,
        compoundsPerYear: 4,
        depositsPerYear: 4,
      });
      expect(sumAmounts(futureValue)).toBe(expected.mul(100).round().n);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['0', '1e-40'])('a rate of %s%% earns no interest', (annualRatePercent) => {
  expect(calculateCompoundInterest({ ...INPUT, annualRatePercent, deposit: '100' })).toMatchObject({
    futureValue: '22000.00',
    totalInterest: '0.00',
  });
});

test('5% compounded monthly yields 5.12% a year', () => {
  expect(calculateCompoundInterest(INPUT).annualYieldPercent).toBe('5.12');
});

test('the deposit rises after each year', () => {
  const input = { ...INPUT, principal: '0', years: 3, deposit: '100', depositGrowthPercent: '10' };
  expect(calculateCompoundInterest(input).totalContributed).toBe('3972.00');
});

test('there is no growth multiple when nothing is contributed', () => {
  expect(calculateCompoundInterest({ ...INPUT, principal: '0' }).growthMultiple).toBeNull();
});

test.each(['deposit', 'principal'])('the %s for a goal is the smallest that reaches it', (name) => {
  const input = { ...INPUT, deposit: '200', depositGrowthPercent: '3', goal: '100000' };
  const amount = calculateCompoundInterest(input).goalOptions[name];
  const reachesGoal = (value) =>
    Number(calculateCompoundInterest({ ...input, [name]: value }).futureValue) >= 100000;
  expect([new Decimal(amount).minus('0.01').toFixed(), amount].map(reachesGoal)).toEqual([false, true]);
});

test('the deposit for a goal is zero when the principal alone reaches it', () => {
  expect(calculateCompoundInterest({ ...INPUT, goal: '15000' }).goalOptions.deposit).toBe('0.00');
});

test.each([
  [{ years: 10, goal: '20000' }, '7.18'],
  [{ years: 3, goal: '13310' }, '10.00'],
  [{ goal: '10000' }, null],
  [{ principal: '0', goal: '10000' }, null],
])('the yield that reaches the goal of %j is %s', (overrides, expected) => {
  expect(calculateCompoundInterest({ ...INPUT, ...overrides }).goalOptions.annualYieldPercent).toBe(expected);
});

test('nearby rates leave out those below zero', () => {
  expect(compareNearbyRates({ ...INPUT, annualRatePercent: '1', compoundsPerYear: 1, years: 1 })).toEqual([
    { annualRatePercent: '3', futureValue: '10300.00' },
  ]);
});

test('contributions and interest add up to the balance in every year', () => {
  fc.assert(
    fc.property(resultArbitrary, ({ yearlyTotals }) =>
      yearlyTotals.every((year) => sumAmounts(year.contributed, year.interest) === sumAmounts(year.balance)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('every figure is finite and not negative', () => {
  expectWellFormedAmounts(resultArbitrary);
});

test.each([
  ...INVALID_DECIMALS.flatMap((text) => [{ principal: text }, { deposit: text }]),
  { annualRatePercent: '101' },
  { years: 0 },
  { years: 101 },
  { compoundsPerYear: 0 },
  { depositsPerYear: 366 },
  { depositTiming: 'middle' },
  { goal: '0' },
])('rejects %j', (overrides) => {
  expect(calculateCompoundInterest({ ...INPUT, ...overrides })).toBeNull();
});
