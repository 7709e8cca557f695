import { MIN_TARGET_SIZE, SPACE } from '@/constants/tokens';

export const LINE_HEIGHT_RATIO = 1.25;
export const CARET_WIDTH = 2;

/** Sizes in points. */
export type DisplayMetrics = {
  padding: number;
  paddingTop: number;
  paddingBottom: number;
  contentWidth: number;
  expressionFontSize: number;
  expressionLineHeight: number;
  valueFontSize: number;
};

/** `fontScale` enlarges both lines as far as the display's height allows. */
export function getDisplayMetrics(width: number, height: number, fontScale: number): DisplayMetrics {
  const isShort = height < 190;
  const padding = isShort || width < 340 ? SPACE.md : SPACE.lg;
  const paddingTop = isShort ? 0 : SPACE.sm;
  const paddingBottom = isShort ? 14 : 20;
  const textHeight = (height - paddingTop - MIN_TARGET_SIZE - paddingBottom) / LINE_HEIGHT_RATIO;
  const valueFontSize = Math.min(Math.min(textHeight * 0.52, width * 0.175) * fontScale, textHeight * 0.68);
  const expressionFontSize = Math.min(
    Math.max(17 * fontScale, valueFontSize * 0.36),
    textHeight - valueFontSize,
  );
  return {
    padding,
    paddingTop,
    paddingBottom,
    contentWidth: width - 2 * padding,
    expressionFontSize: Math.floor(expressionFontSize),
    expressionLineHeight: Math.floor(expressionFontSize * LINE_HEIGHT_RATIO),
    valueFontSize: Math.floor(valueFontSize),
  };
}
