import fc from 'fast-check';
import { autoLoanSchema, calculateAutoLoan } from '@/lib/tools/auto-loan';
import {
  amountArbitrary,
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
  // Published monthlyPayment: https://github.com/numpy/numpy-financial TestPmt.test_pmt_simple (304.145914)
  {
    name: 'numpy-financial PMT',
    inputs: { price: '15000', annualRatePercent: '8', termMonths: 60 },
    expected: {
      salesTax: '0.00',
      amountFinanced: '15000.00',
      monthlyPayment: '304.15',
      paymentCount: 60,
      finalPayment: '303.84',
      totalInterest: '3248.69',
      totalPaid: '18248.69',
    },
  },
  // Published monthlyPayment: https://github.com/numpy/numpy-financial TestPmt.test_pmt_zero_rate
  {
    name: 'zero rate',
    inputs: { price: '15000', annualRatePercent: '0', termMonths: 60 },
    expected: {
      salesTax: '0.00',
      amountFinanced: '15000.00',
      monthlyPayment: '250.00',
      paymentCount: 60,
      finalPayment: '250.00',
      totalInterest: '0.00',
      totalPaid: '15000.00',
    },
  },
  {
    name: 'trade-in reduces the taxable amount',
    inputs: {
      price: '35000',
      downPayment: '3000',
      tradeInValue: '10000',
      salesTaxPercent: '7.25',
      fees: '500',
      annualRatePercent: '6.9',
      termMonths: 60,
      tradeInReducesTax: true,
    },
    expected: {
      salesTax: '1812.50',
      amountFinanced: '24312.50',
      monthlyPayment: '480.27',
      paymentCount: 60,
      finalPayment: '480.30',
      totalInterest: '4503.73',
      totalPaid: '28816.23',
    },
  },
  {
    name: 'negative trade-in equity',
    inputs: {
      price: '35000',
      downPayment: '3000',
      tradeInValue: '10000',
      salesTaxPercent: '7.25',
      fees: '500',
      annualRatePercent: '6.9',
      termMonths: 60,
      tradeInReducesTax: true,
      tradeInOwed: '13000',
    },
    expected: {
      salesTax: '1812.50',
      amountFinanced: '37312.50',
      monthlyPayment: '737.07',
      paymentCount: 60,
      finalPayment: '737.30',
      totalInterest: '6911.93',
      totalPaid: '44224.43',
    },
  },
];

const INPUT = { price: '30000', salesTaxPercent: '10', annualRatePercent: '7', termMonths: 60 };

const resultArbitrary = fc
  .record({
    price: positiveAmountArbitrary,
    downPayment: amountArbitrary,
    tradeInValue: amountArbitrary,
    tradeInOwed: amountArbitrary,
    salesTaxPercent: percentArbitrary,
    tradeInReducesTax: fc.boolean(),
    fees: amountArbitrary,
    annualRatePercent: percentArbitrary,
    termMonths: fc.integer({ min: 1, max: 180 }),
    currencyDigits: currencyDigitsArbitrary,
  })
  .map(calculateAutoLoan)
  .filter((result) => result !== null);

test.each(CASES)('$name', ({ inputs, expected }) => {
  expect(calculateAutoLoan(inputs)).toMatchObject(expected);
});

test('the whole price is taxed when the trade-in does not reduce the tax', () => {
  expect(calculateAutoLoan({ ...INPUT, tradeInValue: '10000', tradeInReducesTax: false }).salesTax).toBe(
    '3000.00',
  );
});

test('a trade-in above the price gives no negative tax', () => {
  const input = { ...INPUT, tradeInValue: '35000', tradeInOwed: '20000', tradeInReducesTax: true };
  expect(calculateAutoLoan(input)).toMatchObject({ salesTax: '0.00', amountFinanced: '15000.00' });
});

test('a down payment of the price and its tax leaves no loan', () => {
  expect(calculateAutoLoan({ ...INPUT, downPayment: '33000' })).toMatchObject({
    paymentCount: 0,
    monthlyPayment: '0.00',
  });
});

test('price, tax, fees and interest add up to the total cost', () => {
  fc.assert(
    fc.property(resultArbitrary, ({ price, salesTax, fees, totalInterest, totalCost }) => {
      expect(sumAmounts(price, salesTax, fees, totalInterest)).toBe(sumAmounts(totalCost));
    }),
    PROPERTY_OPTIONS,
  );
});

test('every figure is finite and not negative', () => {
  expectWellFormedAmounts(resultArbitrary);
});

test.each([
  ...INVALID_DECIMALS.flatMap((text) => [{ price: text }, { tradeInValue: text }]),
  { price: '0' },
  { salesTaxPercent: '101' },
  { annualRatePercent: '101' },
  { termMonths: 0 },
  { termMonths: 181 },
])('rejects %j', (overrides) => {
  expect(calculateAutoLoan({ ...INPUT, ...overrides })).toBeNull();
});

test.each([
  ['downPayment', 'Can’t be more than the amount due.'],
  ['tradeInValue', 'Can’t be more than the car costs.'],
])('a %s above the cost is reported at that field', (name, message) => {
  expect(getFieldMessages(autoLoanSchema, { ...INPUT, [name]: '33000.01' })).toEqual({ [name]: message });
});
