import { KEYPAD_ROW_COUNT } from '@/constants/keys';
import { GUTTER, MIN_TARGET_SIZE, SPACE } from '@/constants/tokens';
import { createKeypadGeometry, type KeypadGeometry } from './keypad-geometry';

const MAX_PORTRAIT_WIDTH = 680;
const MAX_LANDSCAPE_SIZE = { width: 1100, height: 720 };
const MIN_HEADER_WIDTH = 6 * MIN_TARGET_SIZE + 5 * SPACE.xs;
const PORTRAIT_KEYPAD_RATIO = 0.47;
const LANDSCAPE_KEYPAD_RATIO = 0.46;

/** Sizes in points. The panel is the column of header, display and memory bar. */
export type ScreenLayout = {
  isLandscape: boolean;
  gap: number;
  panelWidth: number;
  displayHeight: number;
  memoryBarHeight: number;
  keypad: KeypadGeometry;
};

/** Derives every size from the safe area, so the first frame is final and the keypad never moves. */
export function getScreenLayout(width: number, height: number): ScreenLayout {
  const isLandscape = width > height * 1.15;
  const isSmall = isLandscape ? width < 640 : width < 360 || height < 620;
  const gap = isSmall ? 6 : SPACE.sm;
  const contentWidth = width - 2 * (isSmall ? SPACE.md : GUTTER);
  const contentHeight = height - 2 * gap;
  const memoryBarHeight = 2 * MIN_TARGET_SIZE + SPACE.xs;
  const controlsHeight = MIN_TARGET_SIZE + memoryBarHeight + 2 * gap;
  const shared = { isLandscape, gap, memoryBarHeight };

  if (isLandscape) {
    const availableWidth = Math.min(contentWidth, MAX_LANDSCAPE_SIZE.width) - gap;
    const panelHeight = Math.min(contentHeight, MAX_LANDSCAPE_SIZE.height);
    const panelWidth = Math.max(MIN_HEADER_WIDTH, Math.round(availableWidth * (1 - LANDSCAPE_KEYPAD_RATIO)));
    const keypad = createKeypadGeometry(availableWidth - panelWidth, panelHeight, gap);
    return { ...shared, panelWidth, displayHeight: panelHeight - controlsHeight, keypad };
  }

  const panelWidth = Math.min(contentWidth, MAX_PORTRAIT_WIDTH);
  const minKeypadHeight = KEYPAD_ROW_COUNT * (MIN_TARGET_SIZE + gap) - gap;
  const keypadHeight = Math.max(minKeypadHeight, Math.round(contentHeight * PORTRAIT_KEYPAD_RATIO));
  const keypad = createKeypadGeometry(panelWidth, keypadHeight, gap);
  return {
    ...shared,
    panelWidth,
    displayHeight: contentHeight - controlsHeight - keypadHeight - gap,
    keypad,
  };
}
