/** Returns a deterministic number in [0, 1) for the integers in `values`. */
export function hashToUnit(...values: number[]): number {
  let hash = 0x9e3779b9;
  for (const value of values) {
    hash = Math.imul(hash ^ value, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** Returns a deterministic generator of numbers in [0, 1). */
export function createRandom(seed: number | string): () => number {
  const seedValues = [...String(seed)].map(character => character.charCodeAt(0));
  let callCount = 0;
  return () => hashToUnit(...seedValues, callCount++);
}
