import * as v from 'valibot';
import { VISIBLE_DIGIT_COUNT } from '@/constants/limits';
import { Decimal } from '@/lib/decimal';
import { createDecimalInputSchema } from './input-schemas';

/** Landscape ratios; each also matches in portrait. */
const COMMON_RATIOS = [
  { width: 1, height: 1, name: 'Square' },
  { width: 5, height: 4, name: '8×10 print' },
  { width: 4, height: 3, name: 'Classic TV and tablets' },
  { width: 1.414, height: 1, name: 'A-series paper' },
  { width: 3, height: 2, name: '35 mm photo' },
  { width: 16, height: 10, name: 'Laptop screen' },
  { width: 16, height: 9, name: 'Widescreen video' },
  { width: 1.85, height: 1, name: 'Flat cinema' },
  { width: 2, height: 1, name: 'Streaming film' },
  { width: 19.5, height: 9, name: 'Phone screen' },
  { width: 21, height: 9, name: 'Ultrawide' },
  { width: 2.39, height: 1, name: 'Ultrawide cinema' },
  { width: 32, height: 9, name: 'Super ultrawide' },
];

/** A ratio that differs from the nearest common ratio by more than this factor matches none. */
const MAX_COMMON_RATIO_FACTOR = 1.15;

const sideSchema = createDecimalInputSchema({ min: '0.001', max: '1000000' });

export const aspectRatioSchema = v.pipe(
  v.object({
    width: sideSchema,
    height: sideSchema,
    newWidth: v.optional(sideSchema),
    newHeight: v.optional(sideSchema),
  }),
  v.forward(
    v.check(
      ({ newWidth, newHeight }) => newWidth === undefined || newHeight === undefined,
      'Enter a new width or a new height, not both.',
    ),
    ['newHeight'],
  ),
);

export type CommonRatio = { ratio: string; name: string; isExact: boolean };

export type Resize = {
  newWidth: string;
  newHeight: string;
  /** The calculated side before rounding. */
  exactSide: string;
  scalePercent: string;
};

/** The fields of Resize are present when a new side is given. */
export type AspectRatio = Partial<Resize> & {
  /** In lowest terms, such as `43:18`. */
  ratio: string;
  decimalRatio: string;
  orientation: 'landscape' | 'portrait' | 'square';
  nearestCommonRatio: CommonRatio | null;
  pixelCount: string;
  megapixels: string;
  diagonal: string;
};

function getGreatestCommonDivisor(first: Decimal, second: Decimal): Decimal {
  return second.isZero() ? first : getGreatestCommonDivisor(second, first.mod(second));
}

function findNearestCommonRatio(width: Decimal, height: Decimal): CommonRatio | null {
  const isPortrait = width.lt(height);
  const [longSide, shortSide] = isPortrait ? [height, width] : [width, height];
  const ratio = longSide.div(shortSide).toNumber();
  const distances = COMMON_RATIOS.map((common) => Math.abs(Math.log((ratio * common.height) / common.width)));
  const minDistance = Math.min(...distances);
  if (minDistance > Math.log(MAX_COMMON_RATIO_FACTOR)) return null;
  const nearest = COMMON_RATIOS[distances.indexOf(minDistance)];
  return {
    ratio: isPortrait ? `${nearest.height}:${nearest.width}` : `${nearest.width}:${nearest.height}`,
    name: nearest.name,
    isExact: longSide.times(nearest.height).eq(shortSide.times(nearest.width)),
  };
}

/** An integer `newSide` counts pixels, so the other side is an integer too, unless it is below one pixel. */
function scaleOtherSide(
  side: Decimal,
  otherSide: Decimal,
  newSide: string,
): Pick<Resize, 'exactSide' | 'scalePercent'> & { roundedSide: string } {
  const exactSide = otherSide.times(newSide).div(side);
  const decimalPlaces = new Decimal(newSide).isInteger() ? 0 : 3;
  const roundedSide = exactSide.lt(1)
    ? exactSide.toSignificantDigits(3)
    : exactSide.toDecimalPlaces(decimalPlaces);
  return {
    roundedSide: roundedSide.toFixed(),
    exactSide: exactSide.toFixed(),
    scalePercent: Decimal.mul(newSide, 100).div(side).toFixed(),
  };
}

function resizeSides(width: Decimal, height: Decimal, newWidth?: string, newHeight?: string): Resize | null {
  if (newWidth !== undefined) {
    const { roundedSide, ...scaling } = scaleOtherSide(width, height, newWidth);
    return { newWidth, newHeight: roundedSide, ...scaling };
  }
  if (newHeight !== undefined) {
    const { roundedSide, ...scaling } = scaleOtherSide(height, width, newHeight);
    return { newWidth: roundedSide, newHeight, ...scaling };
  }
  return null;
}

function getOrientation(width: Decimal, height: Decimal): AspectRatio['orientation'] {
  if (width.eq(height)) return 'square';
  return width.gt(height) ? 'landscape' : 'portrait';
}

export function calculateAspectRatio(input: v.InferInput<typeof aspectRatioSchema>): AspectRatio | null {
  const parsed = v.safeParse(aspectRatioSchema, input);
  if (!parsed.success) return null;
  // With at most 15 digits a side, every remainder of the Euclidean algorithm is exact at 34 digits.
  const width = new Decimal(parsed.output.width).toSignificantDigits(VISIBLE_DIGIT_COUNT);
  const height = new Decimal(parsed.output.height).toSignificantDigits(VISIBLE_DIGIT_COUNT);

  const divisor = getGreatestCommonDivisor(width, height);
  const pixelCount = width.times(height);
  return {
    ratio: `${width.div(divisor).toFixed()}:${height.div(divisor).toFixed()}`,
    decimalRatio: width.div(height).toFixed(4),
    orientation: getOrientation(width, height),
    nearestCommonRatio: findNearestCommonRatio(width, height),
    pixelCount: pixelCount.toFixed(),
    megapixels: pixelCount.div(1e6).toFixed(2),
    diagonal: Decimal.hypot(width, height).toFixed(2),
    ...resizeSides(width, height, parsed.output.newWidth, parsed.output.newHeight),
  };
}
