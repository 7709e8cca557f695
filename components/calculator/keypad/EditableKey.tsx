import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import type { KeyId } from '@/constants/keys';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { useIsAnimationEnabled } from '@/context/settings';
import { getKeyOrigin, type KeypadGeometry } from '@/lib/calculator/keypad-geometry';
import { getKeyAccessibilityProps } from './key-accessibility';
import { KeyFace, useKeyRadius } from './KeyFace';
import type { KeyTouch } from './use-keypad-gesture';

const WIGGLE_KEYFRAMES = {
  from: { transform: [{ rotate: '-1.6deg' }] },
  to: { transform: [{ rotate: '1.6deg' }] },
};

type Props = {
  keyId: KeyId;
  index: number;
  geometry: KeypadGeometry;
  touch: SharedValue<KeyTouch | null>;
  isSelected: boolean;
  onSelect: () => void;
};

/** A key in edit mode: it wiggles, follows a drag and slides to a new index. */
export function EditableKey({ keyId, index, geometry, touch, isSelected, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const isAnimationEnabled = useIsAnimationEnabled();
  const borderRadius = useKeyRadius(geometry.keyHeight);
  const positionStyle = useAnimatedStyle(() => {
    const current = touch.get();
    const offset = current?.keyIndex === index ? current.drag?.offset : undefined;
    const { x, y } = getKeyOrigin(geometry, index);
    const timing = { duration: isAnimationEnabled ? TRANSITION_DURATION_MS : 0 };
    return {
      zIndex: offset ? 1 : 0,
      opacity: current?.drag?.targetIndex === index ? 0.35 : 1,
      transform: [
        { translateX: offset ? x + offset.x : withTiming(x, timing) },
        { translateY: offset ? y + offset.y : withTiming(y, timing) },
        { scale: withTiming(offset ? 1.08 : 1, timing) },
      ],
    };
  });
  const outlineStyle = useAnimatedStyle(() => {
    const current = touch.get();
    return { opacity: current?.keyIndex === index && current.drag ? 1 : 0 };
  });
  return (
    <Animated.View style={[styles.position, positionStyle]}>
      <Animated.View
        style={
          isAnimationEnabled && {
            animationName: WIGGLE_KEYFRAMES,
            // Different periods keep neighboring keys out of phase.
            animationDuration: 130 + (index % 3) * 17,
            animationDirection: 'alternate',
            animationIterationCount: 'infinite',
          }
        }
      >
        <KeyFace
          keyId={keyId}
          width={geometry.keyWidth}
          height={geometry.keyHeight}
          {...getKeyAccessibilityProps(keyId, onSelect)}
          accessibilityState={{ selected: isSelected }}
          accessibilityHint="Select two keys to swap them"
          style={isSelected && styles.selected}
        />
        <Animated.View style={[styles.dragOutline, { borderRadius }, outlineStyle]} />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  position: { position: 'absolute' },
  dragOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: palette.accent,
    boxShadow: '0 8px 18px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'none',
  },
  selected: { boxShadow: `0 0 0 2px ${palette.background}, 0 0 0 4px ${palette.accent}` },
}));
