import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  AndroidImportance,
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import appConfig from '@/app.json';

const TIMER_NOTIFICATION_ID = 'egg-timer';
const TIMER_CHANNEL_ID = 'timer';
const ANDROID_14_API_LEVEL = 34;

export type TimerNotification = { endsAt: number; title: string; body: string };

export type Notifications = {
  /** True where the system may deliver a notification late until the user allows exact alarms. */
  requiresExactAlarmConsent: boolean;
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it has not been answered. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled notification. While the app is in the foreground it plays only its sound. */
  scheduleTimerAlert(notification: TimerNotification): Promise<void>;
  /** Removes the timer's notification, whether it is scheduled or delivered. */
  cancelTimerAlert(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
};

// expo-notifications is slow to evaluate. Only these methods refer to it, so inlineRequires defers it.
export const deviceNotifications: Notifications = {
  requiresExactAlarmConsent: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,

  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 and later show the prompt only after a channel exists.
    await setNotificationChannelAsync(TIMER_CHANNEL_ID, {
      name: 'Egg timer',
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
  },

  async scheduleTimerAlert({ endsAt, title, body }) {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: false,
        shouldShowList: false,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await scheduleNotificationAsync({
      identifier: TIMER_NOTIFICATION_ID,
      content: { title, body, sound: true, priority: AndroidNotificationPriority.MAX },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        // iOS truncates the date to a second, which would deliver the notification early.
        date: Math.ceil(endsAt / 1000) * 1000,
        channelId: TIMER_CHANNEL_ID,
      },
    });
  },

  async cancelTimerAlert() {
    await cancelScheduledNotificationAsync(TIMER_NOTIFICATION_ID);
    await dismissNotificationAsync(TIMER_NOTIFICATION_ID);
  },

  openPermissionSettings: () => Linking.openSettings(),

  async openExactAlarmSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${appConfig.expo.android.package}`,
    });
  },
};
