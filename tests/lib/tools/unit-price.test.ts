import fc from 'fast-check';
import { Decimal } from '@/lib/decimal';
import { DEFAULT_UNITS, getMeasure } from '@/lib/tools/product-units';
import { compareUnitPrices } from '@/lib/tools/unit-price';
import { createThousandthsArbitrary } from '../../support/money-arbitraries';

function compare(comparisonUnit, ...products) {
  return compareUnitPrices({
    comparisonUnit,
    products: products.map(([price, quantity, unit]) => ({ price, quantity, unit })),
  });
}

test('ranks products that are sold in different units', () => {
  expect(compare('ounce', ['3', '12', 'ounce'], ['6.4', '2', 'pound'])).toEqual({
    ranking: [
      { index: 1, unitPrice: '0.200', isBest: true, percentAboveBest: '0' },
      { index: 0, unitPrice: '0.250', isBest: false, percentAboveBest: '25' },
    ],
    savingsPercent: '20',
    savingsAmount: '1.60',
  });
});

test('marks every product of an exact tie as best', () => {
  const { ranking } = compare('kilogram', ['1', '3', 'ounce'], ['16', '3', 'pound']);
  expect(ranking.map(({ isBest }) => isBest)).toEqual([true, true]);
});

test('shows a small difference as more than zero', () => {
  expect(compare('item', ['100', '1', 'item'], ['100.01', '1', 'item']).savingsPercent).toBe('0.01');
});

test('keeps three significant digits of a small unit price', () => {
  expect(compare('gram', ['1.25', '1', 'kilogram'], ['2', '1', 'kilogram']).ranking[0].unitPrice).toBe(
    '0.00125',
  );
});

test('leaves out a product without a quantity', () => {
  const { ranking } = compare('item', ['1', undefined, 'item'], ['3', '1', 'dozen'], ['1', '2', 'item']);
  expect(ranking.map(({ index }) => index)).toEqual([1, 2]);
});

test.each([
  ['one complete product', [undefined, '1', 'gram']],
  ['a zero quantity', ['1', '0', 'gram']],
  ['a negative price', ['-1', '1', 'gram']],
  ['a weight against a volume', ['1', '1', 'liter']],
  ['an unknown unit', ['1', '1', 'handful']],
])('rejects %s', (_name, product) => {
  expect(compare('kilogram', ['1', '100', 'gram'], product)).toBeNull();
});

test.each(Object.values(DEFAULT_UNITS).flatMap(Object.entries))(
  'the default units of %s have that measure',
  (measure, units) => {
    expect([getMeasure(units.productUnit), getMeasure(units.comparisonUnit)]).toEqual([measure, measure]);
  },
);

test('the best product has the lowest price per gram, in any comparison unit', () => {
  const grams = { gram: '1', kilogram: '1000', ounce: '28.349523125', pound: '453.59237' };
  const unitArbitrary = fc.constantFrom(...Object.keys(grams));
  const magnitudeArbitrary = createThousandthsArbitrary(1, 1e6);
  const productsArbitrary = fc.array(fc.tuple(magnitudeArbitrary, magnitudeArbitrary, unitArbitrary), {
    minLength: 2,
    maxLength: 10,
  });
  const property = fc.property(unitArbitrary, productsArbitrary, (comparisonUnit, products) => {
    const prices = products.map(([price, quantity, unit]) =>
      Decimal.div(price, Decimal.mul(quantity, grams[unit])),
    );
    return prices[compare(comparisonUnit, ...products).ranking[0].index].eq(Decimal.min(...prices));
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
