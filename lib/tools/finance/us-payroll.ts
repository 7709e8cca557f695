import type { FilingStatus, UsPayrollFigures } from '@/constants/us-payroll';
import { Decimal } from '@/lib/decimal';

/** Returns the most that an employee who is `age` on December 31 may defer into a 401(k) in one year. */
export function getDeferralLimit({ retirement401k: limits }: UsPayrollFigures, age: number): number {
  if (age >= 60 && age <= 63) return limits.electiveDeferralLimit + limits.catchUpAge60To63;
  return limits.electiveDeferralLimit + (age >= 50 ? limits.catchUpAge50 : 0);
}

/** Returns the unrounded tax on `taxableIncome`, and the rate of the highest bracket that it reaches. */
export function getFederalTax(
  figures: UsPayrollFigures,
  filingStatus: FilingStatus,
  taxableIncome: Decimal,
): { tax: Decimal; marginalRatePercent: string } {
  const bounds = [0, ...figures.bracketUpperBounds[filingStatus], Infinity];
  let tax = new Decimal(0);
  let marginalRatePercent = '0';
  for (let index = 0; taxableIncome.gt(bounds[index]); index += 1) {
    marginalRatePercent = figures.bracketRatesPercent[index];
    const bracketIncome = Decimal.min(taxableIncome, bounds[index + 1]).minus(bounds[index]);
    tax = tax.plus(bracketIncome.times(marginalRatePercent).div(100));
  }
  return { tax, marginalRatePercent };
}
