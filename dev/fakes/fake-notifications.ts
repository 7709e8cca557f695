import type { Notifications, TimerNotification } from '@/services/notifications';

type FakeOptions = {
  /** The user's answer to the permission prompt. */
  isAllowed: boolean;
  requiresExactAlarmConsent: boolean;
};

export type FakeNotifications = Notifications &
  FakeOptions & {
    scheduled: TimerNotification | null;
    /** The names of the methods that were called, in order. */
    calls: (keyof Notifications)[];
  };

export function createFakeNotifications(options: Partial<FakeOptions> = {}): FakeNotifications {
  const fake: FakeNotifications = {
    isAllowed: true,
    requiresExactAlarmConsent: false,
    ...options,
    scheduled: null,
    calls: [],
    async hasPermission() {
      fake.calls.push('hasPermission');
      return fake.isAllowed;
    },
    async requestPermission() {
      fake.calls.push('requestPermission');
      return fake.isAllowed;
    },
    async scheduleTimerAlert(notification) {
      fake.calls.push('scheduleTimerAlert');
      fake.scheduled = notification;
    },
    async cancelTimerAlert() {
      fake.calls.push('cancelTimerAlert');
      fake.scheduled = null;
    },
    openPermissionSettings: async () => void fake.calls.push('openPermissionSettings'),
    openExactAlarmSettings: async () => void fake.calls.push('openExactAlarmSettings'),
  };
  return fake;
}
