import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS, TRANSITION_DURATION_MS } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { useIsAnimationEnabled } from '@/context/settings';

const THUMB_TRAVEL = 20;

/** The indicator of a switch. The enclosing row is the control, so the whole row is the touch target. */
export function Toggle({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const transitionDuration = useIsAnimationEnabled() ? TRANSITION_DURATION_MS : 0;
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          {
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.inset,
  },
  trackOn: { borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full, backgroundColor: palette.inputBorder },
  thumbOn: { backgroundColor: palette.onAccent },
}));
