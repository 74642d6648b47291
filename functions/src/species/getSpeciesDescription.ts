import {
  SPECIES_REFUSALS,
  speciesDescriptionSchema,
  speciesDocumentSchema,
  type SpeciesDescription,
} from '@domain/species/speciesProfile';

import type { AccountContext } from '../core/context';
import { runWithinDailyQuota, type DailyQuota } from '../core/dailyQuota';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import type { Taxon } from '../providers/gbif/nameMatch';
import { runWithGbifDeadline } from './gbifDeadline';
import { findTaxon } from './resolveSpecies';

/** Counts only the descriptions that the model has to write. */
const DESCRIPTION_QUOTA: DailyQuota = {
  name: 'speciesDescriptions',
  limit: 200,
  refusal: SPECIES_REFUSALS.descriptionLimit,
};

const INSTRUCTIONS = `You write entries for a field guide that landholders and gardeners read on a phone.
The user message is JSON that names one species. Write in plain English, without Markdown.
- appearance: two short sentences on how to recognize it.
- habitat: one or two short sentences on where it lives.
- wildlifeValue: one or two short sentences on its role for other wild species.
- facts: up to three facts with a one-word label and a value of a few words, such as "Blooms" and "Early summer". Give sizes in metric and US units. Name seasons, not months.
The entry is read worldwide, so do not call the species native, invasive, rare or endangered.
Say nothing about people eating it, using it as medicine or handling it safely.
State only what you are sure of. If you know little about the species, say so and describe its genus.`;

// The prompt holds only names from GBIF, so no user can influence the text that all users share.
function generateDescription(context: AccountContext, { scientificName, classification }: Taxon) {
  const text = JSON.stringify({ scientificName, classification });
  return context.chatModel.generateJson(
    { purpose: 'species_description', instructions: INSTRUCTIONS, turns: [{ role: 'user', text }] },
    speciesDescriptionSchema,
  );
}

export async function getSpeciesDescription(
  context: AccountContext,
  { scientificName }: { scientificName: string },
): Promise<SpeciesDescription> {
  const taxon = await runWithGbifDeadline(signal => findTaxon(context, scientificName, signal));
  if (!taxon) {
    throw new RefusalError(SPECIES_REFUSALS.notFound, `GBIF has no species ${scientificName}`);
  }

  const reference = context.firestore.doc(`species/${taxon.id}`);
  const stored = parseDocument(speciesDocumentSchema, await reference.get());
  if (stored) return stored.description;

  const description = await runWithinDailyQuota(context, DESCRIPTION_QUOTA, () =>
    generateDescription(context, taxon),
  );
  await reference.set({
    id: taxon.id,
    scientificName: taxon.scientificName,
    description,
    createdAtMs: context.getNowMs(),
  });
  return description;
}
