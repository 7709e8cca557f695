import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import fc from 'fast-check';
import { CHART_COLORS } from '@/constants/chart-colors';
import { THEMES } from '@/constants/themes';
import { getLabelIndexes, getValueTicks } from '@/lib/charts/axis';
import { createAreaPath, createBarPath, findNearestIndex, getX, stackSeries } from '@/lib/charts/plot';
import { formatShare, getShares } from '@/lib/charts/shares';
import { PROPERTY_OPTIONS } from '@/tests/support/finance';

extend([a11yPlugin]);

const PLOT = { type: 'bars', width: 100, height: 50, pointCount: 2, maxValue: 10 };

test.each([
  [27305, [0, 10000, 20000, 30000]],
  [1000, [0, 250, 500, 750, 1000]],
  [0, [0, 0.25]],
])('the value axis for a maximum of %d is %j', (maxValue, expected) => {
  expect(getValueTicks(maxValue)).toEqual(expected);
});

test('the value axis covers the maximum with at most five ticks', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.01, max: 1e60, noNaN: true }), (maxValue) => {
      const ticks = getValueTicks(maxValue);
      return ticks.length <= 5 && ticks.at(-1) / maxValue > 0.999999;
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [1, [0]],
  [4, [0, 3]],
  [30, [0, 15, 29]],
])('%i points have labels at %j', (pointCount, expected) => {
  expect(getLabelIndexes(pointCount)).toEqual(expected);
});

test('each series starts where the one before it ends', () => {
  expect(
    stackSeries([
      [1, 2],
      [3, 4],
    ])[1],
  ).toEqual({ lower: [1, 2], upper: [4, 6] });
});

test('a bar’s height is proportional to its value', () => {
  expect(createBarPath(PLOT, { lower: [0, 0], upper: [4.4, 10] }, 2)).toBe(
    'M25.00 50.00V28.00M75.00 50.00V0.00',
  );
});

test('a stacked bar leaves a gap above the band below, and an empty one is not drawn', () => {
  expect(createBarPath(PLOT, { lower: [4, 4], upper: [10, 4] }, 2)).toBe('M25.00 28.00V0.00');
});

test('an area runs along its upper values and back along its lower values', () => {
  expect(createAreaPath({ ...PLOT, type: 'area' }, { lower: [0, 2], upper: [5, 10] })).toBe(
    'M0.00 25.00L100.00 0.00L100.00 40.00L0.00 50.00Z',
  );
});

test.each(['bars', 'area'])('a tap on a point of %s selects that point', (type) => {
  const plot = { ...PLOT, type, pointCount: 7 };
  const indexes = [0, 1, 2, 3, 4, 5, 6];
  expect(indexes.map((index) => findNearestIndex(plot, getX(plot, index)))).toEqual(indexes);
});

test('a tap beside the plot selects the nearest end', () => {
  expect([-30, 130].map((x) => findNearestIndex(PLOT, x))).toEqual([0, 1]);
});

test('shares are consecutive fractions of the total', () => {
  expect(getShares([44, 0, 56])).toEqual([
    { start: 0, size: 0.44 },
    { start: 0.44, size: 0 },
    { start: 0.44, size: 0.56 },
  ]);
});

test('shares of a zero total are empty', () => {
  expect(getShares([0, 0]).map(({ size }) => size)).toEqual([0, 0]);
});

test.each([
  [0, '0%'],
  [0.001, '<1%'],
  [0.444, '44%'],
  [0.999, '>99%'],
  [1, '100%'],
])('a share of %d reads %s', (size, expected) => {
  expect(formatShare(size)).toBe(expected);
});

test.each(THEMES)('every series color has a contrast of 3:1 on the cards of $name', ({ palette }) => {
  expect(CHART_COLORS[palette.scheme].filter((color) => colord(color).contrast(palette.card) < 3)).toEqual(
    [],
  );
});
