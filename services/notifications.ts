import * as ExpoNotifications from 'expo-notifications';

export type Notifications = {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
};

export const deviceNotifications: Notifications = {
  requestPermission: async () => (await ExpoNotifications.requestPermissionsAsync()).granted,
};
