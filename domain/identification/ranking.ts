/** Keeps the item with the highest `confidence` for each key, in descending order. */
export function rankByConfidence<Item extends { confidence: number }>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const bestItemByKey = new Map<string, Item>();
  for (const item of [...items].sort((first, second) => second.confidence - first.confidence)) {
    if (!bestItemByKey.has(getKey(item))) bestItemByKey.set(getKey(item), item);
  }
  return [...bestItemByKey.values()];
}
