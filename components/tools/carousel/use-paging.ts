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

const ACTIVATION_DISTANCE = 16;
/** A release pages when the drag, extended by its velocity for this time, covers the fraction below. */
const PROJECTION_SECONDS = 0.15;
const PAGING_FRACTION = 0.25;
const OVERSCROLL_RESISTANCE = 0.25;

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
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onTouchesMove((_event, manager) => {
      if (isKeyboardVisible || isPagingLocked.get()) manager.fail();
    })
    .onUpdate(({ translationX }) => {
      const dragPosition = targetIndex.get() - translationX / pageWidth;
      const boundedPosition = Math.min(pageCount - 1, Math.max(0, dragPosition));
      position.set(boundedPosition + (dragPosition - boundedPosition) * OVERSCROLL_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const pageFraction = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
      const step = isSuccessful && Math.abs(pageFraction) > PAGING_FRACTION ? Math.sign(pageFraction) : 0;
      const nextIndex = Math.min(pageCount - 1, Math.max(0, targetIndex.get() + step));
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
