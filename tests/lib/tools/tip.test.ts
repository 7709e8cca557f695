import fc from 'fast-check';
import { Decimal } from '@/lib/decimal';
import { groupShares } from '@/lib/tools/money';
import { calculateTip } from '@/lib/tools/tip';
import { amountArbitrary, percentArbitrary } from '../../support/money-arbitraries';

test.each([
  [
    '15% of 50',
    { bill: '50', tipPercent: '15', personCount: 1 },
    { tip: '7.50', total: '57.50', shares: ['57.50'] },
  ],
  // Source: https://github.com/jameskokoska/Cashew/issues/980
  [
    'one remainder cent',
    { bill: '100', tipPercent: '0', personCount: 3 },
    { tip: '0.00', total: '100.00', shares: ['33.34', '33.33', '33.33'] },
  ],
  [
    'a half-cent tie rounds up',
    { bill: '6.70', tipPercent: '15', personCount: 2 },
    { tip: '1.01', total: '7.71', shares: ['3.86', '3.85'] },
  ],
  [
    'a tip on the amount before tax',
    { bill: '108.88', includedTax: '8.88', tipPercent: '20', personCount: 3 },
    { tip: '20.00', total: '128.88', shares: ['42.96', '42.96', '42.96'] },
  ],
  [
    'rounding up the total',
    { bill: '50', tipPercent: '15', roundUp: 'total' },
    { tip: '8.00', total: '58.00', effectivePercent: '16.0' },
  ],
  [
    'rounding up each share',
    { bill: '50', tipPercent: '15', personCount: 3, roundUp: 'share' },
    { tip: '10.00', shares: ['20.00', '20.00', '20.00'] },
  ],
  ['rounding up a whole total', { bill: '50', tipPercent: '20', roundUp: 'total' }, { total: '60.00' }],
  [
    'a currency without minor units',
    { bill: '1000', tipPercent: '0', personCount: 3, currencyDigits: 0 },
    { shares: ['334', '333', '333'] },
  ],
  ['a zero bill', { bill: '0', tipPercent: '15' }, { total: '0.00', effectivePercent: null }],
])('calculates %s', (_name, inputs, expected) => {
  expect(calculateTip(inputs)).toMatchObject(expected);
});

test.each([
  { bill: '' },
  { bill: 'abc' },
  { bill: '-1' },
  { bill: '1e13' },
  { tipPercent: '101' },
  { personCount: 0 },
  { personCount: 1.5 },
  { personCount: 1e9 },
  { includedTax: '50.01' },
])('rejects %j', (changes) => {
  expect(calculateTip({ bill: '50', tipPercent: '15', ...changes })).toBeNull();
});

test('groups equal shares', () => {
  expect(groupShares(['33.34', '33.33', '33.33'])).toEqual([
    { count: 1, amount: '33.34' },
    { count: 2, amount: '33.33' },
  ]);
});

describe('for any input', () => {
  const inputsArbitrary = fc.record({
    bill: amountArbitrary,
    tipPercent: percentArbitrary,
    personCount: fc.integer({ min: 1, max: 100 }),
    roundUp: fc.constantFrom('none', 'total', 'share'),
    currencyDigits: fc.constantFrom(0, 2, 3),
  });

  function assertForAll(check) {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => check(calculateTip(inputs), inputs)),
      { seed: 5, numRuns: 300 },
    );
  }

  test('the bill and the tip add up to the total', () => {
    assertForAll(({ bill, tip, total }) => Decimal.sum(bill, tip).eq(total));
  });

  test('the shares add up to the total, and the tip shares to the tip', () => {
    assertForAll(
      ({ shares, tipShares, tip, total }) =>
        Decimal.sum(...shares).eq(total) && Decimal.sum(...tipShares).eq(tip),
    );
  });

  test('the shares differ by at most one minor unit', () => {
    assertForAll(({ shares }, { currencyDigits }) =>
      Decimal.max(...shares)
        .minus(Decimal.min(...shares))
        .lte(`1e-${currencyDigits}`),
    );
  });
});
