import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Vibration } from 'react-native';
import { useRecord, useStores } from '@/context/stores';
import { createFakeNotifications } from '@/dev/fakes/fake-notifications';
import { pressControl } from '../support/press-control';
import { advanceTime, renderApp } from '../support/render-app';

// Screens, tool pages and the calculator's parts all call one of these hooks, so the calls count their renders.
jest.mock('@/context/stores', () => {
  const actual = jest.requireActual('@/context/stores');
  return { ...actual, useStores: jest.fn(actual.useStores), useRecord: jest.fn(actual.useRecord) };
});

const TIMER_URL = '/tools?tool=egg-timer';
const JAMMY_MS = 420_000;
const ALERT_TITLE = 'Your eggs are ready';

async function openTimer(notifications = createFakeNotifications()) {
  return { ...(await renderApp({ url: TIMER_URL, services: { notifications } })), notifications };
}

async function startTimer(notifications?) {
  const app = await openTimer(notifications);
  await pressControl('Start');
  return app;
}

/** Moves the clock without running timeouts, as for a suspended app. */
function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function returnToForeground() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

const getClock = () => screen.getByTestId('timer-clock', { includeHiddenElements: true });
const countCalls = (notifications, name) => notifications.calls.filter((call) => call === name).length;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
});

describe('before the start', () => {
  test('the notification service is not used', async () => {
    const { notifications } = await openTimer();
    await returnToForeground();
    expect(notifications.calls).toEqual([]);
  });

  test('the choices set the time and survive a relaunch', async () => {
    const app = await openTimer();
    await pressControl(/^Soft/);
    // The size is found by its label, because a doneness tile also has the text "Medium".
    fireEvent.press(screen.getByLabelText('Medium'));
    await pressControl('Room');
    await app.relaunch();
    expect(getClock()).toHaveTextContent('4:35');
  });

  test.each([
    ['0', 'Enter at least 1 second.'],
    ['100', 'Enter a whole number from 0 to 99.'],
  ])('a custom time of %s minutes cannot start and says why', async (minutes, expectedMessage) => {
    await openTimer();
    await pressControl('Custom time');
    fireEvent.changeText(screen.getByLabelText('Minutes'), minutes);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getClock()).toHaveTextContent('—');
    expect(screen.getByLabelText('Start')).toBeDisabled();
  });
});

describe('the countdown', () => {
  test('follows the clock', async () => {
    await startTimer();
    await advanceTime(3000);
    expect(getClock()).toHaveTextContent('6:57');
  });

  test('writes nothing while it ticks', async () => {
    const { storage } = (await startTimer()).services;
    await advanceTime(1000);
    const writeCount = storage.writes.length;
    await advanceTime(5000);
    expect(storage.writes).toHaveLength(writeCount);
  });

  test('re-renders neither the page nor the calculator behind it', async () => {
    await startTimer();
    await advanceTime(1000);
    const countHookCalls = () => useStores.mock.calls.length + useRecord.mock.calls.length;
    const initialCount = countHookCalls();
    await advanceTime(5000);
    expect(initialCount).toBeGreaterThan(0);
    expect(countHookCalls()).toBe(initialCount);
  });

  test('stands still while paused', async () => {
    await startTimer();
    await advanceTime(2000);
    await pressControl('Pause');
    await advanceTime(60_000);
    expect(getClock()).toHaveTextContent('6:58');
  });

  test('is right after time in the background', async () => {
    await startTimer();
    skipTime(119_000);
    await advanceTime(1000);
    expect(getClock()).toHaveTextContent('5:00');
  });

  test('is right after a force-quit', async () => {
    const app = await startTimer();
    skipTime(120_000);
    await app.relaunch();
    expect(getClock()).toHaveTextContent('5:00');
  });

  test('shows on the calculator, and opens the timer from there', async () => {
    const app = await (await startTimer()).relaunch('/');
    await pressControl('Egg timer, 7 minutes left');
    expect(app.getPathname()).toBe('/tools');
    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  });
});

describe('the notification', () => {
  test('is scheduled once, for the end', async () => {
    const { notifications } = await startTimer();
    expect(notifications.calls).toEqual(['requestPermission', 'scheduleTimerAlert']);
    expect(notifications.scheduled).toMatchObject({ endsAt: Date.now() + JAMMY_MS, title: ALERT_TITLE });
  });

  test.each(['Pause', 'Reset'])('is canceled by %s', async (label) => {
    const { notifications } = await startTimer();
    await pressControl(label);
    expect(notifications.scheduled).toBeNull();
  });

  test('is scheduled for the new end by Resume', async () => {
    const { notifications } = await startTimer();
    skipTime(20_000);
    await pressControl('Pause');
    skipTime(60_000);
    await pressControl('Resume');
    expect(notifications.scheduled.endsAt).toBe(Date.now() + JAMMY_MS - 20_000);
  });

  test('is not scheduled if the timer is reset while the permission prompt is open', async () => {
    const notifications = createFakeNotifications();
    let answerPrompt;
    notifications.requestPermission = () => new Promise((resolve) => (answerPrompt = resolve));
    await startTimer(notifications);
    await pressControl('Reset');
    await act(async () => answerPrompt(true));
    expect(notifications.scheduled).toBeNull();
  });

  test('is not scheduled without permission, and the page says so', async () => {
    const { notifications } = await startTimer(createFakeNotifications({ isAllowed: false }));
    expect(notifications.scheduled).toBeNull();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('is scheduled on the return from granting permission in the system settings', async () => {
    const { notifications } = await startTimer(createFakeNotifications({ isAllowed: false }));
    await pressControl(/^Notifications are off/);
    notifications.isAllowed = true;
    await returnToForeground();
    expect(notifications.calls).toContain('openPermissionSettings');
    expect(notifications.scheduled).not.toBeNull();
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('that fails to be scheduled is reported on the page', async () => {
    const notifications = createFakeNotifications();
    notifications.scheduleTimerAlert = () => Promise.reject(new Error('Scheduling failed'));
    await startTimer(notifications);
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('Android’s exact alarm permission', () => {
  const createAndroidNotifications = () => createFakeNotifications({ requiresExactAlarmConsent: true });

  test('is explained at the first start only', async () => {
    const app = await startTimer(createAndroidNotifications());
    await pressControl('Not now');
    await pressControl('Reset');
    await app.relaunch();
    await pressControl('Start');
    expect(screen.queryByText('Get the alert on time')).toBeNull();
  });

  test('opens the system page, and the return schedules the notification again', async () => {
    const { notifications } = await startTimer(createAndroidNotifications());
    await pressControl('Open settings');
    expect(notifications.calls.at(-1)).toBe('openExactAlarmSettings');
    await returnToForeground();
    expect(countCalls(notifications, 'scheduleTimerAlert')).toBeGreaterThan(1);
  });

  test('is not mentioned when notifications are refused', async () => {
    await startTimer(createFakeNotifications({ requiresExactAlarmConsent: true, isAllowed: false }));
    expect(screen.queryByText(/Alarms & reminders/)).toBeNull();
  });
});

describe('the in-app alert', () => {
  async function finishTimer() {
    skipTime(JAMMY_MS - 1000);
    await advanceTime(1000);
  }

  test('appears once on another screen and vibrates, also without permission', async () => {
    const app = await startTimer(createFakeNotifications({ isAllowed: false }));
    await app.relaunch('/settings');
    await finishTimer();
    expect(screen.getAllByText(ALERT_TITLE)).toHaveLength(1);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('appears without vibration on a return long after the end, with the clock at zero', async () => {
    const app = await startTimer();
    skipTime(JAMMY_MS + 3_600_000);
    await app.relaunch();
    expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();
    expect(getClock()).toHaveTextContent('0:00');
    expect(Vibration.vibrate).not.toHaveBeenCalled();
  });

  test('ignores a tap that was meant for the screen behind it', async () => {
    await startTimer();
    await finishTimer();
    await pressControl('Done');
    expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();
  });

  test('does not return after it is dismissed', async () => {
    const app = await startTimer();
    await finishTimer();
    await advanceTime(1000);
    await pressControl('Done');
    await app.relaunch();
    expect(screen.queryByText(ALERT_TITLE)).toBeNull();
    expect(getClock()).toHaveTextContent('7:00');
  });
});
