import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import { useIsAnimationEnabled } from '@/context/settings';

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: TRANSITION_DURATION_MS,
};

/** Returns the style that fades an Animated.View in when it mounts, unless animations are off. */
export function useFadeIn(): typeof FADE_IN | undefined {
  return useIsAnimationEnabled() ? FADE_IN : undefined;
}
