import { fireEvent, screen } from '@testing-library/react-native';
import { GERMAN_LOCALE } from '@/dev/fakes/fake-services';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { getLastAnnouncement } from '../../support/announcements';
import { getDisplayValue, getKeyCenter, sendKeypadTouch, typeKeys } from '../../support/keypad';
import { pressControl } from '../../support/press-control';
import { advanceTime, renderApp } from '../../support/render-app';

test('acceptance check 1: Precedence', async () => {
  await renderApp();
  await typeKeys('2+3×4=');
  expect(getDisplayValue()).toBe('14');
});

test('acceptance check 2: Continue or start fresh', async () => {
  await renderApp();
  await typeKeys('2+3×4=+1=');
  expect(getDisplayValue()).toBe('15');
  await typeKeys('7');
  expect(getDisplayValue()).toBe('7');
});

test('acceptance check 3: Repeat "="', async () => {
  await renderApp();
  await typeKeys('5+3');
  for (const expected of ['8', '11', '14']) {
    await typeKeys('=');
    expect(getDisplayValue()).toBe(expected);
  }
});

test('acceptance check 4: Percent', async () => {
  await renderApp();
  await typeKeys('200+10%=');
  expect(getDisplayValue()).toBe('220');
  await typeKeys('200×10%=');
  expect(getDisplayValue()).toBe('20');
});

test('an unfinished expression continues after a relaunch', async () => {
  const app = await renderApp();
  await typeKeys('12×(3+');
  await app.relaunch();
  await typeKeys('4=');
  expect(getDisplayValue()).toBe('84');
});

test('the display and the decimal key follow the device locale', async () => {
  await renderApp({ services: { locale: { getLocale: () => GERMAN_LOCALE } } });
  await typeKeys('1234.5');
  expect(getDisplayValue()).toBe('1.234,5');
  expect(screen.getByTestId('key-decimal')).toHaveTextContent(',');
});

test('fixed decimal places round the display and keep the value', async () => {
  await renderApp({ records: { settings: { ...DEFAULT_SETTINGS, decimalPlaces: 2 } } });
  await typeKeys('10÷3=');
  expect(getDisplayValue()).toBe('3.33');
  await typeKeys('×3=');
  expect(getDisplayValue()).toBe('10.00');
});

test.each([
  ['6×7=', '42'],
  ['6÷0=', 'Error'],
])('a screen reader announces the outcome of %s', async (keys, expected) => {
  await renderApp();
  await typeKeys(keys);
  expect(getLastAnnouncement()).toEqual(expected);
});

test('a screen reader can activate a key', async () => {
  await renderApp();
  fireEvent(screen.getByRole('button', { name: '7' }), 'accessibilityAction');
  expect(getDisplayValue()).toBe('7');
});

test('overlapping thumbs type in touch-down order, whichever lifts first', async () => {
  await renderApp();
  await sendKeypadTouch('Down', getKeyCenter('1'), 0);
  await sendKeypadTouch('Down', getKeyCenter('2'), 1);
  await sendKeypadTouch('Up', getKeyCenter('2'), 1);
  await sendKeypadTouch('Up', getKeyCenter('1'), 0);
  expect(getDisplayValue()).toBe('12');
});

test('a touch that the system cancels types nothing', async () => {
  await renderApp();
  await sendKeypadTouch('Down', getKeyCenter('1'));
  await sendKeypadTouch('Cancelled', getKeyCenter('1'));
  await typeKeys('2');
  expect(getDisplayValue()).toBe('2');
});

test.each([
  [true, ['key']],
  [false, []],
])('with haptics set to %s, touch-down plays %j', async (haptics, expected) => {
  const { services } = await renderApp({ records: { settings: { ...DEFAULT_SETTINGS, haptics } } });
  await sendKeypadTouch('Down', getKeyCenter('1'));
  expect(services.haptics.effects).toEqual(expected);
});

test('a dismissed hint stays dismissed after a relaunch', async () => {
  const app = await renderApp();
  await pressControl(/^Swipe the keypad/);
  await app.relaunch();
  expect(screen.queryByText(/^Swipe the keypad/)).toBeNull();
  expect(screen.getByText(/^Hold any key/)).toBeOnTheScreen();
});

test('an unknown deep link lands on the calculator', async () => {
  const app = await renderApp({ url: '/no/such/screen' });
  await advanceTime();
  expect(app.getPathname()).toBe('/');
});
