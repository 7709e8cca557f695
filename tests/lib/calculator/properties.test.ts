import fc from 'fast-check';
import Fraction from 'fraction.js';
import * as v from 'valibot';
import { OPTIONAL_KEY_IDS, REQUIRED_KEY_IDS } from '@/constants/keys';
import { applyKeys } from '@/dev/sample-data/calculator';
import { insertValue, moveCaret, pressKey } from '@/lib/calculator/calculator';
import { calculatorStateSchema, INITIAL_CALCULATOR_STATE } from '@/lib/calculator/calculator-state';
import { pasteText } from '@/lib/calculator/paste';
import { Decimal } from '@/lib/decimal';
import { getDisplayText, US_FORMAT } from '../../support/calculator-state';

// The oracle builds each expression together with its exact value, so it shares no parser with the app.
// A null value stands for a division by zero.
const FRACTION_METHODS = { '+': 'add', '−': 'sub', '×': 'mul', '÷': 'div' };

function combineValues(left, operator, right) {
  if (left === null || right === null || (operator === '÷' && right.equals(0))) return null;
  return left[FRACTION_METHODS[operator]](right);
}

function getFactorValue({ value, isPercent }, percentBase = new Fraction(1)) {
  return isPercent ? combineValues(combineValues(value, '÷', new Fraction(100)), '×', percentBase) : value;
}

const getFactorKeys = ({ keys, isPercent }) => keys + (isPercent ? '%' : '');

function getProduct([first, rest], percentBase) {
  return rest.reduce(
    (product, [operator, factor]) => ({
      keys: product.keys + operator + getFactorKeys(factor),
      value: combineValues(product.value, operator, getFactorValue(factor)),
    }),
    { keys: getFactorKeys(first), value: getFactorValue(first, percentBase) },
  );
}

function getSum([first, rest]) {
  return rest.reduce((sum, [operator, factors]) => {
    const product = getProduct(factors, sum.value);
    return {
      keys: sum.keys + operator + product.keys,
      value: combineValues(sum.value, operator, product.value),
    };
  }, getProduct(first));
}

const numbers = fc
  .tuple(fc.nat(9999), fc.constantFrom('', '', '.5', '.07', '.125'))
  .map(([integer, fraction]) => ({
    keys: `${integer}${fraction}`,
    value: new Fraction(`${integer}${fraction}`),
  }));

function createChains(operators, operands) {
  return fc.tuple(operands, fc.array(fc.tuple(fc.constantFrom(...operators), operands), { maxLength: 2 }));
}

function createSums(depth) {
  const groups =
    depth === 0 ? numbers : createSums(depth - 1).map(({ keys, value }) => ({ keys: `(${keys})`, value }));
  const factors = fc
    .tuple(fc.oneof({ arbitrary: numbers, weight: 4 }, groups), fc.nat(5))
    .map(([operand, draw]) => ({ ...operand, isPercent: draw === 0 }));
  return createChains('+−', createChains('×÷', factors)).map(getSum);
}

/** Rounds `fraction` half-up to 15 significant digits in integer arithmetic. */
function roundFraction({ s: sign, n: numerator, d: denominator }) {
  const scale = 60 + denominator.toString().length;
  const digits = ((numerator * 10n ** BigInt(scale)) / denominator).toString().padEnd(16, '0');
  const rounded = BigInt(digits.slice(0, 15)) + (digits[15] >= '5' ? 1n : 0n);
  return `${sign * rounded}e${digits.length - 15 - scale}`;
}

test('typed expressions agree with exact fractions to 15 significant digits', () => {
  const property = fc.property(createSums(2), ({ keys, value }) => {
    fc.pre(keys.length < 900);
    const actual = getDisplayText(applyKeys(`${keys}=`))
      .replaceAll(',', '')
      .replaceAll('−', '-');
    if (value === null) expect(actual).toBe('Error');
    else expect(new Decimal(actual).toString()).toBe(new Decimal(roundFraction(value)).toString());
  });
  fc.assert(property, { seed: 2027, numRuns: 1000 });
});

const keyInputs = fc
  .constantFrom(...REQUIRED_KEY_IDS, ...OPTIONAL_KEY_IDS)
  .map((keyId) => (state) => pressKey(state, keyId));

const allInputs = fc.oneof(
  { arbitrary: keyInputs, weight: 8 },
  fc.nat(40).map((caret) => (state) => moveCaret(state, caret)),
  fc
    .constantFrom('0', '-7', '9e+998', '-1e-999', `0.${'3'.repeat(34)}`)
    .map((value) => (state) => insertValue(state, value)),
  fc
    .string({ unit: fc.constantFrom(...'0129.,+-*/^%() e$[]{}') })
    .map((text) => (state) => pasteText(state, text, US_FORMAT)),
);

function checkEveryState(inputs, checkState) {
  const property = fc.property(fc.array(inputs, { minLength: 20, maxLength: 80 }), (sequence) => {
    let state = INITIAL_CALCULATOR_STATE;
    for (const applyInput of sequence) {
      state = applyInput(state).state;
      checkState(state);
    }
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
}

test('any input sequence displays a number or Error', () => {
  checkEveryState(allInputs, (state) =>
    expect(getDisplayText(state)).toMatch(/^(Error|−?[\d,]+\.?\d*(e−?\d+)?)$/),
  );
});

test('any input sequence yields a state that can be stored and loaded', () => {
  checkEveryState(allInputs, (state) => expect(v.is(calculatorStateSchema, state)).toBe(true));
});

test('= accepts whatever the keys alone have typed', () => {
  checkEveryState(keyInputs, (state) => expect(pressKey(state, 'equals').refusal).toBeUndefined());
});
