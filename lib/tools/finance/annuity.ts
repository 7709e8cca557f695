import { Decimal } from '@/lib/decimal';

/**
 * Returns the future value of 1 paid at the end of each of `periodCount` periods: 1 + g + … + g^(n−1), where g is
 * `growthFactor`. The sum is built by doubling, because the closed form (g^n − 1)/(g − 1) loses its digits to
 * cancellation as g approaches 1.
 */
export function getAnnuityFactor(growthFactor: Decimal, periodCount: number): Decimal {
  let sum = new Decimal(0);
  let power = new Decimal(1);
  for (const bit of periodCount.toString(2)) {
    sum = sum.times(power.plus(1));
    power = power.times(power);
    if (bit === '1') {
      sum = sum.plus(power);
      power = power.times(growthFactor);
    }
  }
  return sum;
}
