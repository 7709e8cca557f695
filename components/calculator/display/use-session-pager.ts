import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import { useIsAnimationEnabled } from '@/context/settings';
import { useStores } from '@/context/stores';
import type { SessionStore } from '@/stores/sessions/session-store';

const ACTIVATION_DISTANCE = 12;
/** The fraction of the width that a swipe must cover, counting its momentum. */
const SWITCH_RATIO = 0.25;
const MOMENTUM_SECONDS = 0.15;
const EDGE_RESISTANCE = 0.2;

type SessionPager = {
  gesture: PanGesture;
  trackStyle: AnimatedStyle<ViewStyle>;
  /** Page `index` is laid out at `(index - anchorIndex) * width`. */
  anchorIndex: number;
};

export function useSessionPager(sessions: SessionStore[], activeIndex: number, width: number): SessionPager {
  const { sessionList } = useStores();
  const duration = useIsAnimationEnabled() ? TRANSITION_DURATION_MS : 0;
  // Pages are positioned from the first one shown, so it does not move when the other sessions load.
  const [anchorId] = useState(sessions[activeIndex].id);
  const anchorIndex = sessions.findIndex(({ id }) => id === anchorId);
  const activePosition = activeIndex - anchorIndex;
  const position = useSharedValue(0);
  const minStep = activeIndex > 0 ? -1 : 0;
  const maxStep = activeIndex < sessions.length - 1 ? 1 : 0;

  useEffect(() => {
    position.set(withTiming(activePosition, { duration }));
  }, [activePosition, duration, position]);

  const selectNeighbor = (step: number): void => sessionList.select(sessions[activeIndex + step]);

  const gesture = Gesture.Pan()
    .withTestId('session-swipe')
    .enabled(sessions.length > 1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const distance = -translationX / width;
      const allowedDistance = clamp(distance, minStep, maxStep);
      position.set(activePosition + allowedDistance + (distance - allowedDistance) * EDGE_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = -(translationX + velocityX * MOMENTUM_SECONDS) / width;
      const isSwitching = isCompleted && Math.abs(distance) > SWITCH_RATIO;
      const step = isSwitching ? clamp(Math.sign(distance), minStep, maxStep) : 0;
      position.set(withTiming(activePosition + step, { duration }));
      if (step !== 0) scheduleOnRN(selectNeighbor, step);
    });

  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));
  return { gesture, trackStyle, anchorIndex };
}
