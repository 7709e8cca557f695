// Advance widths of Space Grotesk with tabular figures, in em, rounded up to cover the medium and bold weights.
const DIGIT_WIDTH = 0.62;
const DEFAULT_WIDTH = 0.9;
const CHARACTER_WIDTHS = new Map(
  Object.entries({
    ' \u00A0': 0.255,
    '.,:’': 0.3,
    '()': 0.4,
    '0123456789+−×÷=^≈$/abcdefghijklnopqrstuvxyz': DIGIT_WIDTH,
    '%': 0.77,
  }).flatMap(([characters, width]) => [...characters].map((character) => [character, width] as const)),
);

/** Returns a close upper bound of the width of `text` in em. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += CHARACTER_WIDTHS.get(character) ?? DEFAULT_WIDTH;
  return width;
}

// Platforms round a text's width up to whole pixels.
const ROUNDING_MARGIN = 2;

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits on one line of `width` points. */
export function getFittedFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.max(1, Math.floor((width - ROUNDING_MARGIN) / estimateTextWidth(text))));
}
