import type { CallableInput, CallableOutput } from '@domain/callable';
import type { Position } from '@domain/geo/position';
import type { getSpeciesPreviewsContract, SpeciesPreview } from '@domain/species/speciesProfile';

import type { Taxon } from '../providers/gbif/nameMatch';
import { findSpeciesPhoto } from '../providers/gbif/photos';
import { ignoreProviderError } from '../providers/optionalLookup';
import type { ProviderContext } from '../providers/providerContext';
import { runWithGbifDeadline } from './gbifDeadline';
import { createStatusResolver } from './regionalStatus';
import { findTaxon, loadSpeciesSummary } from './resolveSpecies';

/** Returns a function that adds the common name, the photo and the status at `position`. */
export function createPreviewBuilder(
  context: ProviderContext,
  position: Position | null,
  signal: AbortSignal,
): (taxon: Taxon) => Promise<SpeciesPreview> {
  const resolveStatus = position && createStatusResolver(context, position, signal);
  return async taxon => {
    const [summary, photo, regionalStatus] = await Promise.all([
      loadSpeciesSummary(context, taxon, signal),
      ignoreProviderError(findSpeciesPhoto(context, taxon.id, signal)),
      resolveStatus && ignoreProviderError(resolveStatus(taxon)),
    ]);
    return { ...summary, photo, regionalStatus };
  };
}

export function getSpeciesPreviews(
  context: ProviderContext,
  { scientificNames, position }: CallableInput<typeof getSpeciesPreviewsContract>,
): Promise<CallableOutput<typeof getSpeciesPreviewsContract>> {
  return runWithGbifDeadline(async signal => {
    const buildPreview = createPreviewBuilder(context, position, signal);
    const previews = scientificNames.map(async scientificName => {
      const taxon = await ignoreProviderError(findTaxon(context, scientificName, signal));
      return taxon && buildPreview(taxon);
    });
    return { previews: await Promise.all(previews) };
  });
}
