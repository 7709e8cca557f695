import { getKeyIndexAt } from '@/lib/calculator/keypad-geometry';
import { getScreenLayout } from '@/lib/calculator/screen-layout';

describe.each([
  [320, 548],
  [390, 763],
  [568, 320],
  [750, 369],
  [820, 1136],
  [1180, 776],
])('a safe area of %i×%i', (width, height) => {
  const { keypad, displayHeight } = getScreenLayout(width, height);

  test('has keys of at least 44 points', () => {
    expect(Math.min(keypad.keyWidth, keypad.keyHeight)).toBeGreaterThanOrEqual(44);
  });

  test('leaves room for both lines of the display', () => {
    expect(displayHeight).toBeGreaterThanOrEqual(125);
  });
});

test('a touch in a gap belongs to the nearest key', () => {
  const { keypad } = getScreenLayout(390, 763);
  expect(getKeyIndexAt(keypad, { x: keypad.keyWidth + keypad.gap - 1, y: 1 })).toBe(1);
});
