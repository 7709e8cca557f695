const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];

/** Returns evenly spaced round values from 0 to at least `maxValue`. */
export function getValueTicks(maxValue: number): number[] {
  const minStep = (maxValue || 1) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** Returns the indexes of the points that get a label: the first, the last, and the middle of five or more. */
export function getLabelIndexes(pointCount: number): number[] {
  const lastIndex = pointCount - 1;
  if (pointCount >= 5) return [0, Math.floor(pointCount / 2), lastIndex];
  return pointCount > 1 ? [0, lastIndex] : [0];
}
