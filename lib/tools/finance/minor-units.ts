import { Decimal, type DecimalValue } from '@/lib/decimal';

/** Rounds `amount` half-up to an integer count of the currency's smallest unit, such as cents. */
export function toMinorUnits(amount: DecimalValue, currencyDigits: number): bigint {
  return BigInt(new Decimal(amount).toFixed(currencyDigits).replace('.', ''));
}

/** Returns the decimal string of a non-negative count of minor units: `1234n` with 2 digits is `12.34`. */
export function formatMinorUnits(units: bigint, currencyDigits: number): string {
  if (currencyDigits === 0) return units.toString();
  const digits = units.toString().padStart(currencyDigits + 1, '0');
  return `${digits.slice(0, -currencyDigits)}.${digits.slice(-currencyDigits)}`;
}

/** Returns `percent` percent of `units`, divided into `periodCount` periods and rounded half-up. */
export function getPercentOfUnits(units: bigint, percent: DecimalValue, periodCount = 1): bigint {
  return toMinorUnits(new Decimal(units.toString()).times(percent).div(100 * periodCount), 0);
}

/** Divides non-negative integers and rounds half-up. */
export function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + divisor) / (2n * divisor);
}
