import { foldText } from './text-match';

/** Also ignores brackets and superscripts, so that `401k` matches `401(k)` and `m2` matches `m²`. */
function normalizeSearchText(text: string): string {
  return foldText(text.normalize('NFKD')).replace(/[()]/g, '');
}

/** Returns the items whose text contains every word of `query`. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => readonly (string | undefined)[],
): Item[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return items.filter((item) => {
    const text = normalizeSearchText(getTexts(item).join(' '));
    return words.every((word) => text.includes(word));
  });
}
