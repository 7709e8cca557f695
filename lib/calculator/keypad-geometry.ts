import { KEYPAD_COLUMN_COUNT, KEYPAD_ROW_COUNT } from '@/constants/keys';

export type KeypadGeometry = {
  width: number;
  height: number;
  gap: number;
  keyWidth: number;
  keyHeight: number;
};

export type Point = { x: number; y: number };

export function createKeypadGeometry(width: number, height: number, gap: number): KeypadGeometry {
  return {
    width,
    height,
    gap,
    keyWidth: (width + gap) / KEYPAD_COLUMN_COUNT - gap,
    keyHeight: (height + gap) / KEYPAD_ROW_COUNT - gap,
  };
}

/** Returns the top left corner of the key at `index`. */
export function getKeyOrigin({ keyWidth, keyHeight, gap }: KeypadGeometry, index: number): Point {
  'worklet';
  return {
    x: (index % KEYPAD_COLUMN_COUNT) * (keyWidth + gap),
    y: Math.floor(index / KEYPAD_COLUMN_COUNT) * (keyHeight + gap),
  };
}

/** Returns the index of the key nearest to `point`, so a touch in a gap is not lost, or null outside the keypad. */
export function getKeyIndexAt({ keyWidth, keyHeight, gap }: KeypadGeometry, point: Point): number | null {
  'worklet';
  const column = Math.floor((point.x + gap / 2) / (keyWidth + gap));
  const row = Math.floor((point.y + gap / 2) / (keyHeight + gap));
  const isInside = column >= 0 && column < KEYPAD_COLUMN_COUNT && row >= 0 && row < KEYPAD_ROW_COUNT;
  return isInside ? row * KEYPAD_COLUMN_COUNT + column : null;
}
