import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { FIXED_COLORS } from '@/constants/palette';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE, TRANSITION_DURATION_MS } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { useIsAnimationEnabled } from '@/context/settings';
import { HistoryContent } from './HistoryContent';

// The sheet is tall enough for its search field to stay above the keyboard, so it never moves for it.
const SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

// In a taller window, the sheet leaves the calculator's header visible.
const MAX_SHORT_WINDOW_HEIGHT = 700;
const HEADER_HEIGHT = 64;

/** Mounted while open. `onClose` unmounts it. */
export function HistorySheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isAnimationEnabled = useIsAnimationEnabled();
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);

  function closeSheet(): void {
    Keyboard.dismiss();
    if (!isAnimationEnabled) return onClose();
    sheetRef.current?.close();
    setIsClosing(true);
  }

  // BottomSheet ignores `close` before its first layout, so its own `onClose` cannot be relied on here.
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(onClose, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, onClose]);

  useBackHandler(closeSheet, useIsFocused());

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label="History"
      onAccessibilityEscape={closeSheet}
      style={styles.overlay}
    >
      <BottomSheet
        ref={sheetRef}
        snapPoints={SNAP_POINTS}
        topInset={insets.top + (height > MAX_SHORT_WINDOW_HEIGHT ? HEADER_HEIGHT : SPACE.md)}
        enableDynamicSizing={false}
        enableOverDrag={false}
        // Removes the padding that the sheet reserves below the window for over-drag.
        overDragResistanceFactor={0}
        enablePanDownToClose
        animationConfigs={ANIMATION_CONFIG}
        overrideReduceMotion={isAnimationEnabled ? ReduceMotion.Never : ReduceMotion.Always}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // The default handle and background are announced as adjustable controls, which they are not.
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={Backdrop}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2) }}
      >
        <View style={styles.panel}>
          <View testID="history-handle" style={styles.handle} />
          <HistoryContent onClose={closeSheet} />
        </View>
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={styles.backdrop}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  overlay: { position: 'absolute', inset: 0 },
  backdrop: { backgroundColor: FIXED_COLORS.scrim },
  panel: {
    flex: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    backgroundColor: palette.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.full,
    backgroundColor: palette.border,
  },
}));
