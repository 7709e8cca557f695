import fc from 'fast-check';
import { FILING_STATUSES } from '@/constants/us-payroll';
import { calculatePaycheck, paycheckSchema } from '@/lib/tools/paycheck';
import {
  createDecimalArbitrary,
  currencyDigitsArbitrary,
  expectWellFormedAmounts,
  getFieldMessages,
  INVALID_DECIMALS,
  percentArbitrary,
  positiveAmountArbitrary,
  PROPERTY_OPTIONS,
  sumAmounts,
} from '@/tests/support/finance';

const CASES = [
  {
    name: 'single, no deductions',
    inputs: { taxYear: 2027, annualSalary: '60000', filingStatus: 'single', periodsPerYear: 26 },
    expected: {
      taxableIncome: '43400.00',
      annual: {
        gross: '60000.00',
        federalTax: '4952.00',
        socialSecurity: '3720.00',
        medicare: '870.00',
        additionalMedicare: '0.00',
        stateTax: '0.00',
        traditional401k: '0.00',
        section125: '0.00',
        net: '50458.00',
      },
      perPeriod: {
        gross: '2307.69',
        federalTax: '190.46',
        socialSecurity: '143.08',
        medicare: '33.46',
        additionalMedicare: '0.00',
        stateTax: '0.00',
        traditional401k: '0.00',
        section125: '0.00',
        net: '1940.69',
      },
    },
  },
  {
    name: '401(k) and section 125 differ for FICA',
    inputs: {
      taxYear: 2027,
      annualSalary: '120000',
      filingStatus: 'marriedJoint',
      periodsPerYear: 24,
      traditional401kPercent: '6',
      annualSection125: '3600',
      stateTaxPercent: '5',
    },
    expected: {
      taxableIncome: '76000.00',
      annual: {
        gross: '120000.00',
        federalTax: '8608.00',
        socialSecurity: '7216.80',
        medicare: '1687.80',
        additionalMedicare: '0.00',
        stateTax: '5460.00',
        traditional401k: '7200.00',
        section125: '3600.00',
        net: '86227.40',
      },
      perPeriod: {
        gross: '5000.00',
        federalTax: '358.67',
        socialSecurity: '300.70',
        medicare: '70.33',
        additionalMedicare: '0.00',
        stateTax: '227.50',
        traditional401k: '300.00',
        section125: '150.00',
        net: '3592.80',
      },
    },
  },
  {
    name: 'hourly, head of household',
    inputs: {
      taxYear: 2027,
      hourlyRate: '28.50',
      hoursPerWeek: '40',
      filingStatus: 'headOfHousehold',
      periodsPerYear: 52,
    },
    expected: {
      taxableIncome: '34355.00',
      annual: {
        gross: '59280.00',
        federalTax: '3757.60',
        socialSecurity: '3675.36',
        medicare: '859.56',
        additionalMedicare: '0.00',
        stateTax: '0.00',
        traditional401k: '0.00',
        section125: '0.00',
        net: '50987.48',
      },
      perPeriod: {
        gross: '1140.00',
        federalTax: '72.26',
        socialSecurity: '70.68',
        medicare: '16.53',
        additionalMedicare: '0.00',
        stateTax: '0.00',
        traditional401k: '0.00',
        section125: '0.00',
        net: '980.53',
      },
    },
  },
  {
    name: 'wage base, deferral limit and Additional Medicare',
    inputs: {
      taxYear: 2027,
      annualSalary: '300000',
      filingStatus: 'single',
      periodsPerYear: 12,
      traditional401kPercent: '15',
      age: 40,
    },
    expected: {
      taxableIncome: '257900.00',
      annual: {
        gross: '300000.00',
        federalTax: '58221.00',
        socialSecurity: '11922.60',
        medicare: '4350.00',
        additionalMedicare: '900.00',
        stateTax: '0.00',
        traditional401k: '25500.00',
        section125: '0.00',
        net: '199106.40',
      },
      perPeriod: {
        gross: '25000.00',
        federalTax: '4851.75',
        socialSecurity: '993.55',
        medicare: '362.50',
        additionalMedicare: '75.00',
        stateTax: '0.00',
        traditional401k: '2125.00',
        section125: '0.00',
        net: '16592.20',
      },
    },
  },
];

const INPUT = { annualSalary: '60000', filingStatus: 'single', periodsPerYear: 12 };
const DEDUCTIONS_MESSAGE = 'Taxes and deductions add up to more than your pay.';

const resultArbitrary = fc
  .record({
    taxMode: fc.constantFrom('us', 'flat'),
    annualSalary: positiveAmountArbitrary,
    periodsPerYear: fc.constantFrom(12, 24, 26, 52),
    filingStatus: fc.constantFrom(...FILING_STATUSES),
    traditional401kPercent: percentArbitrary,
    age: fc.integer({ min: 14, max: 100 }),
    annualSection125: createDecimalArbitrary(20_000, 2),
    stateTaxPercent: createDecimalArbitrary(30, 2),
    incomeTaxPercent: percentArbitrary,
    socialContributionPercent: percentArbitrary,
    pensionPercent: percentArbitrary,
    annualAllowance: createDecimalArbitrary(20_000, 2),
    currencyDigits: currencyDigitsArbitrary,
  })
  .map(calculatePaycheck)
  .filter((result) => result !== null);

test.each(CASES)('$name', ({ inputs, expected }) => {
  expect(calculatePaycheck(inputs)).toMatchObject(expected);
});

test('overtime hours pay one and a half times the hourly rate', () => {
  const input = { hourlyRate: '20', hoursPerWeek: '40', overtimeHoursPerWeek: '5', periodsPerYear: 52 };
  expect(calculatePaycheck(input).perPeriod.gross).toBe('950.00');
});

test.each([
  ['16600', '0'],
  ['29400', '10'],
  ['29400.01', '12'],
  ['1000000', '37'],
])('a single filer who earns %s is in the %s%% bracket', (annualSalary, expected) => {
  expect(calculatePaycheck({ ...INPUT, annualSalary }).marginalRatePercent).toBe(expected);
});

test('pay below the standard deduction owes no federal tax', () => {
  expect(calculatePaycheck({ ...INPUT, annualSalary: '12000' }).annual.federalTax).toBe('0.00');
});

test.each([
  ['marriedJoint', '450.00'],
  ['marriedSeparate', '1575.00'],
])('Additional Medicare Tax on 300000 for %s is %s', (filingStatus, expected) => {
  const { annual } = calculatePaycheck({ ...INPUT, annualSalary: '300000', filingStatus });
  expect(annual.additionalMedicare).toBe(expected);
});

test('the age raises the 401(k) limit', () => {
  expect(calculatePaycheck({ ...INPUT, traditional401kPercent: '70', age: 61 })).toMatchObject({
    annual: { traditional401k: '37250.00' },
    isDeferralLimited: true,
  });
});

test('the US mode keeps cents whatever the currency setting', () => {
  expect(calculatePaycheck({ ...INPUT, currencyDigits: 0 }).perPeriod.net).toBe('4204.83');
});

test('the flat mode taxes pay after pension and allowance, and takes contributions from gross pay', () => {
  const rates = { incomeTaxPercent: '25', socialContributionPercent: '10', pensionPercent: '5' };
  expect(calculatePaycheck({ ...INPUT, ...rates, taxMode: 'flat', annualAllowance: '12000' }).annual).toEqual(
    {
      gross: '60000.00',
      incomeTax: '11250.00',
      socialContributions: '6000.00',
      pension: '3000.00',
      net: '39750.00',
    },
  );
});

test.each(['annual', 'perPeriod'])('the %s deductions and net pay add up to gross pay', (name) => {
  fc.assert(
    fc.property(resultArbitrary, ({ [name]: { gross, ...parts } }) => {
      expect(sumAmounts(...Object.values(parts))).toBe(sumAmounts(gross));
    }),
    PROPERTY_OPTIONS,
  );
});

test('every figure is finite and not negative', () => {
  expectWellFormedAmounts(resultArbitrary);
});

test.each([
  ...INVALID_DECIMALS.flatMap((text) => [{ annualSalary: text }, { hourlyRate: text }]),
  { annualSalary: '0' },
  { annualSalary: undefined },
  { periodsPerYear: 0 },
  { filingStatus: 'unknown' },
  { taxYear: 1999 },
  { stateTaxPercent: '31' },
  { age: 13 },
])('rejects %j', (overrides) => {
  expect(calculatePaycheck({ ...INPUT, ...overrides })).toBeNull();
});

test.each([
  [{ hourlyRate: '20', overtimeHoursPerWeek: '129' }, { overtimeHoursPerWeek: 'A week has only 168 hours.' }],
  [{ annualSection125: '60001' }, { annualSection125: DEDUCTIONS_MESSAGE }],
  [{ annualSalary: '20000', traditional401kPercent: '95' }, { traditional401kPercent: DEDUCTIONS_MESSAGE }],
  [
    { taxMode: 'flat', incomeTaxPercent: '60', socialContributionPercent: '50' },
    { socialContributionPercent: DEDUCTIONS_MESSAGE },
  ],
])('%j is reported as %j', (overrides, expected) => {
  expect(getFieldMessages(paycheckSchema, { ...INPUT, ...overrides })).toEqual(expected);
});
