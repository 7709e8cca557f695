const UINT32_COUNT = 2 ** 32;

/** Fills `values` from a cryptographically secure generator. */
export type FillRandomValues = (values: Uint32Array<ArrayBuffer>) => void;

/** Returns `count` items, each drawn uniformly and independently from `items`. */
export function pickRandomItems<Item>(
  items: readonly Item[],
  count: number,
  fillRandomValues: FillRandomValues,
): Item[] {
  // Values from this limit up would favor the first items (modulo bias), so they are rejected.
  const limit = UINT32_COUNT - (UINT32_COUNT % items.length);
  const pickedItems: Item[] = [];
  while (pickedItems.length < count) {
    const values = new Uint32Array(count - pickedItems.length);
    fillRandomValues(values);
    for (const value of values) {
      if (value < limit) pickedItems.push(items[value % items.length]);
    }
  }
  return pickedItems;
}
