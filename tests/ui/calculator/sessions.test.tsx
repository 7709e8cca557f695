import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSessionRecords } from '@/dev/sample-data/sessions';
import { getSlotLabels, typeKeys } from '../../support/keypad';
import { pressControl } from '../../support/press-control';
import { advanceTime, renderApp } from '../../support/render-app';

const records = createSessionRecords([{ name: 'Kitchen' }, { name: 'Garden' }]);

async function swipeDisplay(translationX) {
  act(() => fireGestureHandler(getByGestureTestId('session-swipe'), [{ translationX, velocityX: 0 }]));
  await advanceTime(300);
}

const getSessionLabel = () => screen.getByRole('button', { name: /^Session:/ }).props.accessibilityLabel;

async function saveName(name) {
  fireEvent.changeText(screen.getByLabelText('Session name'), name);
  await pressControl('Save');
}

test('acceptance check 9: Sessions', async () => {
  await renderApp({ isPremium: true, records });
  await swipeDisplay(-400);
  await typeKeys('6×7');
  await pressControl('Memory add');
  await swipeDisplay(400);
  expect(getSlotLabels()[0]).toBe('Slot 1: 0');
  await pressControl('History');
  expect(screen.getByText('No calculations yet.')).toBeOnTheScreen();
  await pressControl(/^Close/);
  await advanceTime(500);

  await swipeDisplay(-400);
  expect(getSlotLabels()[0]).toBe('Slot 1: 42');

  await pressControl(/^Session:/);
  await pressControl('Delete Kitchen');
  await pressControl('Delete');
  await pressControl('Delete Garden');
  expect(screen.getByText('Your only session can’t be deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Garden, 42/ })).toBeOnTheScreen();
});

test('a short swipe stays on the session', async () => {
  await renderApp({ isPremium: true, records });
  await swipeDisplay(-30);
  expect(getSessionLabel()).toBe('Session: Kitchen');
});

test('the selected session is active after a relaunch', async () => {
  const app = await renderApp({ isPremium: true, records });
  await swipeDisplay(-400);
  await app.relaunch();
  expect(getSessionLabel()).toBe('Session: Garden');
});

test('a long-press on the name opens the switcher', async () => {
  const app = await renderApp();
  fireEvent(screen.getByRole('button', { name: 'Session: Main' }), 'longPress');
  expect(app.getPathname()).toBe('/sessions');
});

test('a new session becomes the active one', async () => {
  await renderApp({ isPremium: true, url: '/sessions' });
  await pressControl('New session');
  await saveName('  Roof ');
  expect(getSessionLabel()).toBe('Session: Roof');
});

test('a session can be renamed', async () => {
  await renderApp({ url: '/sessions' });
  await pressControl('Rename Main');
  await saveName('Roof');
  expect(screen.getByRole('button', { name: /^Roof, 0/ })).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(31), 'Too long: 31 / 30'],
])('the name %j is refused', async (name, message) => {
  await renderApp({ url: '/sessions' });
  await pressControl('Rename Main');
  await saveName(name);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a second session on the free tier leads to Upgrade', async () => {
  const app = await renderApp({ url: '/sessions' });
  await pressControl('New session');
  expect(app.getPathname()).toBe('/upgrade');
});

test('an eleventh session is refused with the limit', async () => {
  const tenSessions = createSessionRecords(
    Array.from({ length: 10 }, (_, index) => ({ name: `Job ${index}` })),
  );
  await renderApp({ isPremium: true, url: '/sessions', records: tenSessions });
  await pressControl('New session');
  expect(screen.getByText(/^You can have up to 10 sessions/)).toBeOnTheScreen();
});

test('after a downgrade, another session is kept and leads to Upgrade', async () => {
  const app = await renderApp({ url: '/sessions', records });
  await pressControl('Garden, 0, premium');
  expect(app.getPathname()).toBe('/upgrade');
});
