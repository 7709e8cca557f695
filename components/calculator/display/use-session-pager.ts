import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import { useIsAnimationEnabled } from '@/context/settings';
import { useStores } from '@/context/stores';
import { getDragPosition, getReleaseIndex, PAGING_ACTIVATION_DISTANCE } from '@/lib/paging';
import type { SessionStore } from '@/stores/sessions/session-store';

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
  const pager = { index: activeIndex, pageCount: sessions.length, pageWidth: width };

  useEffect(() => {
    position.set(withTiming(activePosition, { duration }));
  }, [activePosition, duration, position]);

  const selectSession = (index: number): void => sessionList.select(sessions[index]);

  const gesture = Gesture.Pan()
    .withTestId('session-swipe')
    .enabled(sessions.length > 1)
    .activeOffsetX([-PAGING_ACTIVATION_DISTANCE, PAGING_ACTIVATION_DISTANCE])
    .failOffsetY([-2 * PAGING_ACTIVATION_DISTANCE, 2 * PAGING_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(getDragPosition(pager, translationX) - anchorIndex))
    .onEnd((event, isSuccessful) => {
      const nextIndex = isSuccessful ? getReleaseIndex(pager, event) : activeIndex;
      position.set(withTiming(nextIndex - anchorIndex, { duration }));
      if (nextIndex !== activeIndex) scheduleOnRN(selectSession, nextIndex);
    });

  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));
  return { gesture, trackStyle, anchorIndex };
}
