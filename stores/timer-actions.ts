import {
  getAlertText,
  getRemainingMs,
  pauseTimer,
  resumeTimer,
  startTimer,
  type RunningTimer,
  type Timer,
  type TimerPlan,
  type TimerRecord,
} from '@/lib/timer/timer';
import type { Notifications } from '@/services/notifications';
import type { RecordStore } from './persistence/record-store';
import type { ToastStore } from './toast-store';

/** Each action changes the record at once and resolves when the notification matches it. None rejects. */
export type TimerActions = {
  start(plan: TimerPlan): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  reset(): Promise<void>;
  /** Schedules a running timer again, because permissions can change while the app is closed. */
  reschedule(): Promise<void>;
};

type Dependencies = { record: RecordStore<TimerRecord>; notifications: Notifications; toasts: ToastStore };

export function createTimerActions({ record, notifications, toasts }: Dependencies): TimerActions {
  const getTimer = (): Timer | null => record.getState().data.timer;
  const setTimer = (timer: Timer | null): void => record.update((data) => ({ ...data, timer }));

  function setIsBlocked(isNotificationBlocked: boolean): void {
    record.update((data) =>
      data.isNotificationBlocked === isNotificationBlocked ? data : { ...data, isNotificationBlocked },
    );
  }

  function getCountingTimer(): RunningTimer | null {
    const timer = getTimer();
    return timer?.status === 'running' && getRemainingMs(timer, Date.now()) > 0 ? timer : null;
  }

  async function scheduleNotification(permission: Promise<boolean>): Promise<void> {
    try {
      const isAllowed = await permission;
      // The timer may have been paused, reset or finished while the permission prompt was open.
      const timer = getCountingTimer();
      if (isAllowed && timer)
        await notifications.scheduleTimerAlert({ endsAt: timer.endsAt, ...getAlertText(timer) });
      setIsBlocked(!isAllowed);
    } catch {
      setIsBlocked(true);
    }
  }

  function cancelNotification(): Promise<void> {
    return notifications
      .cancelTimerAlert()
      .catch(() => toasts.show('The timer stopped, but its notification may still arrive.', 'error'));
  }

  async function reschedule(): Promise<void> {
    if (getCountingTimer()) await scheduleNotification(notifications.hasPermission());
  }

  return {
    start(plan) {
      setTimer(startTimer(plan, Date.now()));
      return scheduleNotification(notifications.requestPermission());
    },
    async pause() {
      const timer = getCountingTimer();
      if (!timer) return;
      setTimer(pauseTimer(timer, Date.now()));
      await cancelNotification();
    },
    resume() {
      const timer = getTimer();
      setTimer(timer && resumeTimer(timer, Date.now()));
      return reschedule();
    },
    reset() {
      setTimer(null);
      return cancelNotification();
    },
    reschedule,
  };
}
