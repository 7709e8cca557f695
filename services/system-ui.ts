import { AccessibilityInfo, Appearance, type View } from 'react-native';
import type { ColorScheme } from '@/constants/palette';

export type SystemUi = {
  /** Sets the scheme of date pickers, share sheets and the iOS keyboard. null follows the device. */
  setColorScheme(scheme: ColorScheme | null): void;
  focusScreenReader(view: View): void;
};

export const deviceSystemUi: SystemUi = {
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
  focusScreenReader: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
