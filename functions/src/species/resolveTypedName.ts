import { getCommonNameKey, splitTypedName } from '@domain/species/speciesNames';

import { searchByCommonName } from '../providers/gbif/commonNames';
import type { Taxon } from '../providers/gbif/nameMatch';
import type { ProviderContext } from '../providers/providerContext';
import { findTaxon } from './resolveSpecies';

const MAX_NAME_COUNT = 3;
const MAX_SUGGESTION_COUNT = 8;

async function findDistinctTaxa(context: ProviderContext, names: string[], signal: AbortSignal) {
  const taxa = await Promise.all(names.map(name => findTaxon(context, name, signal)));
  return [
    ...new Map(taxa.filter(taxon => taxon !== null).map(taxon => [taxon.id, taxon])).values(),
  ];
}

/** Resolves a scientific or common name to one species or, failing that, to the closest ones. */
export async function resolveTypedName(
  context: ProviderContext,
  typedName: string,
  signal: AbortSignal,
): Promise<{ taxon: Taxon } | { suggestions: Taxon[] }> {
  const names = splitTypedName(typedName).slice(0, MAX_NAME_COUNT);
  const [namedTaxon, ...otherNamedTaxa] = await findDistinctTaxa(context, names, signal);
  if (namedTaxon && otherNamedTaxa.length === 0) return { taxon: namedTaxon };
  if (namedTaxon) return { suggestions: [namedTaxon, ...otherNamedTaxa] };

  const searches = await Promise.all(names.map(name => searchByCommonName(context, name, signal)));
  const nameKeys = names.map(getCommonNameKey);
  const exactResults = searches
    .flat()
    .filter(result => result.commonNames.some(name => nameKeys.includes(getCommonNameKey(name))));
  const scientificNames = (exactResults.length > 0 ? exactResults : searches.flat())
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(result => result.scientificName);
  const suggestions = await findDistinctTaxa(context, scientificNames, signal);

  const [taxon] = suggestions;
  return taxon && exactResults.length > 0 && suggestions.length === 1 ? { taxon } : { suggestions };
}
