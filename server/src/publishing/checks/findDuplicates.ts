/** Returns each item whose key an earlier item has, together with the first item of that key. */
export function findDuplicates<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): { duplicate: Item; original: Item }[] {
  const originals = new Map<string, Item>();
  return items.flatMap((item) => {
    const key = getKey(item);
    const original = originals.get(key);
    if (original !== undefined) return [{ duplicate: item, original }];
    originals.set(key, item);
    return [];
  });
}
