import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';
import { GUTTER, MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';

// Keeps the message under the focused field above the keyboard. Landscape has room only for the field.
const KEYBOARD_CLEARANCE = { portrait: 64, landscape: SPACE.sm };

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ children, ...props }: KeyboardAwareScrollViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={width > height ? KEYBOARD_CLEARANCE.landscape : KEYBOARD_CLEARANCE.portrait}
      keyboardShouldPersistTaps="handled"
      {...props}
    >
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
