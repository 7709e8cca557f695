// Upper bounds of the advance widths of Space Grotesk with tabular figures, in em.
const NARROW_WIDTH = 0.31;
const DIGIT_WIDTH = 0.63;
const WIDE_WIDTH = 0.9;

function getCharacterWidth(character: string): number {
  if (/[.,:’ \u00A0]/.test(character)) return NARROW_WIDTH;
  return /[\d$+−×÷=()/a-ln-vx-z]/.test(character) ? DIGIT_WIDTH : WIDE_WIDTH;
}

/** Returns an upper bound of the width of `text` in em. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width;
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits on one line of `width` points. */
export function getFittedFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.max(1, Math.floor(width / estimateTextWidth(text))));
}
