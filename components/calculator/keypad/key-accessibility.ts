import type { ViewProps } from 'react-native';
import type { KeyId } from '@/constants/keys';
import { describeKey } from './key-descriptions';

/** Makes a key a button for screen readers, which activate it without the keypad's gesture. */
export function getKeyAccessibilityProps(keyId: KeyId, onActivate: () => void): ViewProps {
  return {
    testID: `key-${keyId}`,
    accessible: true,
    role: 'button',
    accessibilityLabel: describeKey(keyId).accessibilityLabel,
    // VoiceOver calls onAccessibilityTap; TalkBack sends the activate action.
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}
