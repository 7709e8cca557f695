/** Maps storage keys to the items of each page, in write order. */
export type Pages = Map<string, unknown[]>;

/** Groups `items`, ordered by `seq`, into pages of consecutive `seq` values. An item never changes page. */
export function splitIntoPages<Item extends { seq: number }>(
  keyPrefix: string,
  pageSize: number,
  items: Item[],
): [string, Item[]][] {
  const pages: [string, Item[]][] = [];
  let pageItems: Item[] = [];
  let pageEnd = -1;
  for (const item of items) {
    if (item.seq >= pageEnd) {
      const pageIndex = Math.floor(item.seq / pageSize);
      pageEnd = (pageIndex + 1) * pageSize;
      pageItems = [];
      pages.push([keyPrefix + pageIndex, pageItems]);
    }
    pageItems.push(item);
  }
  return pages;
}

export function arePagesEqual(left: unknown[] | undefined, right: unknown[]): boolean {
  return (
    left?.length === right.length &&
    left.every(
      (item, index) => item === right[index] || JSON.stringify(item) === JSON.stringify(right[index]),
    )
  );
}
