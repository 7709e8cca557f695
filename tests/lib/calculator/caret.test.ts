import { applyKeys } from '@/dev/sample-data/calculator';
import { insertValue, moveCaret, pressKey } from '@/lib/calculator/calculator';
import {
  getAdjacentCaret,
  getCaretAt,
  getLineText,
  layoutExpression,
  locateCaret,
} from '@/lib/calculator/expression-lines';
import { estimateTextWidth } from '@/lib/text-metrics';
import { createStateWithCaret, markCaret, US_FORMAT } from '../../support/calculator-state';

describe('editing at the caret', () => {
  test.each([
    ['inserts a digit', '1|3+4', '2', '12|3+4', '127'],
    ['deletes a digit', '129|3+4', '<', '12|3+4', '127'],
    ['replaces an operator', '12+|3', '×', '12×|3', '36'],
    ['splits a number', '12|34', '+', '12+|34', '46'],
    ['joins two numbers', '12+|34', '<', '12|34', '1234'],
    ['adds a factor', '12|+3', '×5', '12×5|+3', '63'],
    ['keeps the zeros after a deleted first digit', '1|00+5', '<2', '2|00+5', '205'],
    ['ignores a second decimal point', '1|2.5', '.', '1|2.5', '12.5'],
    ['opens a group', '2×|3+4', '(', '2×(|3+4', '14'],
    ['negates the number at the caret', '1|2+3', '±', '−1|2+3', '-9'],
    ['ignores backspace at the start', '|12', '<', '|12', '12'],
  ])('%s', (_, initial, keys, expectedExpression, expectedValue) => {
    const state = applyKeys(keys, createStateWithCaret(initial));
    expect([markCaret(state), state.displayValue]).toEqual([expectedExpression, expectedValue]);
  });

  test('counts the digits on both sides of the caret', () => {
    expect(pressKey(createStateWithCaret('1234567|89012345'), '1').refusal).toMatch(/15 digits/);
  });

  test('an inserted value replaces the whole number at the caret', () => {
    expect(insertValue(createStateWithCaret('1+23|45+6'), '10').state.displayValue).toBe('17');
  });

  test.each([
    ['12|+3', '×', 'A number is missing.'],
    ['1.5+|2.5', '<', 'A number has a misplaced decimal point.'],
    ['(|1+2)×3', '<', 'A bracket is closed but never opened.'],
  ])('= after editing %s with %s names the problem and keeps the expression', (initial, keys, refusal) => {
    const state = applyKeys(keys, createStateWithCaret(initial));
    expect(pressKey(state, 'equals')).toEqual({ state, refusal });
  });

  test('= makes a multiplication visible that an edit left implicit', () => {
    expect(applyKeys('2=', createStateWithCaret('1+|(3)')).expression).toBe('1+2×(3)');
  });

  test('moving the caret reopens an evaluated expression', () => {
    expect(markCaret(applyKeys('0', moveCaret(applyKeys('12+3='), 2).state))).toBe('120|+3');
  });

  test('the caret cannot enter a carried value', () => {
    const state = moveCaret(applyKeys('1÷3=+1'), 5).state;
    expect(markCaret(state)).toMatch(/]\|\+1$/);
  });

  test('moving left skips a carried value', () => {
    expect(getAdjacentCaret('1+[0.5]', 7, -1)).toBe(2);
  });
});

describe('expression lines', () => {
  const getTexts = (expression, maxWidth) =>
    layoutExpression(expression, US_FORMAT, maxWidth).map(getLineText);

  test('break before an operator', () => {
    expect(getTexts('1234+(5678×9)', 6)).toEqual(['1,234', ' + (5,678', ' × 9)']);
  });

  test('break inside a number that is wider than a line', () => {
    expect(getTexts('0.123456789', 4.1)).toEqual(['0.12345', '6789']);
  });

  test('map a point to the caret offset, ignoring group separators', () => {
    const [line] = layoutExpression('1234567+8', US_FORMAT, 100);
    expect(getCaretAt(line, estimateTextWidth('67 + 8'))).toBe(5);
  });

  test('locate the caret on its line', () => {
    const lines = layoutExpression('1234+(5678×9)', US_FORMAT, 6);
    expect(locateCaret(lines, 8)).toEqual({ lineIndex: 1, distance: estimateTextWidth('78') });
  });

  test('map a point left of the text to its start', () => {
    expect(getCaretAt(layoutExpression('12+3', US_FORMAT, 100)[0], 50)).toBe(0);
  });
});
