import { Decimal, type DecimalValue } from '@/lib/decimal';

/** `count` people each pay `amount`. */
export type ShareGroup = { count: number; amount: string };

/** Returns `percent` of `amount`, rounded half-up to `currencyDigits`. */
export function getPercentOf(amount: Decimal, percent: DecimalValue, currencyDigits: number): Decimal {
  return amount.times(percent).div(100).toDecimalPlaces(currencyDigits);
}

/** Splits `total` into shares that add up to it. The remainder goes to the first shares, one minor unit each. */
export function splitAmount(total: Decimal, shareCount: number, currencyDigits: number): string[] {
  const minorUnit = new Decimal(`1e-${currencyDigits}`);
  const baseShare = total.div(shareCount).toDecimalPlaces(currencyDigits, Decimal.ROUND_DOWN);
  const largerShareCount = total.minus(baseShare.times(shareCount)).div(minorUnit).toNumber();
  return Array<string>(shareCount)
    .fill(baseShare.toFixed(currencyDigits))
    .fill(baseShare.plus(minorUnit).toFixed(currencyDigits), 0, largerShareCount);
}

export function groupShares(shares: string[]): ShareGroup[] {
  return [...new Set(shares)].map((amount) => ({
    amount,
    count: shares.filter((share) => share === amount).length,
  }));
}
