import { MAX_DECIMAL_PLACES } from '@/constants/limits';
import { Decimal, type DecimalValue } from '@/lib/decimal';

const UNIT_PRICE_DIGIT_COUNT = 3;

/** `count` people each pay `amount`. */
export type ShareGroup = { count: number; amount: string };

/** Returns `percent` of `amount`, rounded half-up to `currencyDigits`. */
export function getPercentOf(amount: Decimal, percent: DecimalValue, currencyDigits: number): Decimal {
  return amount.times(percent).div(100).toDecimalPlaces(currencyDigits);
}

/** Keeps at least three significant digits, so that small prices stay distinct: `4.99`, `0.249`, `0.0125`. */
export function roundUnitPrice(price: Decimal, currencyDigits: number): string {
  const decimalPlaces = Math.min(MAX_DECIMAL_PLACES, UNIT_PRICE_DIGIT_COUNT - 1 - price.e);
  return price.toFixed(price.isZero() ? currencyDigits : Math.max(currencyDigits, decimalPlaces));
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
