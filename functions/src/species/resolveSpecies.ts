import type { SpeciesSummary } from '@domain/species/species';

import { findCommonName } from '../providers/gbif/commonNames';
import { readThroughTaxonCache } from '../providers/gbif/gbifClient';
import { matchTaxa, taxonSchema, type Taxon } from '../providers/gbif/nameMatch';
import { ignoreProviderError } from '../providers/optionalLookup';
import type { ProviderContext } from '../providers/providerContext';

/** Returns the accepted species of `scientificName`, or null when the name is not a species. */
export function findTaxon(
  context: ProviderContext,
  scientificName: string,
  signal: AbortSignal,
): Promise<Taxon | null> {
  const resource = `taxon/${scientificName}`;
  return readThroughTaxonCache(context, resource, taxonSchema.nullable(), async () => {
    const [taxon = null] = await matchTaxa(context, [{ scientificName }], signal);
    return taxon;
  });
}

/** `commonName` is null when the species has none in English, or when its lookup fails. */
export async function loadSpeciesSummary(
  context: ProviderContext,
  { id, scientificName, group, conservationStatus }: Omit<SpeciesSummary, 'commonName'>,
  signal: AbortSignal,
): Promise<SpeciesSummary> {
  const commonName = await ignoreProviderError(findCommonName(context, id, signal));
  return { id, scientificName, commonName, group, conservationStatus };
}

/** Returns the accepted species for each of `scientificNames`, in order, or null. */
export function resolveSpeciesNames(
  context: ProviderContext,
  scientificNames: readonly string[],
  signal: AbortSignal,
): Promise<(SpeciesSummary | null)[]> {
  return Promise.all(
    scientificNames.map(async scientificName => {
      const taxon = await findTaxon(context, scientificName, signal);
      return taxon && loadSpeciesSummary(context, taxon, signal);
    }),
  );
}
