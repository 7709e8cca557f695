import fc from 'fast-check';
import { calculateCreditCardPayoff } from '@/lib/tools/credit-card-payoff';
import {
  amountArbitrary,
  findMalformedAmounts,
  INVALID_DECIMALS,
  percentArbitrary,
  positiveAmountArbitrary,
  PROPERTY_OPTIONS,
} from '@/tests/support/finance';

const CASES = [
  // Published paymentCount: https://support.microsoft.com/el-gr/excel/using-excel-formulas-to-figure-out-payments-and-savings
  {
    name: 'Excel two-year payoff',
    inputs: { balance: '5400', aprPercent: '17', monthlyPayment: '266.99' },
    expected: {
      firstMonthInterest: '76.50',
      paymentCount: 24,
      finalPayment: '266.95',
      totalInterest: '1007.72',
      totalPaid: '6407.72',
    },
  },
  // Published paymentCount: https://github.com/numpy/numpy-financial TestNper.test_no_interest
  {
    name: 'zero rate',
    inputs: { balance: '1000', aprPercent: '0', monthlyPayment: '100' },
    expected: {
      firstMonthInterest: '0.00',
      paymentCount: 10,
      finalPayment: '100.00',
      totalInterest: '0.00',
      totalPaid: '1000.00',
    },
  },
  {
    name: 'payment equals interest',
    inputs: { balance: '5000', aprPercent: '24', monthlyPayment: '100' },
    expected: { firstMonthInterest: '100.00', isPaymentTooLow: true },
  },
  {
    name: 'payment exceeds unrounded interest 16.6583 but equals rounded interest',
    inputs: { balance: '1000', aprPercent: '19.99', monthlyPayment: '16.66' },
    expected: { firstMonthInterest: '16.66', isPaymentTooLow: true },
  },
];

const INPUT = { balance: '5400', aprPercent: '17', monthlyPayment: '200' };

const cardArbitrary = fc.record({ balance: positiveAmountArbitrary, aprPercent: percentArbitrary });

test.each(CASES)('$name', ({ inputs, expected }) => {
  expect(calculateCreditCardPayoff(inputs)).toMatchObject(expected);
});

test('a target of 24 months gives the payment of the Excel example', () => {
  expect(calculateCreditCardPayoff({ ...INPUT, targetMonths: 24 })).toMatchObject({
    monthlyPayment: '266.99',
    paymentCount: 24,
  });
});

test('a target payment is rounded up when rounding down would leave a balance', () => {
  expect(calculateCreditCardPayoff({ balance: '1000', aprPercent: '0', targetMonths: 3 })).toMatchObject({
    monthlyPayment: '333.34',
    finalPayment: '333.32',
  });
});

test('a payment of zero is too low, also at a zero rate', () => {
  expect(calculateCreditCardPayoff({ ...INPUT, aprPercent: '0', monthlyPayment: '0' }).isPaymentTooLow).toBe(
    true,
  );
});

test('a payment above the balance pays only what is owed', () => {
  expect(calculateCreditCardPayoff({ ...INPUT, monthlyPayment: '9000' })).toMatchObject({
    paymentCount: 1,
    totalPaid: '5476.50',
  });
});

test.each([
  ['1200', false],
  ['1200.01', true],
])('a balance of %s at 1 a month exceeds 100 years: %s', (balance, expected) => {
  expect(calculateCreditCardPayoff({ balance, aprPercent: '0', monthlyPayment: '1' }).isPayoffTooLong).toBe(
    expected,
  );
});

test('the payment for a target clears the balance within that many months', () => {
  fc.assert(
    fc.property(cardArbitrary, fc.integer({ min: 1, max: 600 }), (card, targetMonths) => {
      const { monthlyPayment, paymentCount } = calculateCreditCardPayoff({ ...card, targetMonths });
      expect(paymentCount).toBeLessThanOrEqual(targetMonths);
      fc.pre(Number(monthlyPayment) <= 1e12);
      expect(calculateCreditCardPayoff({ ...card, monthlyPayment }).paymentCount).toBe(paymentCount);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the suggested payment clears the balance within 36 months', () => {
  fc.assert(
    fc.property(cardArbitrary, (card) => {
      const { suggestedPayment } = calculateCreditCardPayoff({ ...card, monthlyPayment: '0' });
      const { paymentCount } = calculateCreditCardPayoff({ ...card, monthlyPayment: suggestedPayment });
      expect(paymentCount).toBeLessThanOrEqual(36);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every figure is finite and not negative', () => {
  fc.assert(
    fc.property(cardArbitrary, amountArbitrary, (card, monthlyPayment) => {
      expect(findMalformedAmounts(calculateCreditCardPayoff({ ...card, monthlyPayment }))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ...INVALID_DECIMALS.flatMap((text) => [{ balance: text }, { monthlyPayment: text }]),
  { balance: '0' },
  { balance: '0.004' },
  { aprPercent: '101' },
  { monthlyPayment: undefined },
  { targetMonths: 0 },
  { targetMonths: 601 },
])('rejects %j', (overrides) => {
  expect(calculateCreditCardPayoff({ ...INPUT, ...overrides })).toBeNull();
});
