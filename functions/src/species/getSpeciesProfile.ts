import type { CallableInput, CallableOutput } from '@domain/callable';
import type { getSpeciesProfileContract } from '@domain/species/speciesProfile';

import { ignoreProviderError } from '../providers/optionalLookup';
import type { ProviderContext } from '../providers/providerContext';
import { runWithGbifDeadline } from './gbifDeadline';
import { loadSpeciesSummary } from './resolveSpecies';
import { resolveTypedName } from './resolveTypedName';
import { getMonthlyRecordCounts } from './seasonality';
import { createPreviewBuilder } from './speciesPreviews';

export function getSpeciesProfile(
  context: ProviderContext,
  { name, position }: CallableInput<typeof getSpeciesProfileContract>,
): Promise<CallableOutput<typeof getSpeciesProfileContract>> {
  return runWithGbifDeadline(async signal => {
    const result = await resolveTypedName(context, name, signal);
    if ('suggestions' in result) {
      const summaries = result.suggestions.map(taxon => loadSpeciesSummary(context, taxon, signal));
      return { profile: null, suggestions: await Promise.all(summaries) };
    }
    const { taxon } = result;
    const [preview, monthlyRecordCounts] = await Promise.all([
      createPreviewBuilder(context, position, signal)(taxon),
      position && ignoreProviderError(getMonthlyRecordCounts(context, taxon.id, position, signal)),
    ]);
    const profile = { ...preview, classification: taxon.classification, monthlyRecordCounts };
    return { profile, suggestions: [] };
  });
}
