import { AccessibilityInfo, Platform } from 'react-native';

export function getLastAnnouncement() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  const announce = Platform.OS === 'ios' ? announceForAccessibilityWithOptions : announceForAccessibility;
  return announce.mock.lastCall?.[0];
}
