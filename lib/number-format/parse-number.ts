import { MAX_EXPONENT } from '@/constants/limits';
import { Decimal } from '@/lib/decimal';
import type { Result } from '@/lib/result';
import { normalizeNumericText } from './normalize-text';
import type { NumberFormat } from './number-format';

const MAX_TEXT_LENGTH = 100;

export const MISPLACED_MINUS_MESSAGE = 'Put the minus sign before its number, or remove it.';

const CURRENCY_CODES =
  'USD|EUR|GBP|JPY|CNY|INR|CAD|AUD|NZD|CHF|SEK|NOK|DKK|PLN|CZK|HUF|RON|TRY|RUB|UAH|BRL|MXN|ARS|CLP|COP|' +
  'ZAR|NGN|KES|EGP|AED|SAR|ILS|KRW|SGD|HKD|TWD|THB|IDR|MYR|PHP|VND|PKR';

/** Regular expression source for a currency symbol or code. `¢` is excluded because it scales the amount. */
export const CURRENCY_PATTERN = `(?:(?:US|CA|AU|NZ|HK|MX|NT|[ACRS])?\\$|[£¥฿\\u20A0-\\u20C0￥円元]|${CURRENCY_CODES}|kr\\.?|zł|Kč|Ft|Fr\\.|Rs\\.?|Rp|RM)`;

const AMOUNT = new RegExp(
  `^([-+])? *(${CURRENCY_PATTERN})? *([-+])? *([\\d.,][\\d.,' ]*?)(?:[eE]([-+]?\\d+))? *(${CURRENCY_PATTERN})?$`,
);
const ACCOUNTING_NEGATIVE = new RegExp(
  String.raw`^(?:${CURRENCY_PATTERN} *)?\((.*)\)(?: *${CURRENCY_PATTERN})?$`,
);
const TRAILING_MINUS = new RegExp(String.raw`^(.*\d(?: *${CURRENCY_PATTERN})?)-(?: *${CURRENCY_PATTERN})?$`);
// The lookahead excludes a subtraction or division, such as `12.-5` or `500/-2`.
const WHOLE_AMOUNT_DASH = new RegExp(
  String.raw`(\d)(?:([.,])(?:--?|—)|/-)(?= *(?:$|[+*×x/÷)]|${CURRENCY_PATTERN})| +-)`,
  'g',
);

/** Removes the dash that stands for "no cents" in `12,-`, `12.-` and `500/-`. `text` is normalized. */
export function removeWholeAmountDashes(text: string): string {
  return text.replace(WHOLE_AMOUNT_DASH, '$1$2');
}

type ParseOptions = {
  /** For rates and unit prices: `1.799` and `1,799` are both below 2 in every locale. */
  isSingleSeparatorDecimal?: boolean;
};

/**
 * Reads one number as people type or paste it: `$1,234.50`, `1.234,50 €`, `1 234,5`, `(12)`, `12-`, `1.2e-3`.
 * `format` decides only when both `.` and `,` give a valid reading. The value uses `.` and no grouping;
 * the error is a sentence for users.
 */
export function parseNumber(text: string, format: NumberFormat, options: ParseOptions = {}): Result<string> {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, error: 'That is too long to be a number.' };
  const normalized = removeWholeAmountDashes(normalizeNumericText(text));
  const accountingAmount = ACCOUNTING_NEGATIVE.exec(normalized)?.[1].trim();
  const amount = (accountingAmount ?? normalized).replace(TRAILING_MINUS, '-$1');

  const match = AMOUNT.exec(amount);
  if (!match || !/\d/.test(match[4])) return { ok: false, error: describeInvalidAmount(amount) };
  const [, outerSign, , innerSign, digits, exponent = '0'] = match;
  if (outerSign && innerSign) return { ok: false, error: 'A number can have only one sign.' };

  const mantissa = readMantissa(digits, format, options);
  if (mantissa === null) return { ok: false, error: `The separators in “${digits}” don’t make a number.` };

  const sign = outerSign ?? innerSign ?? (accountingAmount === undefined ? '+' : '-');
  const value = new Decimal(`${sign}${mantissa}e${exponent}`);
  if (Math.abs(Number(exponent)) > 2 * MAX_EXPONENT || Math.abs(value.e) > MAX_EXPONENT) {
    return { ok: false, error: `That number is too ${exponent.startsWith('-') ? 'small' : 'large'}.` };
  }
  return { ok: true, value: value.toString() };
}

function describeInvalidAmount(amount: string): string {
  if (/[\n\r\t]/.test(amount)) return 'That is more than one number.';
  if (/\d.*-$/.test(amount)) return MISPLACED_MINUS_MESSAGE;
  const unexpected = /[^\d.,' +-]+/u.exec(amount.replace(new RegExp(CURRENCY_PATTERN), ''));
  return unexpected ? `“${unexpected[0].slice(0, 12)}” isn’t part of a number.` : 'Enter a number.';
}

function readMantissa(digits: string, format: NumberFormat, options: ParseOptions): string | null {
  const localeReading = readWithDecimalSeparator(digits, format.decimalSeparator);
  const otherReading = readWithDecimalSeparator(digits, format.decimalSeparator === '.' ? ',' : '.');
  if (options.isSingleSeparatorDecimal && otherReading?.includes('.')) return otherReading;
  return localeReading ?? otherReading;
}

function readWithDecimalSeparator(digits: string, decimalSeparator: '.' | ','): string | null {
  const [integer, fraction, ...extraParts] = digits.split(decimalSeparator);
  if (extraParts.length > 0 || !/^\d*$/.test(fraction ?? '') || !hasValidGrouping(integer)) return null;
  const integerDigits = integer.replace(/\D/g, '') || '0';
  return fraction ? `${integerDigits}.${fraction}` : integerDigits;
}

function hasValidGrouping(integer: string): boolean {
  const isUngrouped = /^\d*$/.test(integer);
  const isGroupedInThrees = /^[1-9]\d{0,2}(\D)\d{3}(?:\1\d{3})*$/.test(integer);
  const isIndianGrouping = /^[1-9]\d?(?:,\d{2})+,\d{3}$/.test(integer);
  return isUngrouped || isGroupedInThrees || isIndianGrouping;
}
