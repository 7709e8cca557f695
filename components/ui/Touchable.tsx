import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from '@/constants/tokens';

export type TouchableProps = Omit<PressableProps, 'style' | 'accessibilityLabel'> & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a labelled target of at least 44 points that dims while pressed. */
export function Touchable({ style, role = 'button', disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
