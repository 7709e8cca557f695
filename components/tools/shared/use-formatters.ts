import { useLocale } from '@/context/locale';
import { Decimal, type DecimalValue } from '@/lib/decimal';
import {
  formatAbbreviatedMoney,
  formatCompactMoney,
  formatMoney,
  getCurrency,
  type CurrencyFormat,
} from '@/lib/number-format/format-money';
import { formatNumber } from '@/lib/number-format/format-number';

/** Stands for a result that the inputs do not define. */
export const NO_VALUE = '—';

type OptionalValue = DecimalValue | null | undefined;

/** Each function returns NO_VALUE for null and undefined, so a page can pass `result?.total`. */
export type Formatters = {
  /** `$1,234.50`. `decimalPlaces` defaults to the currency's digits. */
  formatMoney: (amount: OptionalValue, decimalPlaces?: number) => string;
  /** Keeps the fraction digits of `price`: `$0.249`. */
  formatUnitPrice: (price: string | undefined) => string;
  /** For statistic tiles: `$57.50`, `$360,000`, `$1.25M`. */
  formatCompactMoney: (amount: OptionalValue) => string;
  /** For chart axes: `$459K`. */
  formatAbbreviatedMoney: (amount: OptionalValue) => string;
  /** `1,234.5`. `decimalPlaces` fixes the fraction length. */
  formatDecimal: (value: OptionalValue, decimalPlaces?: number) => string;
  /** `12.5%`, without trailing zeros. */
  formatPercent: (percent: OptionalValue, maxDecimalPlaces?: number) => string;
};

function formatOptional(value: OptionalValue, format: (value: DecimalValue) => string): string {
  return value === null || value === undefined ? NO_VALUE : format(value);
}

export function useCurrency(): CurrencyFormat {
  const { languageTag, currencyCode } = useLocale();
  return getCurrency(languageTag, currencyCode);
}

export function useFormatters(): Formatters {
  const { numberFormat } = useLocale();
  const moneyFormat = { currency: useCurrency(), numberFormat };
  return {
    formatMoney: (amount, decimalPlaces) =>
      formatOptional(amount, (value) => formatMoney(value, moneyFormat, decimalPlaces)),
    formatUnitPrice: (price) =>
      formatOptional(price, (value) => formatMoney(value, moneyFormat, price?.split('.')[1]?.length ?? 0)),
    formatCompactMoney: (amount) => formatOptional(amount, (value) => formatCompactMoney(value, moneyFormat)),
    formatAbbreviatedMoney: (amount) =>
      formatOptional(amount, (value) => formatAbbreviatedMoney(value, moneyFormat)),
    formatDecimal: (number, decimalPlaces) =>
      formatOptional(number, (value) => formatNumber(value, numberFormat, decimalPlaces)),
    formatPercent: (percent, maxDecimalPlaces) =>
      formatOptional(
        percent,
        (value) =>
          `${formatNumber(new Decimal(value).toDecimalPlaces(maxDecimalPlaces ?? 3), numberFormat)}%`,
      ),
  };
}
