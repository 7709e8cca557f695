import fc from 'fast-check';
import { calculateRetirement, retirementSchema } from '@/lib/tools/retirement';
import {
  amountArbitrary,
  createDecimalArbitrary,
  currencyDigitsArbitrary,
  expectWellFormedAmounts,
  getFieldMessages,
  INVALID_DECIMALS,
  percentArbitrary,
  PROPERTY_OPTIONS,
  sumAmounts,
} from '@/tests/support/finance';

const CASES = [
  // Published finalBalance: https://github.com/numpy/numpy-financial TestFv.test_float (salary and ages chosen here)
  {
    name: 'level annuity of 2000',
    inputs: {
      currentAge: 25,
      retirementAge: 45,
      salary: '40000',
      contributionPercent: '5',
      annualReturnPercent: '7.5',
    },
    expected: { finalBalance: '86609.36', employeeTotal: '40000.00', employerTotal: '0.00' },
  },
  {
    name: 'match, salary growth and inflation',
    inputs: {
      currentAge: 30,
      retirementAge: 65,
      currentBalance: '25000',
      salary: '75000',
      contributionPercent: '10',
      matchPercent: '50',
      matchLimitPercent: '6',
      salaryGrowthPercent: '2',
      annualReturnPercent: '6',
      inflationPercent: '2.5',
    },
    expected: {
      finalBalance: '1578162.69',
      employeeTotal: '374958.61',
      employerTotal: '112487.53',
      inflationAdjustedBalance: '664992.09',
    },
  },
  {
    name: 'age 49 to 50 catch-up boundary',
    inputs: {
      currentAge: 49,
      retirementAge: 51,
      salary: '140000',
      contributionPercent: '50',
      annualReturnPercent: '0',
    },
    expected: { finalBalance: '59500.00', employeeTotal: '59500.00', employerTotal: '0.00' },
  },
  {
    name: 'compensation limit caps the match',
    inputs: {
      currentAge: 40,
      retirementAge: 41,
      salary: '500000',
      contributionPercent: '10',
      matchPercent: '100',
      matchLimitPercent: '6',
      annualReturnPercent: '0',
    },
    expected: { finalBalance: '48000.00', employeeTotal: '25500.00', employerTotal: '22500.00' },
  },
];

const INPUT = {
  currentAge: 40,
  retirementAge: 41,
  salary: '200000',
  contributionPercent: '50',
  annualReturnPercent: '0',
};

const annualChangeArbitrary = fc.oneof(
  createDecimalArbitrary(50, 2),
  fc.constantFrom('0', '1e-20', '1e-999'),
);

const resultArbitrary = fc
  .record({
    currentAge: fc.integer({ min: 14, max: 55 }),
    retirementAge: fc.integer({ min: 55, max: 100 }),
    currentBalance: amountArbitrary,
    salary: amountArbitrary,
    salaryGrowthPercent: annualChangeArbitrary,
    contributionPercent: percentArbitrary,
    matchPercent: createDecimalArbitrary(300, 0),
    matchLimitPercent: percentArbitrary,
    annualReturnPercent: annualChangeArbitrary,
    inflationPercent: annualChangeArbitrary,
    hasUsLimits: fc.boolean(),
    currencyDigits: currencyDigitsArbitrary,
  })
  .map(calculateRetirement);

test.each(CASES)('$name', ({ inputs, expected }) => {
  expect(calculateRetirement(inputs)).toMatchObject(expected);
});

test.each([
  [49, '25500.00'],
  [50, '34000.00'],
  [59, '34000.00'],
  [60, '37250.00'],
  [63, '37250.00'],
  [64, '34000.00'],
])('the deferral limit at age %i is %s', (currentAge, expected) => {
  expect(calculateRetirement({ ...INPUT, currentAge, retirementAge: currentAge + 1 }).employeeTotal).toBe(
    expected,
  );
});

test('the annual additions limit caps the match and excludes the catch-up', () => {
  const input = { ...INPUT, currentAge: 55, retirementAge: 56, matchPercent: '300' };
  expect(calculateRetirement(input)).toMatchObject({ employeeTotal: '34000.00', employerTotal: '49500.00' });
});

test('no limit applies without hasUsLimits', () => {
  expect(calculateRetirement({ ...INPUT, matchPercent: '100', hasUsLimits: false })).toMatchObject({
    finalBalance: '200000.00',
    firstLimitedAge: null,
  });
});

test('firstLimitedAge is the first year in which a growing contribution exceeds the limit', () => {
  const input = { ...INPUT, retirementAge: 49, contributionPercent: '10', salaryGrowthPercent: '10' };
  expect(calculateRetirement(input).firstLimitedAge).toBe(43);
});

test('retiring now leaves the current balance, which pays 4% a year', () => {
  expect(calculateRetirement({ ...INPUT, retirementAge: 40, currentBalance: '600000' })).toMatchObject({
    finalBalance: '600000.00',
    monthlyIncome: '2000.00',
  });
});

test('the shares add up to the final balance', () => {
  fc.assert(
    fc.property(
      resultArbitrary,
      ({ startingBalance, employeeTotal, employerTotal, growthTotal, finalBalance }) => {
        expect(sumAmounts(startingBalance, employeeTotal, employerTotal, growthTotal)).toBe(
          sumAmounts(finalBalance),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('every figure is finite and not negative', () => {
  expectWellFormedAmounts(resultArbitrary);
});

test.each([
  ...INVALID_DECIMALS.flatMap((text) => [{ salary: text }, { currentBalance: text }]),
  { currentAge: 13 },
  { currentAge: 40.5 },
  { retirementAge: 101 },
  { contributionPercent: '101' },
  { annualReturnPercent: '51' },
  { inflationPercent: '-1' },
])('rejects %j', (overrides) => {
  expect(calculateRetirement({ ...INPUT, ...overrides })).toBeNull();
});

test('a retirement age below the current age is reported at the retirement age', () => {
  expect(getFieldMessages(retirementSchema, { ...INPUT, retirementAge: 39 })).toEqual({
    retirementAge: 'Can’t be below your age.',
  });
});
