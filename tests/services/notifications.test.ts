import * as IntentLauncher from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { deviceNotifications } from '@/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { MAX: 'max' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

const { scheduleNotificationAsync, setNotificationChannelAsync, requestPermissionsAsync } = ExpoNotifications;

async function scheduleAlert(endsAt = 60_000) {
  await deviceNotifications.scheduleTimerAlert({ endsAt, title: 'Title', body: 'Body' });
  return scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('the channel is created before the permission prompt', async () => {
  await deviceNotifications.requestPermission();
  const [channelOrder] = setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(requestPermissionsAsync.mock.invocationCallOrder[0]);
});

test('a refused prompt resolves to false', async () => {
  expect(await deviceNotifications.requestPermission()).toBe(false);
});

test('the notification uses the created channel', async () => {
  await deviceNotifications.requestPermission();
  expect((await scheduleAlert()).trigger.channelId).toBe(setNotificationChannelAsync.mock.lastCall[0]);
});

test('the end time is rounded up to a second', async () => {
  expect((await scheduleAlert(60_001)).trigger.date).toBe(61_000);
});

test('a second notification has the identifier of the first, so it replaces it', async () => {
  const identifiers = [(await scheduleAlert(1000)).identifier, (await scheduleAlert(2000)).identifier];
  expect(identifiers).toEqual(['egg-timer', 'egg-timer']);
});

test('in the foreground the notification plays its sound without a second alert', async () => {
  await scheduleAlert();
  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: true,
  });
});

test('canceling removes both the scheduled and the delivered notification', async () => {
  await deviceNotifications.cancelTimerAlert();
  expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('egg-timer');
  expect(ExpoNotifications.dismissNotificationAsync).toHaveBeenCalledWith('egg-timer');
});

test('the exact alarm page opens for this app', async () => {
  await deviceNotifications.openExactAlarmSettings();
  expect(IntentLauncher.startActivityAsync).toHaveBeenCalledWith(
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    {
      data: 'package:app.sumdeck.calculator',
    },
  );
});
