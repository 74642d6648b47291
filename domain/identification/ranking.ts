/** Returns the most confident of the `items` that share a key, for each key, most confident first. */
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
