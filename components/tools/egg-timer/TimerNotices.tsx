import type { ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/services';
import { useRecord, useStores } from '@/context/stores';
import { TIMER_RECORD } from '@/lib/timer/timer';

function useOpenSystemSettings(): (page: 'openPermissionSettings' | 'openExactAlarmSettings') => void {
  const { notifications } = useServices();
  const { toasts } = useStores();
  return (page) => {
    notifications[page]().catch(() => toasts.show('Couldn’t open your device’s settings.', 'error'));
  };
}

/** Says how the user will be alerted, and links to the system setting that would improve it. */
export function AlertStatusRow(): ReactNode {
  const { requiresExactAlarmConsent } = useServices().notifications;
  const { isNotificationBlocked } = useRecord(TIMER_RECORD).data;
  const openSettings = useOpenSystemSettings();
  if (isNotificationBlocked) {
    return (
      <ListRow
        icon="notifications-off-outline"
        title="Notifications are off"
        subtitle="You’ll get an alert only while Sumdeck is open. Tap to turn them on."
        onPress={() => openSettings('openPermissionSettings')}
      />
    );
  }
  // The app cannot read this permission, so the row stays after the user has granted it.
  if (requiresExactAlarmConsent) {
    return (
      <ListRow
        icon="alarm-outline"
        title="Alarms & reminders"
        subtitle="Keep this allowed, or the notification can arrive late."
        onPress={() => openSettings('openExactAlarmSettings')}
      />
    );
  }
  return (
    <ListRow
      icon="notifications-outline"
      title="We’ll notify you"
      subtitle="The timer keeps going if you leave the app."
    />
  );
}

/** Explains Android's exact alarm permission once. TimerAlert reschedules when the user returns from the settings. */
export function ExactAlarmPrompt(): ReactNode {
  const { requiresExactAlarmConsent } = useServices().notifications;
  const { data, update } = useRecord(TIMER_RECORD);
  const openSettings = useOpenSystemSettings();
  if (!requiresExactAlarmConsent || data.isNotificationBlocked || data.hasExplainedExactAlarms) return null;
  return (
    <ConfirmDialog
      title="Get the alert on time"
      message="Your timer is running. Android can delay its notification by up to an hour unless you allow “Alarms & reminders” for Sumdeck."
      confirmLabel="Open settings"
      cancelLabel="Not now"
      onConfirm={() => openSettings('openExactAlarmSettings')}
      onClose={() => update((current) => ({ ...current, hasExplainedExactAlarms: true }))}
    />
  );
}
