const BAR_WIDTH_RATIO = 0.76;
const MAX_BAR_WIDTH = 40;

/** Bars are centered in equal slots. The points of an area run from the left edge to the right edge. */
export type PlotType = 'bars' | 'area';

/** `maxValue` maps to y = 0 and the value 0 to y = `height`. */
export type Plot = { type: PlotType; width: number; height: number; pointCount: number; maxValue: number };

/** The lower and upper value of one series at each point. */
export type Band = { lower: number[]; upper: number[] };

/** Stacks each series on those before it. */
export function stackSeries(series: number[][]): Band[] {
  const bands: Band[] = [];
  for (const values of series) {
    const lower = bands.at(-1)?.upper ?? values.map(() => 0);
    bands.push({ lower, upper: values.map((value, index) => lower[index] + value) });
  }
  return bands;
}

export function getX({ type, width, pointCount }: Plot, index: number): number {
  return type === 'bars'
    ? ((index + 0.5) * width) / pointCount
    : (index * width) / Math.max(1, pointCount - 1);
}

export function getY({ height, maxValue }: Plot, value: number): number {
  return height * (1 - value / maxValue);
}

export function findNearestIndex({ type, width, pointCount }: Plot, x: number): number {
  const index =
    type === 'bars' ? Math.floor((x / width) * pointCount) : Math.round((x / width) * (pointCount - 1));
  return Math.min(pointCount - 1, Math.max(0, index));
}

export function getBarWidth({ width, pointCount }: Plot): number {
  return Math.min(MAX_BAR_WIDTH, (width / pointCount) * BAR_WIDTH_RATIO);
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function listPoints(plot: Plot, values: number[]): string[] {
  return values.map((value, index) => formatPoint(getX(plot, index), getY(plot, value)));
}

/** Returns SVG path data for a line through `values`. */
export function createLinePath(plot: Plot, values: number[]): string {
  return `M${listPoints(plot, values).join('L')}`;
}

export function createAreaPath(plot: Plot, { lower, upper }: Band): string {
  return `M${[...listPoints(plot, upper), ...listPoints(plot, lower).reverse()].join('L')}Z`;
}

/** Returns one vertical segment per point, to be stroked at the bar width. `gap` separates it from the band below. */
export function createBarPath(plot: Plot, { lower, upper }: Band, gap: number): string {
  const segments = upper.map((value, index) => {
    const top = getY(plot, value);
    const bottom = getY(plot, lower[index]) - (lower[index] > 0 ? gap : 0);
    return bottom > top ? `M${formatPoint(getX(plot, index), bottom)}V${top.toFixed(2)}` : '';
  });
  return segments.join('');
}
