import { capitalizeFirstLetter } from '../format/text';
import { normalizeSearchText, singleLineTextSchema } from '../text';
import type { SpeciesSummary } from './species';

export const MAX_SPECIES_NAME_LENGTH = 200;

export const speciesNameSchema = singleLineTextSchema.min(1).max(MAX_SPECIES_NAME_LENGTH);

export function getDisplayName(
  species: Pick<SpeciesSummary, 'commonName' | 'scientificName'>,
): string {
  return species.commonName ?? species.scientificName;
}

/** Returns a key that is equal for "Black-eyed Susans" and "black eyed susan". */
export function getCommonNameKey(commonName: string): string {
  return normalizeSearchText(commonName)
    .replace(/[\s'’.-]/g, '')
    .replace(/s$/, '');
}

/**
 * Splits typed text such as "Coneflower (echinacea purpurea 'Magnus')" into the names that it
 * holds, without cultivars and cased like a scientific name.
 */
export function splitTypedName(typedName: string): string[] {
  return typedName
    .replace(/\s['‘"“].*['’"”]/, '')
    .split(/[(),/]/)
    .map(part => capitalizeFirstLetter(part.trim().toLowerCase()))
    .filter(part => part !== '');
}

function countCapitals(text: string): number {
  return text.replace(/[^A-Z]/g, '').length;
}

/**
 * Returns the name that most sources in `names` use, in the spelling closest to sentence case.
 * A tie goes to the earlier name.
 */
export function selectCommonName(names: readonly string[]): string | null {
  const spellingsByKey = new Map<string, string[]>();
  for (const name of names) {
    const key = name.toLowerCase();
    spellingsByKey.set(key, [...(spellingsByKey.get(key) ?? []), capitalizeFirstLetter(name)]);
  }
  const [spellings = []] = [...spellingsByKey.values()].sort(
    (first, second) => second.length - first.length,
  );
  return spellings.sort((first, second) => countCapitals(first) - countCapitals(second))[0] ?? null;
}
