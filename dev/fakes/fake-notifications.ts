import type { Notifications } from '@/services/notifications';

export function createFakeNotifications(): Notifications {
  return { requestPermission: async () => true };
}
