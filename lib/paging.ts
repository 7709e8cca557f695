export const PAGING_ACTIVATION_DISTANCE = 16;

/** A release pages when the drag, extended by its velocity for this time, covers PAGING_FRACTION of a page. */
const PROJECTION_SECONDS = 0.15;
const PAGING_FRACTION = 0.25;
const OVERSCROLL_RESISTANCE = 0.25;

export type Pager = { index: number; pageCount: number; pageWidth: number };

function clampToPages(position: number, pageCount: number): number {
  'worklet';
  return Math.min(pageCount - 1, Math.max(0, position));
}

/** Returns the fractional page index during a drag. Past the first and last page it moves more slowly. */
export function getDragPosition({ index, pageCount, pageWidth }: Pager, translationX: number): number {
  'worklet';
  const position = index - translationX / pageWidth;
  const boundedPosition = clampToPages(position, pageCount);
  return boundedPosition + (position - boundedPosition) * OVERSCROLL_RESISTANCE;
}

/** Returns the index of the page at which a released drag comes to rest. */
export function getReleaseIndex(
  { index, pageCount, pageWidth }: Pager,
  { translationX, velocityX }: { translationX: number; velocityX: number },
): number {
  'worklet';
  const pageFraction = -(translationX + velocityX * PROJECTION_SECONDS) / pageWidth;
  const step = Math.abs(pageFraction) > PAGING_FRACTION ? Math.sign(pageFraction) : 0;
  return clampToPages(index + step, pageCount);
}
