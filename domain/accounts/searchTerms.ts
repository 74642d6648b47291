import { normalizeSearchText } from '../text';
import type { Profile } from './user';

const MAX_SEARCH_TERM_LENGTH = 20;

/** Converts typed `text` to the value that an `array-contains` query on `searchTerms` matches. */
export function toSearchTerm(text: string): string {
  return [...normalizeSearchText(text).replace(/^@\s*/, '')]
    .slice(0, MAX_SEARCH_TERM_LENGTH)
    .join('');
}

/** Returns every prefix of the handle, and of the display name from each of its words onward. */
export function buildSearchTerms({ handle, displayName }: Profile): string[] {
  const words = displayName.split(' ');
  const phrases = [handle, ...words.map((_, index) => words.slice(index).join(' '))];
  const prefixes = phrases.flatMap(phrase => {
    const characters = [...toSearchTerm(phrase)];
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)];
}
