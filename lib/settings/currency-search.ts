import { CURRENCIES, type Currency } from '@/constants/currencies';
import { filterByQuery } from '@/lib/text-search';

/** Searches codes, names and symbols. An exact code comes first, then the names that start with `query`. */
export function searchCurrencies(query: string): Currency[] {
  // Names are singular, so a plural `s` is dropped: `euros`, `Swiss francs`.
  const singularQuery = query
    .trim()
    .toUpperCase()
    .replace(/([A-Z]{3})S$/, '$1');
  function getRank({ code, name }: Currency): number {
    if (code === singularQuery) return 0;
    return name.toUpperCase().startsWith(singularQuery) ? 1 : 2;
  }
  return filterByQuery(CURRENCIES, singularQuery, ({ code, name, symbol }) => [code, name, symbol]).sort(
    (first, second) => getRank(first) - getRank(second),
  );
}

/** Returns `code` itself for a device currency that the list lacks. */
export function getCurrencyName(code: string): string {
  return CURRENCIES.find((currency) => currency.code === code)?.name ?? code;
}
