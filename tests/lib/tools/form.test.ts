import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { NUMBER_FORMATS } from '@/lib/number-format/number-format';
import { createFieldBinder } from '@/lib/tools/form/fields';
import { restoreValues } from '@/lib/tools/form/restore-values';
import { validateValues } from '@/lib/tools/form/validate-values';
import {
  amountSchema,
  createDecimalInputSchema,
  createIntegerInputSchema,
  positiveAmountSchema,
} from '@/lib/tools/input-schemas';

const FORMAT = NUMBER_FORMATS['comma-period'];

const schema = v.pipe(
  v.object({
    price: positiveAmountSchema,
    deposit: v.optional(amountSchema, '0'),
    monthCount: createIntegerInputSchema(1, 1200),
    timing: v.picklist(['start', 'end']),
    fees: v.pipe(v.array(v.object({ amount: amountSchema })), v.minLength(1), v.maxLength(2)),
  }),
  v.forward(
    v.check(({ price, deposit }) => new Decimal(deposit).lte(price), 'The deposit is above the price.'),
    ['deposit'],
  ),
);
const DEFAULTS = { price: '100', deposit: '', monthCount: '12', timing: 'end', fees: [{ amount: '5' }] };

describe('validateValues', () => {
  test('converts integers and applies the default of an empty optional field', () => {
    expect(validateValues(schema, DEFAULTS, FORMAT)).toEqual({
      inputs: { ...DEFAULTS, deposit: '0', monthCount: 12 },
      errors: {},
    });
  });

  test.each([
    [{ price: '' }, { price: 'Enter a number.' }],
    [{ price: '12abc' }, { price: '“abc” isn’t part of a number.' }],
    [{ price: '0' }, { price: 'Enter more than 0, up to 1 trillion.' }],
    [{ monthCount: '1.5' }, { monthCount: 'Enter a whole number from 1 to 1,200.' }],
    [{ monthCount: '1.00000000000000000001' }, { monthCount: 'Enter a whole number from 1 to 1,200.' }],
    [{ deposit: '101' }, { deposit: 'The deposit is above the price.' }],
    [{ fees: [{ amount: '1' }, { amount: '-1' }] }, { 'fees.1.amount': 'Enter 0 to 1 trillion.' }],
  ])('reports %j at its field', (changes, errors) => {
    expect(validateValues(schema, { ...DEFAULTS, ...changes }, FORMAT)).toEqual({ inputs: null, errors });
  });

  test('states a range in the number format', () => {
    const rateSchema = v.object({ rate: createDecimalInputSchema({ min: '0.5', max: '1000' }) });
    expect(validateValues(rateSchema, { rate: '0' }, NUMBER_FORMATS['period-comma']).errors.rate).toBe(
      'Enter 0,5 to 1.000.',
    );
  });

  test('ignores the fields of the options that a variant does not select', () => {
    const variantSchema = v.variant('mode', [
      v.object({ mode: v.literal('payment'), payment: amountSchema }),
      v.object({ mode: v.literal('term'), monthCount: createIntegerInputSchema(1, 12) }),
    ]);
    const { inputs } = validateValues(
      variantSchema,
      { mode: 'term', payment: 'abc', monthCount: '6' },
      FORMAT,
    );
    expect(inputs).toEqual({ mode: 'term', monthCount: 6 });
  });
});

describe('restoreValues', () => {
  test('keeps text that is not a valid number', () => {
    expect(restoreValues(schema, DEFAULTS, { price: '12..5' }).price).toBe('12..5');
  });

  test.each([
    { price: 5 },
    { timing: 'never' },
    { fees: 'none' },
    { fees: [] },
    { fees: [null] },
    { fees: [{}] },
    { fees: Array(3).fill({ amount: '1' }) },
    { unknown: '1' },
    { constructor: '1' },
  ])('replaces only %j with the default', (storedValues) => {
    expect(restoreValues(schema, DEFAULTS, { monthCount: '6', ...storedValues })).toEqual({
      ...DEFAULTS,
      monthCount: '6',
    });
  });
});

describe('a list field', () => {
  function applyEdit(edit) {
    let values = DEFAULTS;
    const update = (getNextValues) => (values = getNextValues(values));
    edit(createFieldBinder(schema, update)(values, {}).fees);
    return values.fees;
  }

  test('changes one item', () => {
    expect(applyEdit((fees) => fees.items[0].amount.onChange('7'))).toEqual([{ amount: '7' }]);
  });

  test('does not grow beyond maxLength', () => {
    expect(applyEdit((fees) => ['6', '7'].forEach((amount) => fees.appendItem({ amount })))).toEqual([
      { amount: '5' },
      { amount: '6' },
    ]);
  });

  test('does not shrink below minLength', () => {
    expect(applyEdit((fees) => fees.removeItem(0))).toEqual(DEFAULTS.fees);
  });
});

describe('field identity', () => {
  function bindBeforeAndAfter(changes, errors = {}) {
    const bindFields = createFieldBinder(schema, () => {});
    return [bindFields(DEFAULTS, {}), bindFields({ ...DEFAULTS, ...changes }, errors)];
  }

  test('an unchanged field is the same object', () => {
    const [before, after] = bindBeforeAndAfter({ price: '200' });
    expect(after.monthCount).toBe(before.monthCount);
  });

  test('an unchanged field of a changed list is the same object', () => {
    const [before, after] = bindBeforeAndAfter({ fees: [{ amount: '5' }, { amount: '6' }] });
    expect(after.fees.items[0].amount).toBe(before.fees.items[0].amount);
  });

  test('a changed field has the new value and the same onChange', () => {
    const [before, after] = bindBeforeAndAfter({ price: '200' });
    expect(after.price).toMatchObject({ value: '200', onChange: before.price.onChange });
  });

  test('a field with the same value takes a new error', () => {
    const [, after] = bindBeforeAndAfter({ price: '1' }, { deposit: 'The deposit is above the price.' });
    expect(after.deposit.error).toBe('The deposit is above the price.');
  });
});
