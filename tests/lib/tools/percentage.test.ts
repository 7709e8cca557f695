import fc from 'fast-check';
import { Decimal } from '@/lib/decimal';
import { calculatePercentage } from '@/lib/tools/percentage';

const amountArbitrary = fc.integer({ min: 1, max: 1e10 }).map((cents) => Decimal.div(cents, 100).toString());
const percentArbitrary = fc
  .integer({ min: 1, max: 9999 })
  .map((basisPoints) => Decimal.div(basisPoints, 100).toString());

describe('calculatePercentage', () => {
  it.each([
    [
      { mode: 'find-part', percent: '15', whole: '240' },
      { value: '36', remainder: '204', total: '276' },
    ],
    [{ mode: 'find-part', percent: '10', whole: '0.3' }, { value: '0.03' }],
    [
      { mode: 'find-part', percent: '0', whole: '0' },
      { value: '0', percentOfBase: null, percentOfTotal: null },
    ],
    [{ mode: 'find-percent', part: '45', whole: '60' }, { value: '75' }],
    [{ mode: 'find-whole', part: '36', percent: '15' }, { value: '240' }],
    [
      { mode: 'change', oldValue: '80', newValue: '100' },
      { value: '25', portion: '20' },
    ],
    [{ mode: 'change', oldValue: '100', newValue: '80' }, { value: '-20' }],
    [{ mode: 'change', oldValue: '-50', newValue: '-25' }, { value: '50' }],
    [{ mode: 'increase', oldValue: '80', changePercent: '250' }, { value: '280' }],
    [
      { mode: 'decrease', oldValue: '999', changePercent: '15' },
      { value: '849.15', portion: '-149.85' },
    ],
    [
      { mode: 'add-tax', amount: '19.99', taxPercent: '8.875' },
      { value: '21.76', portion: '1.77' },
    ],
    [
      { mode: 'remove-tax', amount: '119', taxPercent: '19' },
      { value: '100', portion: '19' },
    ],
    [
      { mode: 'remove-tax', amount: '1000', taxPercent: '10', currencyDigits: 0 },
      { value: '909', portion: '91' },
    ],
    [
      { mode: 'profit', cost: '80', price: '100' },
      { value: '20', percentOfBase: '25' },
    ],
    [
      { mode: 'profit', cost: '100', price: '80' },
      { value: '-25', portion: '-20' },
    ],
    [{ mode: 'markup', cost: '60', markupPercent: '50' }, { value: '90' }],
    [{ mode: 'markup', cost: '0.124', markupPercent: '0' }, { value: '0.124' }],
    [
      { mode: 'margin', cost: '80', marginPercent: '30' },
      { value: '114.29', portion: '34.29' },
    ],
  ])('solves %j', (input, expected) => {
    expect(calculatePercentage(input)).toMatchObject(expected);
  });

  it.each([
    { mode: 'find-part', percent: '', whole: '240' },
    { mode: 'find-part', percent: '15', whole: '1e13' },
    { mode: 'find-percent', part: '1', whole: '0' },
    { mode: 'find-percent', part: '1', whole: '1e-999' },
    { mode: 'find-percent', part: '1', whole: 'half' },
    { mode: 'find-whole', part: '1', percent: '0' },
    { mode: 'change', oldValue: '0', newValue: '5' },
    { mode: 'decrease', oldValue: '80', changePercent: '101' },
    { mode: 'add-tax', amount: '-1', taxPercent: '8' },
    { mode: 'profit', cost: '60', price: '0' },
    { mode: 'margin', cost: '60', marginPercent: '100' },
    { mode: 'unknown' },
  ])('rejects %j', (input) => {
    expect(calculatePercentage(input)).toBeNull();
  });

  it('recovers the price when it removes the tax that it added', () => {
    fc.assert(
      fc.property(amountArbitrary, percentArbitrary, (amount, taxPercent) => {
        const added = calculatePercentage({ mode: 'add-tax', amount, taxPercent });
        const removed = calculatePercentage({ mode: 'remove-tax', amount: added.value, taxPercent });
        expect(removed).toMatchObject({ value: amount, portion: added.portion });
      }),
      { seed: 6 },
    );
  });

  it('recovers the percent and the whole from the part', () => {
    fc.assert(
      fc.property(amountArbitrary, percentArbitrary, (whole, percent) => {
        const part = calculatePercentage({ mode: 'find-part', whole, percent }).value;
        expect(calculatePercentage({ mode: 'find-percent', part, whole }).value).toBe(percent);
        expect(calculatePercentage({ mode: 'find-whole', part, percent }).value).toBe(whole);
      }),
      { seed: 6 },
    );
  });
});
