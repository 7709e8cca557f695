import fc from 'fast-check';
import { Decimal } from '@/lib/decimal';
import { calculateDiscount } from '@/lib/tools/discount';
import { amountArbitrary, percentArbitrary } from '../../support/money-arbitraries';

test.each([
  // Source: http://www.ask-math.com/successive-discount.html
  [
    'two stacked discounts',
    { price: '2250', discountPercents: ['10', '20'] },
    {
      salePrice: '1620.00',
      savingsAmount: '630.00',
      effectivePercent: '28.00',
      tax: '0.00',
      total: '1620.00',
    },
  ],
  [
    'stacked discounts with tax',
    { price: '79.99', discountPercents: ['30', '15'], taxPercent: '8.875' },
    { salePrice: '47.59', savingsAmount: '32.40', effectivePercent: '40.51', tax: '4.22', total: '51.81' },
  ],
  [
    'an amount off that exceeds the price',
    { price: '10', discountPercents: ['25'], amountOff: '10', taxPercent: '8' },
    { salePrice: '0.00', savingsAmount: '10.00', effectivePercent: '100.00', tax: '0.00', total: '0.00' },
  ],
  [
    'buy two, get one free',
    { price: '9', discountPercents: ['0'], paidItemCount: 2, freeItemCount: 1 },
    { listPrice: '27.00', total: '18.00', effectivePercent: '33.33', totalPerItem: '6.00' },
  ],
  [
    'a currency without minor units',
    { price: '1999', discountPercents: ['15'], taxPercent: '10', currencyDigits: 0 },
    { salePrice: '1699', tax: '170', total: '1869' },
  ],
  ['a zero price', { price: '0', discountPercents: ['50'] }, { total: '0.00', effectivePercent: '0.00' }],
])('calculates %s', (_name, inputs, expected) => {
  expect(calculateDiscount(inputs)).toMatchObject(expected);
});

test.each([
  { price: '' },
  { price: '-5' },
  { discountPercents: ['10', '101'] },
  { discountPercents: Array(6).fill('1') },
  { amountOff: '-1' },
  { taxPercent: 'NaN' },
  { paidItemCount: 0 },
])('rejects %j', (changes) => {
  expect(calculateDiscount({ price: '10', discountPercents: ['10'], ...changes })).toBeNull();
});

test('the list price less every discount, plus the tax, is the total', () => {
  const inputsArbitrary = fc.record({
    price: amountArbitrary,
    discountPercents: fc.array(percentArbitrary, { minLength: 1, maxLength: 5 }),
    amountOff: amountArbitrary,
    taxPercent: percentArbitrary,
    paidItemCount: fc.integer({ min: 1, max: 99 }),
    freeItemCount: fc.nat(99),
    currencyDigits: fc.constantFrom(0, 2, 3),
  });
  const property = fc.property(inputsArbitrary, (inputs) => {
    const result = calculateDiscount(inputs);
    const savings = Decimal.sum(
      result.freeItemsValue,
      result.amountOff,
      ...result.percentDiscounts.map(({ amount }) => amount),
    );
    expect(savings.toFixed(inputs.currencyDigits)).toBe(result.savingsAmount);
    expect(Decimal.sub(result.listPrice, savings).plus(result.tax).toFixed(inputs.currencyDigits)).toBe(
      result.total,
    );
    expect(Number(result.total)).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
