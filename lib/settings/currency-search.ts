import { CURRENCIES, type Currency } from '@/constants/currencies';
import { rankByQuery } from '@/lib/text-search';

/** Searches codes, names and symbols. An exact match comes first, then the names that start with `query`. */
export function searchCurrencies(query: string): Currency[] {
  return rankByQuery(CURRENCIES, query, ({ code, name, symbol }) => [name, code, symbol]);
}

/** Returns `code` itself for a device currency that the list lacks. */
export function getCurrencyName(code: string): string {
  return CURRENCIES.find((currency) => currency.code === code)?.name ?? code;
}
