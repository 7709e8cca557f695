import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

export type HapticEffect = 'key' | 'long-press' | 'success';

export type Haptics = { play(effect: HapticEffect): void };

function playOnAndroid(effect: HapticEffect): Promise<void> {
  const { Keyboard_Tap, Long_Press } = ExpoHaptics.AndroidHaptics;
  return ExpoHaptics.performAndroidHapticsAsync(effect === 'key' ? Keyboard_Tap : Long_Press);
}

function playOnIos(effect: HapticEffect): Promise<void> {
  if (effect === 'success')
    return ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success);
  const { Light, Medium } = ExpoHaptics.ImpactFeedbackStyle;
  return ExpoHaptics.impactAsync(effect === 'key' ? Light : Medium);
}

export const deviceHaptics: Haptics = {
  play(effect) {
    const playback = Platform.OS === 'android' ? playOnAndroid(effect) : playOnIos(effect);
    // A device without a haptic engine rejects; the action that caused the feedback is unaffected.
    playback.catch(() => {});
  },
};
