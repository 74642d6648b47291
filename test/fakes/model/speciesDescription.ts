import type { FakePrompt } from './fakePrompt';

/** Returns the JSON result of a `species_description` request. */
export function buildSpeciesDescription({ userText }: FakePrompt): object {
  return { appearance: `A sample description of ${userText}` };
}
