import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_KEYPAD_LAYOUT } from '@/constants/keys';
import { swapKeys } from '@/lib/settings/keypad-layout';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { getDisplayValue, getKeyCenter, longPressKey, sendKeypadTouch, typeKeys } from '../../support/keypad';
import { pressControl } from '../../support/press-control';
import { renderApp } from '../../support/render-app';

const SWAPPED_LAYOUT = swapKeys(DEFAULT_KEYPAD_LAYOUT, 'divide', '7');

const getLayout = () => screen.getAllByTestId(/^key-/).map((key) => key.props.testID.replace('key-', ''));
const activateKey = (name) => fireEvent(screen.getByRole('button', { name }), 'accessibilityTap');

function renderWithLayout(keypadLayout) {
  return renderApp({ records: { settings: { ...DEFAULT_SETTINGS, keypadLayout } } });
}

test('acceptance check 8: Keypad layout', async () => {
  const app = await renderApp();
  const [source, target] = [getKeyCenter('divide'), getKeyCenter('7')];
  await longPressKey('5');
  await sendKeypadTouch('Down', source);
  await sendKeypadTouch('Move', target);
  await sendKeypadTouch('Up', target);
  await pressControl('Done');
  await app.relaunch();
  expect(getLayout()).toEqual(SWAPPED_LAYOUT);
});

test('a long-press does not type its key', async () => {
  await renderApp();
  await longPressKey('5');
  await pressControl('Done');
  expect(getDisplayValue()).toBe('0');
});

test('selecting two keys swaps them', async () => {
  await renderApp({ url: '/?mode=edit-keypad' });
  activateKey('Divide');
  activateKey('7');
  expect(getLayout()).toEqual(SWAPPED_LAYOUT);
});

test('Back discards the changes', async () => {
  await renderApp({ url: '/?mode=edit-keypad' });
  activateKey('Divide');
  activateKey('7');
  await pressControl('Back');
  expect(getLayout()).toEqual(DEFAULT_KEYPAD_LAYOUT);
});

test('Reset restores the default layout', async () => {
  await renderWithLayout(SWAPPED_LAYOUT);
  await longPressKey('5');
  await pressControl('Reset');
  await pressControl('Done');
  expect(getLayout()).toEqual(DEFAULT_KEYPAD_LAYOUT);
});

test('the optional key can become 00', async () => {
  await renderApp({ url: '/?mode=edit-keypad' });
  await pressControl('Double zero', 'radio');
  await pressControl('Done');
  await typeKeys('5Z');
  expect(getDisplayValue()).toBe('500');
});

test('a stored layout that lacks a required key falls back to the default', async () => {
  await renderWithLayout(SWAPPED_LAYOUT.map((keyId) => (keyId === 'equals' ? 'negate' : keyId)));
  expect(getLayout()).toEqual(DEFAULT_KEYPAD_LAYOUT);
});
