import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getDisplayValue, typeKeys } from '../../support/keypad';
import { pressControl } from '../../support/press-control';
import { renderApp } from '../../support/render-app';

const openClipboardMenu = () => fireEvent(screen.getByHintText('Opens copy and paste'), 'longPress');

async function pasteText({ services }, text) {
  services.clipboard.text = text;
  openClipboardMenu();
  await pressControl('Paste');
}

test('a key acts where the expression was tapped', async () => {
  await renderApp();
  await typeKeys('20+5');
  act(() => fireGestureHandler(getByGestureTestId('expression-tap'), [{ x: 0, y: 0 }]));
  await typeKeys('1');
  expect(getDisplayValue()).toBe('125');
});

test('a screen reader can move the caret', async () => {
  await renderApp();
  await typeKeys('13');
  fireEvent(screen.getByTestId('display-expression'), 'accessibilityAction', {
    nativeEvent: { actionName: 'previous' },
  });
  await typeKeys('2');
  expect(getDisplayValue()).toBe('123');
});

test.each([
  ['Copy result', '-2469'],
  ['Copy expression', '−1234.5 × 2'],
])('%s copies %s', async (action, expected) => {
  const { services } = await renderApp();
  await typeKeys('−1234.5×2=');
  openClipboardMenu();
  await pressControl(action);
  expect(services.clipboard.text).toBe(expected);
});

test('Paste inserts a formatted amount', async () => {
  await pasteText(await renderApp(), '$1,234.50\n');
  expect(getDisplayValue()).toBe('1,234.5');
});

test('Paste names the cause when it refuses text', async () => {
  await pasteText(await renderApp(), '12 eggs');
  expect(screen.getByText('Can’t paste. “eggs” isn’t a number or an operator.')).toBeOnTheScreen();
});

test('opening the menu does not read the clipboard', async () => {
  const { services } = await renderApp();
  openClipboardMenu();
  expect(services.clipboard.readCount).toBe(0);
});
