/** Ignores case, accents and brackets, so that `401k` matches `401(k)`. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F()]/g, '')
    .toLowerCase();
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
