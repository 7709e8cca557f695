import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message`. */
export function announceMessage(message: string): void {
  // Unless it is queued, VoiceOver drops a message that coincides with an activation or a focus change.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}
