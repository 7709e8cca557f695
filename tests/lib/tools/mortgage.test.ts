import fc from 'fast-check';
import { calculateMortgage, convertDownPayment, mortgageSchema } from '@/lib/tools/mortgage';
import {
  amountArbitrary,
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
  // Published monthlyPrincipalAndInterest: https://github.com/cfpb/amortize (README.md, test/test.js)
  {
    name: '30-year loan',
    inputs: { homePrice: '225000', downPayment: '45000', annualRatePercent: '4.25', termMonths: 360 },
    expected: {
      monthlyPrincipalAndInterest: '885.49',
      paymentCount: 360,
      finalPayment: '886.85',
      totalInterest: '138777.76',
      totalPaid: '318777.76',
    },
  },
  // Published monthsSaved: https://github.com/cfpb/amortize (README.md, test/test.js); its unrounded schedule saves 47047.19 interest
  {
    name: 'extra payment',
    inputs: {
      homePrice: '225000',
      downPayment: '45000',
      annualRatePercent: '4.25',
      termMonths: 360,
      extraMonthlyPayment: '200',
    },
    expected: {
      monthlyPrincipalAndInterest: '885.49',
      paymentCount: 251,
      finalPayment: '357.60',
      totalInterest: '91730.10',
      totalPaid: '271730.10',
      monthsSaved: 109,
      interestSaved: '47047.66',
    },
  },
  {
    name: 'zero rate',
    inputs: { homePrice: '120000', downPayment: '0', annualRatePercent: '0', termMonths: 360 },
    expected: {
      monthlyPrincipalAndInterest: '333.33',
      paymentCount: 360,
      finalPayment: '334.53',
      totalInterest: '0.00',
      totalPaid: '120000.00',
    },
  },
  {
    name: 'PMI terminates at 78% LTV',
    inputs: {
      homePrice: '400000',
      downPayment: '40000',
      annualRatePercent: '6.5',
      termMonths: 360,
      pmiAnnualPercent: '0.5',
      annualPropertyTax: '4800',
      annualInsurance: '1500',
    },
    expected: {
      monthlyPrincipalAndInterest: '2275.44',
      paymentCount: 360,
      finalPayment: '2281.04',
      totalInterest: '459164.00',
      totalPaid: '819164.00',
      monthlyPmi: '150.00',
      totalPmi: '16350.00',
      firstMonthTotal: '2950.44',
      pmiPaymentCount: 109,
      pmiCancellationRequestPaymentNumber: 95,
    },
  },
  {
    name: 'extra payment advances the 80% request date only',
    inputs: {
      homePrice: '400000',
      downPayment: '40000',
      annualRatePercent: '6.5',
      termMonths: 360,
      pmiAnnualPercent: '0.5',
      annualPropertyTax: '4800',
      annualInsurance: '1500',
      extraMonthlyPayment: '300',
    },
    expected: {
      monthlyPrincipalAndInterest: '2275.44',
      paymentCount: 262,
      finalPayment: '2567.49',
      totalInterest: '314757.33',
      totalPaid: '674757.33',
      monthsSaved: 98,
      interestSaved: '144406.67',
      monthlyPmi: '150.00',
      totalPmi: '16350.00',
      firstMonthTotal: '3250.44',
      pmiPaymentCount: 109,
      pmiCancellationRequestPaymentNumber: 56,
    },
  },
];

const INPUT = { homePrice: '400000', downPayment: '40000', annualRatePercent: '6.5', termMonths: 360 };

const resultArbitrary = fc
  .record({
    homePrice: positiveAmountArbitrary,
    downPaymentPercent: percentArbitrary,
    annualRatePercent: percentArbitrary,
    termMonths: fc.integer({ min: 1, max: 600 }),
    annualPropertyTax: amountArbitrary,
    annualInsurance: amountArbitrary,
    monthlyHoa: amountArbitrary,
    pmiAnnualPercent: createDecimalArbitrary(10, 2),
    extraMonthlyPayment: amountArbitrary,
    currencyDigits: currencyDigitsArbitrary,
  })
  .map(calculateMortgage);

test.each(CASES)('$name', ({ inputs, expected }) => {
  expect(calculateMortgage(inputs)).toMatchObject(expected);
});

test('a down payment in percent is a share of the price', () => {
  expect(calculateMortgage({ ...INPUT, downPaymentPercent: '3.5' })).toMatchObject({
    downPayment: '14000.00',
    loanAmount: '386000.00',
  });
});

test('a down payment of the whole price leaves only the running costs', () => {
  expect(calculateMortgage({ ...INPUT, downPayment: '400000', monthlyHoa: '250' })).toMatchObject({
    paymentCount: 0,
    firstMonthTotal: '250.00',
  });
});

test('a currency without minor units rounds the payment to whole units', () => {
  expect(calculateMortgage({ ...INPUT, currencyDigits: 0 }).monthlyPrincipalAndInterest).toBe('2275');
});

describe('PMI', () => {
  const input = { ...INPUT, pmiAnnualPercent: '0.5' };

  test.each([
    ['80000', '0.00'],
    ['79999.99', '133.33'],
  ])('with %s down is %s a month', (downPayment, expected) => {
    expect(calculateMortgage({ ...input, downPayment }).monthlyPmi).toBe(expected);
  });

  test('ends at the midpoint of the term when 78% comes later', () => {
    expect(calculateMortgage({ ...input, downPayment: '0', annualRatePercent: '12' }).pmiPaymentCount).toBe(
      180,
    );
  });

  test('ends at payoff when extra payments clear the loan first', () => {
    expect(calculateMortgage({ ...input, extraMonthlyPayment: '100000' }).pmiPaymentCount).toBe(4);
  });
});

test('the monthly parts add up to the first month’s total', () => {
  fc.assert(
    fc.property(resultArbitrary, (result) => {
      const partNames = Object.keys(result).filter((name) => name.startsWith('monthly'));
      expect(sumAmounts(...partNames.map((name) => result[name]))).toBe(sumAmounts(result.firstMonthTotal));
    }),
    PROPERTY_OPTIONS,
  );
});

test('every figure is finite and not negative', () => {
  expectWellFormedAmounts(resultArbitrary);
});

test.each([
  ...INVALID_DECIMALS.flatMap((text) => [{ homePrice: text }, { downPayment: text }]),
  { homePrice: '0' },
  { downPaymentPercent: '100.01' },
  { annualRatePercent: '101' },
  { annualRatePercent: undefined },
  { termMonths: 0 },
  { termMonths: 601 },
  { termMonths: 12.5 },
  { pmiAnnualPercent: '11' },
  { extraMonthlyPayment: '-1' },
])('rejects %j', (overrides) => {
  expect(calculateMortgage({ ...INPUT, ...overrides })).toBeNull();
});

test('a down payment above the price is reported at the down payment', () => {
  expect(getFieldMessages(mortgageSchema, { ...INPUT, downPayment: '400000.01' })).toEqual({
    downPayment: 'Can’t be more than the home price.',
  });
});

test.each([
  [{ downPaymentPercent: '3.5' }, 'amount', '14000'],
  [{ downPayment: '80000' }, 'percent', '20'],
  [{ downPayment: '79999' }, 'percent', '19.99'],
  [{ downPayment: '400001' }, 'percent', ''],
  [{ downPaymentPercent: 'abc' }, 'amount', ''],
  [{ homePrice: '0', downPayment: '0' }, 'percent', ''],
])('convertDownPayment converts %j to the %s "%s"', (values, unit, expected) => {
  expect(convertDownPayment({ homePrice: '400000', ...values }, unit, 2)).toBe(expected);
});
