import { VALUE_PATTERN } from '@/lib/expression/tokenize';
import { roundForDisplay } from '@/lib/number-format/format-number';
import { MINUS_SIGN } from '@/lib/number-format/number-format';
import { foldText } from '@/lib/text-match';
import type { HistoryEntry, HistoryOperator } from './history-entry';
import type { SearchQuery } from './search-query';

export type HistoryFilter = {
  query: SearchQuery;
  operator: HistoryOperator | null;
  /** The display setting: results are searched with the digits that users see. */
  decimalPlaces: number | null;
};

/** Fields are joined by a line break, which no term contains. */
type SearchKeys = { text: string; numeric: string; decimalPlaces: number | null };

const VALUE = new RegExp(VALUE_PATTERN, 'g');

// Entries are immutable, so an edit or a deletion invalidates its keys.
const keysByEntry = new WeakMap<HistoryEntry, SearchKeys>();

function createSearchKeys(entry: HistoryEntry, decimalPlaces: number | null): SearchKeys {
  const expression = entry.expression.replace(VALUE, (value) => roundForDisplay(value.slice(1, -1)));
  return {
    text: `${foldText(entry.comment ?? '')}\n${foldText(entry.templateName ?? '')}`,
    numeric: `${expression}\n${roundForDisplay(entry.result, decimalPlaces)}`.replaceAll('-', MINUS_SIGN),
    decimalPlaces,
  };
}

function getSearchKeys(entry: HistoryEntry, decimalPlaces: number | null): SearchKeys {
  const cachedKeys = keysByEntry.get(entry);
  if (cachedKeys?.decimalPlaces === decimalPlaces) return cachedKeys;
  const keys = createSearchKeys(entry, decimalPlaces);
  keysByEntry.set(entry, keys);
  return keys;
}

/** Computes ahead of time the keys that the first search of `history` would otherwise compute. */
export function indexHistory(history: HistoryEntry[], decimalPlaces: number | null): void {
  for (const entry of history) getSearchKeys(entry, decimalPlaces);
}

/** Returns the entries that pass `filter`, in the order of `history`. */
export function searchHistory(history: HistoryEntry[], filter: HistoryFilter): HistoryEntry[] {
  const { query, operator, decimalPlaces } = filter;
  const entries = operator ? history.filter(({ ops }) => ops.includes(operator)) : history;
  if (query.textTerms.length === 0) return entries;
  return entries.filter((entry) => {
    const { text, numeric } = getSearchKeys(entry, decimalPlaces);
    return (
      query.textTerms.some((term) => text.includes(term)) ||
      query.numericTerms.some((term) => numeric.includes(term))
    );
  });
}
