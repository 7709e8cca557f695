import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { parseKeySequence } from '@/dev/key-sequence';
import { advanceTime } from './render-app';

const STATE_MANAGER = { fail: () => {} };

const activePointerIds = new Set();
afterEach(() => activePointerIds.clear());

export function getKeyCenter(keyId) {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByTestId(`key-${keyId}`).props.style);
  return { x: left + width / 2, y: top + height / 2 };
}

/** Delivers one touch event to the keypad's gesture. `phase` is Down, Move, Up or Cancelled. */
export async function sendKeypadTouch(phase, point, pointerId = 0) {
  const handler = getByGestureTestId('keypad-touches').handlers[`onTouches${phase}`];
  if (phase === 'Down') activePointerIds.add(pointerId);
  else if (phase !== 'Move') activePointerIds.delete(pointerId);
  const event = { changedTouches: [{ id: pointerId, ...point }], numberOfTouches: activePointerIds.size };
  act(() => handler(event, STATE_MANAGER));
  await advanceTime();
}

export async function typeKeys(sequence) {
  for (const keyId of parseKeySequence(sequence)) {
    const center = getKeyCenter(keyId);
    await sendKeypadTouch('Down', center);
    await sendKeypadTouch('Up', center);
  }
}

export async function longPressKey(keyId) {
  const center = getKeyCenter(keyId);
  await sendKeypadTouch('Down', center);
  await advanceTime(700);
  act(() => getByGestureTestId('keypad-long-press').handlers.onStart());
  await advanceTime();
  await sendKeypadTouch('Up', center);
}

const getTextContent = (node) =>
  typeof node === 'string' ? node : node.children.map(getTextContent).join('');

export const getDisplayValue = () => getTextContent(screen.getByTestId('display-value'));

export function getSlotLabels() {
  return screen.getAllByRole('radio', { name: /^Slot \d:/ }).map((slot) => slot.props.accessibilityLabel);
}
