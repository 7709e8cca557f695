import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';
import { GUTTER, MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';

// Keeps the message under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 64;

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ children, ...props }: KeyboardAwareScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled" {...props}>
      <View style={contentStyles.column}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** `column` also serves as the contentContainerStyle of a virtualized list. */
export const contentStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACE.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xl,
  },
});
