import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { createStyleHook } from '@/context/palette';
import { getKeyOrigin, type KeypadGeometry } from '@/lib/calculator/keypad-geometry';
import { useKeyRadius } from './KeyFace';
import type { KeyTouch } from './use-keypad-gesture';

const PRESSED_OPACITY = 0.3;

type Props = { geometry: KeypadGeometry; touch: SharedValue<KeyTouch | null>; isEditing: boolean };

/** Marks the pressed key, or the drop target while editing. It moves on the UI thread, so no key re-renders. */
export function KeyHighlight({ geometry, touch, isEditing }: Props): ReactNode {
  const styles = useStyles();
  const borderRadius = useKeyRadius(geometry.keyHeight);
  const animatedStyle = useAnimatedStyle(() => {
    const current = touch.get();
    const index = (isEditing ? current?.drag?.targetIndex : current?.keyIndex) ?? null;
    const { x, y } = getKeyOrigin(geometry, index ?? 0);
    const visibleOpacity = isEditing ? 1 : PRESSED_OPACITY;
    return {
      opacity: index === null ? 0 : visibleOpacity,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  return (
    <Animated.View
      style={[
        styles.highlight,
        isEditing ? styles.dropTarget : styles.pressed,
        { width: geometry.keyWidth, height: geometry.keyHeight, borderRadius },
        animatedStyle,
      ]}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  highlight: { position: 'absolute', pointerEvents: 'none' },
  pressed: { backgroundColor: palette.inputBorder },
  dropTarget: { borderWidth: 2, borderStyle: 'dashed', borderColor: palette.accent },
}));
