import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { GUTTER, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { useStores } from '@/context/stores';
import { announceMessage } from './announce-message';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useFadeIn } from './use-fade-in';

const DURATIONS_MS = { info: 2500, error: 5000 };

// Below the header, so that a toast covers neither the keypad, the keyboard nor the Undo button.
const TOP_OFFSET = 60;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { toasts } = useStores();
  const toast = useStore(toasts, (state) => state.toast);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const fadeIn = useFadeIn();

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(toasts.dismiss, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  return (
    <Animated.View
      style={[styles.area, { top: insets.top + TOP_OFFSET }, width > height && styles.landscapeArea, fadeIn]}
    >
      <View role="alert" testID="toast" style={styles.toast}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'danger' : 'accent'} />
        <AppText variant="control" style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  area: {
    position: 'absolute',
    left: GUTTER + SPACE.sm,
    right: GUTTER + SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // In landscape, the keypad is on the right.
  landscapeArea: { right: '46%' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flexShrink: 1 },
}));
