import { Gesture, type SimultaneousGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getKeyIndexAt, type KeypadGeometry, type Point } from '@/lib/calculator/keypad-geometry';

const LONG_PRESS_DURATION_MS = 600;
const SWIPE_DISTANCE = 64;
const DRAG_DISTANCE = 8;

/** The one touch that has not yet become a press, a swipe or a drop. */
export type KeyTouch = {
  pointerId: number;
  keyIndex: number;
  start: Point;
  /** False when another finger was on the keypad as this one landed. */
  isFirstFinger: boolean;
  /** Set while the key is being dragged. `targetIndex` is the key under the finger. */
  drag: { offset: Point; targetIndex: number | null } | null;
};

type Options = {
  geometry: KeypadGeometry;
  isEditing: boolean;
  onTouchDown: () => void;
  onPress: (keyIndex: number) => void;
  onLongPress: () => void;
  onSwipe: () => void;
  onDrop: (keyIndex: number, targetIndex: number) => void;
};

/**
 * One gesture for all keys, because separate buttons drop a second thumb. A key is pressed when its finger
 * lifts or the next finger lands, so presses keep their touch-down order and a swipe or long-press types nothing.
 */
export function useKeypadGesture(options: Options): {
  gesture: SimultaneousGesture;
  touch: SharedValue<KeyTouch | null>;
} {
  const { geometry, isEditing, onTouchDown, onPress, onLongPress, onSwipe, onDrop } = options;
  const touch = useSharedValue<KeyTouch | null>(null);

  const finishTouch = (): void => {
    'worklet';
    const current = touch.get();
    if (!current) return;
    const { keyIndex, drag } = current;
    if (!drag) scheduleOnRN(onPress, keyIndex);
    else if (drag.targetIndex !== null) scheduleOnRN(onDrop, keyIndex, drag.targetIndex);
    touch.set(null);
  };

  const startTouch = ({ id, x, y }: TouchData, isFirstFinger: boolean): void => {
    'worklet';
    const keyIndex = getKeyIndexAt(geometry, { x, y });
    if (keyIndex === null || touch.get()?.drag) return;
    finishTouch();
    touch.set({ pointerId: id, keyIndex, start: { x, y }, isFirstFinger, drag: null });
    scheduleOnRN(onTouchDown);
  };

  const moveTouch = ({ id, x, y }: TouchData): void => {
    'worklet';
    const current = touch.get();
    if (current?.pointerId !== id) return;
    const offset = { x: x - current.start.x, y: y - current.start.y };
    const distance = Math.hypot(offset.x, offset.y);
    if (current.drag || (isEditing && distance > DRAG_DISTANCE)) {
      const index = getKeyIndexAt(geometry, { x, y });
      touch.set({ ...current, drag: { offset, targetIndex: index === current.keyIndex ? null : index } });
    } else if (distance > SWIPE_DISTANCE) {
      // A vertical slide only cancels the press.
      if (Math.abs(offset.x) > Math.abs(offset.y)) scheduleOnRN(onSwipe);
      touch.set(null);
    }
  };

  const touches = Gesture.Manual()
    .withTestId('keypad-touches')
    .onTouchesDown((event) => {
      for (const pointer of event.changedTouches) startTouch(pointer, event.numberOfTouches === 1);
    })
    .onTouchesMove((event) => {
      for (const pointer of event.changedTouches) moveTouch(pointer);
    })
    .onTouchesUp((event, manager) => {
      if (event.changedTouches.some(({ id }) => id === touch.get()?.pointerId)) finishTouch();
      // A manual gesture stays in progress until it is finished explicitly.
      if (event.numberOfTouches === 0) manager.fail();
    })
    .onTouchesCancelled(() => touch.set(null));

  const longPress = Gesture.LongPress()
    .withTestId('keypad-long-press')
    .minDuration(LONG_PRESS_DURATION_MS)
    .onStart(() => {
      const current = touch.get();
      // The duration is measured from the first finger, which may be resting while another one types.
      if (!current?.isFirstFinger) return;
      touch.set({ ...current, drag: { offset: { x: 0, y: 0 }, targetIndex: null } });
      scheduleOnRN(onLongPress);
    });

  return { gesture: Gesture.Simultaneous(touches, longPress), touch };
}
