import { useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import { useIsAnimationEnabled } from '@/context/settings';
import { getDragPosition, getReleaseIndex, PAGING_ACTIVATION_DISTANCE } from '@/lib/paging';

type Options = { index: number; pageCount: number; pageWidth: number; onChange: (index: number) => void };

type Paging = {
  gesture: PanGesture;
  trackStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  isPagingLocked: SharedValue<boolean>;
};

function animateTo(index: number, duration: number): number {
  'worklet';
  return withTiming(index, { duration, easing: Easing.out(Easing.cubic) });
}

/** Moves a horizontal track of pages with the finger, on the UI thread. */
export function usePaging({ index, pageCount, pageWidth, onChange }: Options): Paging {
  const duration = useIsAnimationEnabled() ? TRANSITION_DURATION_MS : 0;
  // While the keyboard is open, a horizontal drag moves the cursor or selects text.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const isPagingLocked = useSharedValue(false);

  useLayoutEffect(() => {
    const distance = Math.abs(index - targetIndex.get());
    if (distance === 0) return;
    targetIndex.set(index);
    position.set(distance === 1 ? animateTo(index, duration) : index);
  }, [index, duration, position, targetIndex]);

  const gesture = Gesture.Pan()
    .withTestId('tool-paging')
    .activeOffsetX([-PAGING_ACTIVATION_DISTANCE, PAGING_ACTIVATION_DISTANCE])
    .failOffsetY([-PAGING_ACTIVATION_DISTANCE, PAGING_ACTIVATION_DISTANCE])
    .onTouchesMove((_event, manager) => {
      if (isKeyboardVisible || isPagingLocked.get()) manager.fail();
    })
    .onUpdate(({ translationX }) => {
      position.set(getDragPosition({ index: targetIndex.get(), pageCount, pageWidth }, translationX));
    })
    .onEnd((event, isSuccessful) => {
      const pager = { index: targetIndex.get(), pageCount, pageWidth };
      const nextIndex = isSuccessful ? getReleaseIndex(pager, event) : pager.index;
      if (nextIndex !== targetIndex.get()) scheduleOnRN(onChange, nextIndex);
      targetIndex.set(nextIndex);
      position.set(animateTo(nextIndex, duration));
    })
    .onFinalize(() => isPagingLocked.set(false));

  const trackStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));
  return { gesture, trackStyle, isPagingLocked };
}
