import fc from 'fast-check';
import Fraction from 'fraction.js';
import { Decimal } from '@/lib/decimal';
import { calculateAspectRatio } from '@/lib/tools/aspect-ratio';

describe('calculateAspectRatio', () => {
  it.each([
    [
      { width: '1920', height: '1080', newWidth: '1280' },
      { ratio: '16:9', decimalRatio: '1.7778', newHeight: '720' },
    ],
    [
      { width: '3440', height: '1440', newHeight: '1080' },
      { ratio: '43:18', decimalRatio: '2.3889', newWidth: '2580' },
    ],
    [
      { width: '2.39', height: '1', newWidth: '4096' },
      { ratio: '239:100', decimalRatio: '2.3900', newHeight: '1714' },
    ],
    [
      { width: '16', height: '9', newWidth: '8.5' },
      { newHeight: '4.781', exactSide: '4.78125' },
    ],
    [
      { width: '1000', height: '1', newWidth: '100' },
      { newHeight: '0.1', scalePercent: '10' },
    ],
    [
      { width: '1080', height: '1920' },
      { orientation: 'portrait', megapixels: '2.07', pixelCount: '2073600', diagonal: '2202.91' },
    ],
  ])('solves %j', (input, expected) => {
    expect(calculateAspectRatio(input)).toMatchObject(expected);
  });

  it.each([
    ['1920', '1200', { ratio: '16:10', isExact: true }],
    ['1366', '768', { ratio: '16:9', isExact: false }],
    ['1080', '1350', { ratio: '4:5', isExact: true }],
    ['2480', '3508', { ratio: '1:1.414', isExact: false }],
  ])('finds the common ratio nearest to %s × %s', (width, height, expected) => {
    expect(calculateAspectRatio({ width, height }).nearestCommonRatio).toMatchObject(expected);
  });

  it('names no common ratio for a banner', () => {
    expect(calculateAspectRatio({ width: '728', height: '90' }).nearestCommonRatio).toBeNull();
  });

  it.each([
    { height: '0' },
    { height: '' },
    { width: '-16' },
    { width: '1000001' },
    { newWidth: 'wide' },
    { newWidth: '1', newHeight: '1' },
  ])('rejects %j', (changes) =>
    expect(calculateAspectRatio({ width: '1920', height: '1080', ...changes })).toBeNull(),
  );

  it('reduces to the same terms as exact fractions', () => {
    const side = fc
      .integer({ min: 1, max: 1e9 })
      .map((thousandths) => Decimal.div(thousandths, 1000).toFixed());
    fc.assert(
      fc.property(side, side, (width, height) => {
        const { n, d } = new Fraction(width).div(height);
        expect(calculateAspectRatio({ width, height }).ratio).toBe(`${n}:${d}`);
      }),
      { seed: 6 },
    );
  });
});
