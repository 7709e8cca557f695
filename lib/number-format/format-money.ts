import { Decimal, type DecimalValue } from '@/lib/decimal';
import { formatWithSuffix } from './abbreviate-number';
import { formatNumber } from './format-number';
import { normalizeNumericText } from './normalize-text';
import { MINUS_SIGN, NO_BREAK_SPACE, type NumberFormat } from './number-format';

export type CurrencyFormat = {
  symbol: string;
  isSymbolLeading: boolean;
  hasSpace: boolean;
  /** Fraction digits: 2 for USD, 0 for JPY, 3 for KWD. */
  digits: number;
};

export type MoneyFormat = { currency: CurrencyFormat; numberFormat: NumberFormat };

const COMPACT_DIGIT_COUNT = 3;
const MIN_COMPACT_AMOUNT = 1_000_000;
const MIN_WHOLE_AMOUNT = 10_000;

// Intl.NumberFormat is slow to construct.
const currencyCache = new Map<string, CurrencyFormat>();

/** Reads the conventions from a formatted sample, because Hermes has no `formatToParts` on iOS. */
function readCurrency(languageTag: string, currencyCode: string): CurrencyFormat {
  const formatter = new Intl.NumberFormat(languageTag, { style: 'currency', currency: currencyCode });
  const [prefix, suffix] = normalizeNumericText(formatter.format(1)).split(/1(?:[.,]0+)?/);
  // A script whose digits are not normalized leaves the sample unsplit.
  const affix = suffix === undefined ? `${currencyCode} ` : prefix || suffix;
  return {
    symbol: affix.trim(),
    isSymbolLeading: prefix !== '',
    hasSpace: affix !== affix.trim(),
    digits: formatter.resolvedOptions().maximumFractionDigits ?? 2,
  };
}

export function getCurrency(languageTag: string, currencyCode: string): CurrencyFormat {
  const key = `${languageTag} ${currencyCode}`;
  const currency = currencyCache.get(key) ?? readCurrency(languageTag, currencyCode);
  currencyCache.set(key, currency);
  return currency;
}

function addSymbol(number: string, { symbol, isSymbolLeading, hasSpace }: CurrencyFormat): string {
  const space = hasSpace ? NO_BREAK_SPACE : '';
  if (!isSymbolLeading) return number + space + symbol;
  return number.startsWith(MINUS_SIGN)
    ? MINUS_SIGN + symbol + space + number.slice(1)
    : symbol + space + number;
}

export function formatMoney(
  amount: DecimalValue,
  { currency, numberFormat }: MoneyFormat,
  decimalPlaces = currency.digits,
): string {
  return addSymbol(formatNumber(amount, numberFormat, decimalPlaces), currency);
}

/** Three significant digits with a magnitude suffix, for chart axes: `$950`, `$459K`, `$1.25M`. */
export function formatAbbreviatedMoney(
  amount: DecimalValue,
  { currency, numberFormat }: MoneyFormat,
): string {
  const rounded = new Decimal(amount)
    .toDecimalPlaces(currency.digits)
    .toSignificantDigits(COMPACT_DIGIT_COUNT);
  return addSymbol(formatWithSuffix(rounded, numberFormat), currency);
}

/** As many digits as fit a statistic tile: `$57.50`, `$360,000`, `$1.25M`. */
export function formatCompactMoney(amount: DecimalValue, format: MoneyFormat): string {
  const magnitude = new Decimal(amount).abs().round();
  if (magnitude.gte(MIN_COMPACT_AMOUNT)) return formatAbbreviatedMoney(amount, format);
  return formatMoney(amount, format, magnitude.gte(MIN_WHOLE_AMOUNT) ? 0 : format.currency.digits);
}
