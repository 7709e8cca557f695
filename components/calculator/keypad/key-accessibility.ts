import { Platform, type ViewProps } from 'react-native';
import type { KeyId } from '@/constants/keys';
import { describeKey } from './key-descriptions';

/** Makes a key a button for screen readers, which activate it without the keypad's gesture. */
export function getKeyAccessibilityProps(keyId: KeyId, onActivate: () => void): ViewProps {
  return {
    testID: `key-${keyId}`,
    accessible: true,
    role: 'button',
    accessibilityLabel: describeKey(keyId).accessibilityLabel,
    // VoiceOver calls onAccessibilityTap; TalkBack sends the activate action, which iOS would list as a custom one.
    onAccessibilityTap: onActivate,
    accessibilityActions: Platform.OS === 'android' ? [{ name: 'activate' }] : undefined,
    onAccessibilityAction: onActivate,
  };
}
