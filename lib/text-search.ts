import { foldText } from './text-match';

type GetTexts<Item> = (item: Item) => readonly (string | undefined)[];

/** Also ignores brackets and superscripts, so that `401k` matches `401(k)` and `m2` matches `m²`. */
function normalizeSearchText(text: string): string {
  return foldText(text.normalize('NFKD')).replace(/[()]/g, '').trim();
}

/** Removes the plural ending of folded text: `LOANS`, `TAXES`, `SALARIES`. A short word like `GAS` stays. */
function toSingular(text: string): string {
  return text.replace(/([A-Z]{3})IES$/, '$1Y').replace(/(X|CH|SH)ES$|([A-Z]{2}[A-RT-Z])S$/, '$1$2');
}

/** Returns the items whose text contains every word of `query`, as typed or in the singular. */
export function filterByQuery<Item>(items: readonly Item[], query: string, getTexts: GetTexts<Item>): Item[] {
  const words = normalizeSearchText(query).split(/\s+/);
  const wordForms = words.map((word) => [word, toSingular(word)]);
  return items.filter((item) => {
    const text = normalizeSearchText(getTexts(item).join(' '));
    return wordForms.every((forms) => forms.some((form) => text.includes(form)));
  });
}

/** Filters `items` and orders them: a text equal to `query`, then a first text that starts with it, then the rest. */
export function rankByQuery<Item>(items: readonly Item[], query: string, getTexts: GetTexts<Item>): Item[] {
  const typedQuery = normalizeSearchText(query);
  if (typedQuery === '') return [...items];
  const forms = [typedQuery, toSingular(typedQuery)];

  function getRank(item: Item): number {
    const texts = getTexts(item).map((text) => normalizeSearchText(text ?? ''));
    if (forms.some((form) => texts.includes(form))) return 0;
    return forms.some((form) => texts[0].startsWith(form)) ? 1 : 2;
  }

  return filterByQuery(items, query, getTexts)
    .map((item) => ({ item, rank: getRank(item) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
