import { applyKeys } from '@/dev/sample-data/calculator';
import { insertValue, pressKey } from '@/lib/calculator/calculator';
import { formatDisplayValue } from '@/lib/calculator/format-display-value';
import { GERMAN_FORMAT, getDisplayText, US_FORMAT } from '../../support/calculator-state';

const DISPLAY_CASES = {
  precedence: [
    ['2+3×4=', '14'],
    ['20−6÷3−1=', '17'],
    ['48÷4÷2×3=', '18'],
  ],
  'after a result': [
    ['2+3×4=+1=', '15'],
    ['2+3=7', '7'],
    ['2+3=.5', '0.5'],
    ['2+3=(4)=', '4'],
    ['25+25=%', '0.5'],
    ['2−5=×−2=', '6'],
  ],
  'repeated equals': [
    ['5+3===', '14'],
    ['2+3×4==', '26'],
    ['100+10%==', '121'],
    ['200+10%×2==', '280'],
    ['(7−2)==', '3'],
    ['3×−2==', '12'],
    ['5+3=9==', '9'],
    ['5+3=C=', '0'],
    ['5+3=±=', '−8'],
  ],
  percent: [
    ['200+10%=', '220'],
    ['200×10%=', '20'],
    ['50÷10%=', '500'],
    ['35%=', '0.35'],
    ['1000+20+5%=', '1,071'],
    ['164+(265−20%)=', '376'],
    ['52+(1+2)%=', '53.56'],
    ['200+10%×2=', '240'],
    ['200+(10%)=', '200.1'],
    ['40%%=', '0.4'],
  ],
  operators: [
    ['5+×3=', '15'],
    ['5+−3=', '2'],
    ['3×−3=', '−9'],
    ['3×−−3=', '−9'],
    ['8×−+2=', '10'],
    ['×5=', '0'],
    ['−+5=', '5'],
    ['(×5)=', '5'],
    ['4+=', '4'],
  ],
  parentheses: [
    ['(2+1)(4−1)=', '9'],
    ['123(12+4=', '1,968'],
    ['2×(=', '2'],
    ['−(2+3)=', '−5'],
  ],
  typing: [
    ['12.3.4', '12.34'],
    ['12.30', '12.30'],
    ['12.', '12.'],
    ['007', '7'],
    ['Z', '0'],
    ['5Z', '500'],
    ['1234567890123456', '123,456,789,012,345'],
    ['0.000123456789012345', '0.000123456789012345'],
    ['−0', '0'],
  ],
  'live result': [
    ['2+3×', '5'],
    ['2×(3+4', '14'],
    ['5÷0', '5'],
    ['5÷0.5', '10'],
  ],
  'sign key': [
    ['5±', '−5'],
    ['5±±', '5'],
    ['8−3±=', '11'],
    ['2×(1+2)±=', '−6'],
    ['200+10%±=', '180'],
    ['2×±4=', '−8'],
    ['1÷3=±×3=', '−1'],
  ],
  precision: [
    ['0.1+0.2=', '0.3'],
    ['100÷3=×3=', '100'],
    ['1÷7=×7−1=', '0'],
    ['2÷3=', '0.666666666666667'],
    ['0×−1=', '0'],
  ],
  'scientific notation': [
    ['100000000×10000000=', '1,000,000,000,000,000'],
    ['100000000×20000000=', '2e15'],
    ['1÷10000000=', '0.0000001'],
    ['−1÷40000000=', '−2.5e−8'],
  ],
  errors: [
    ['8÷0=', 'Error'],
    ['0÷0=', 'Error'],
    ['8÷0=7', '7'],
    ['8÷0=+2=', '2'],
    ['8÷0==', 'Error'],
    [`10×10${'='.repeat(998)}`, '1e999'],
    [`10×10${'='.repeat(999)}`, 'Error'],
    [`1÷10${'='.repeat(1000)}`, '0'],
  ],
};

describe.each(Object.entries(DISPLAY_CASES))('%s', (_, cases) => {
  test.each(cases.map(([keys, expected]) => [keys.slice(0, 24), expected, keys]))(
    '%s shows %s',
    (_, expected, keys) => {
      expect(getDisplayText(applyKeys(keys))).toBe(expected);
    },
  );
});

describe('expression line', () => {
  test.each([
    ['shows × between adjacent operands', '2(3)4', '2×(3)×4'],
    ['shows the groups that = closed', '2×(3+4=', '2×(3+4)'],
    ['shows the repeated operation', '2+3×4==', '14+12'],
    ['is reopened by backspace after a result', '12+34=<<', '12+3'],
    ['is reopened by backspace after an error', '8÷0=<<2', '8÷2'],
  ])('%s', (_, keys, expected) => {
    expect(applyKeys(keys).expression).toBe(expected);
  });
});

describe('calculation for the history', () => {
  test('holds the completed expression and the carried result', () => {
    expect(pressKey(applyKeys('(1÷3+'), 'equals').calculation).toEqual({
      expression: '(1÷3)',
      result: `0.${'3'.repeat(34)}`,
    });
  });

  test.each(['', '5', '−5', '(5)', '5+', '5÷0'])('is absent for "%s"', (keys) => {
    expect(pressKey(applyKeys(keys), 'equals').calculation).toBeUndefined();
  });
});

describe('inserted value', () => {
  const insertAfterKeys = (keys, value) => insertValue(applyKeys(keys), value).state;

  test.each([
    ['replaces the number being typed', '2+345', '=', '11'],
    ['replaces a negative number with its sign', '2×−3', '=', '18'],
    ['follows an operator', '2×', '=', '18'],
    ['multiplies a closed group', '(1+1)', '=', '18'],
    ['starts a new expression after a result', '2+3=', '=', '9'],
    ['is replaced by a digit typed next', '2+', '4=', '6'],
  ])('%s', (_, keysBefore, keysAfter, expected) => {
    expect(getDisplayText(applyKeys(keysAfter, insertAfterKeys(keysBefore, '9')))).toBe(expected);
  });

  test('keeps its sign after a subtraction', () => {
    expect(insertAfterKeys('10−', '-4').displayValue).toBe('14');
  });

  test('loses one digit to backspace', () => {
    expect(applyKeys('<', insertAfterKeys('', '1234')).expression).toBe('123');
  });

  test('is deleted whole by backspace when it has hidden digits', () => {
    expect(applyKeys('<', insertAfterKeys('2+', `0.${'3'.repeat(34)}`)).expression).toBe('2+');
  });
});

describe('limits', () => {
  test.each([
    ['a 16th digit', '123456789012345', '6', 'A number can have up to 15 digits.'],
    ['a 1,001st character', '1+'.repeat(500), '1', 'A calculation can have up to 1,000 characters.'],
    ['a 51st nested group', '('.repeat(50), 'parenthesis', 'Brackets can be nested up to 50 deep.'],
  ])('%s is refused with a message', (_, keys, keyId, refusal) => {
    const state = applyKeys(keys);
    expect(pressKey(state, keyId)).toEqual({ state, refusal });
  });
});

describe('display format', () => {
  test('uses the separators of the number format', () => {
    expect(getDisplayText(applyKeys('1234567.50'), GERMAN_FORMAT)).toBe('1.234.567,50');
  });

  test('applies fixed decimal places to a result', () => {
    expect(formatDisplayValue(applyKeys('10÷3='), US_FORMAT, 2)).toBe('3.33');
  });

  test('does not apply fixed decimal places to a number being typed', () => {
    expect(formatDisplayValue(applyKeys('1.2345'), US_FORMAT, 2)).toBe('1.2345');
  });
});
