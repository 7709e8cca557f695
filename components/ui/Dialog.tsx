import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS } from '@/constants/palette';
import { GUTTER, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook, PaletteContext, usePalette } from '@/context/palette';
import { AppText } from './AppText';
import { FocusedHeading } from './FocusedHeading';
import { useHideScreens } from './OverlayHost';
import { useBackHandler } from './use-back-handler';
import { useFadeIn } from './use-fade-in';

type Props = {
  title: string;
  message?: string;
  /** Called by Android's back button, the screen reader's escape gesture and a tap outside. */
  onClose: () => void;
  placement?: 'center' | 'bottom';
  /** Stays visible under the scrolling body. */
  footer?: ReactNode;
  /** Rendered through a portal: the state of a text input must live in a component inside the dialog. */
  children?: ReactNode;
};

/** A modal panel, shown while it is mounted. */
export function Dialog(props: Props): ReactNode {
  const palette = usePalette();
  return (
    <Portal>
      <PaletteContext value={palette}>
        <DialogPanel {...props} />
      </PaletteContext>
    </Portal>
  );
}

/** For a component that is itself inside a Portal because it holds the state of a text input. */
export function DialogPanel({
  title,
  message,
  onClose,
  placement = 'center',
  footer,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeIn = useFadeIn();
  useHideScreens();
  useBackHandler(onClose);
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  // In landscape, the keyboard leaves room only for an input and the footer.
  const isHeadingHidden = isKeyboardVisible && width > height && message === undefined;
  const paddingBottom = isKeyboardVisible ? SPACE.xs : insets.bottom + SPACE.md;
  return (
    <Animated.View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.scrim, fadeIn]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={[styles.area, styles[placement], { paddingTop: insets.top + SPACE.md, paddingBottom }]}>
          <View style={styles.panel}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              <FocusedHeading key={title} style={[styles.heading, isHeadingHidden && styles.hidden]}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
              </FocusedHeading>
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** `button` makes the buttons of a footer share its width. `rows` lets ListRow reach the panel's edges. */
export const dialogStyles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
  rows: { marginHorizontal: -SPACE.lg },
});

const useStyles = createStyleHook((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: FIXED_COLORS.scrim },
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  area: { flex: 1, alignItems: 'center', paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  body: { gap: SPACE.md, padding: SPACE.lg, paddingTop: 20 },
  hidden: { display: 'none' },
  heading: { gap: SPACE.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs },
}));
