/** A part of a whole, as fractions of the total. */
export type Share = { start: number; size: number };

/** Every share is empty when the total is zero. */
export function getShares(values: number[]): Share[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  let end = 0;
  return values.map((value) => {
    const share = { start: end, size: total > 0 ? value / total : 0 };
    end += share.size;
    return share;
  });
}

/** Returns a whole percentage that is 0% or 100% only when that is exact. */
export function formatShare(size: number): string {
  const percent = Math.round(size * 100);
  if (percent === 0 && size > 0) return '<1%';
  return percent === 100 && size < 1 ? '>99%' : `${percent}%`;
}
