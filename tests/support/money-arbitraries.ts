import fc from 'fast-check';
import { Decimal } from '@/lib/decimal';

/** Decimal strings with three fraction digits, from `minThousandths` to `maxThousandths`. */
export function createThousandthsArbitrary(minThousandths: number, maxThousandths: number) {
  return fc
    .integer({ min: minThousandths, max: maxThousandths })
    .map((value) => Decimal.div(value, 1000).toFixed());
}

export const amountArbitrary = fc.oneof(
  createThousandthsArbitrary(0, 500_000),
  createThousandthsArbitrary(0, 1e15),
);
export const percentArbitrary = createThousandthsArbitrary(0, 100_000);
