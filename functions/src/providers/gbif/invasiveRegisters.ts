import { z } from 'zod';

import type { SpeciesSummary } from '@domain/species/species';

import type { ProviderContext } from '../providerContext';
import { COL_CHECKLIST_KEY, fetchGbif, getTaxonPath, readThroughTaxonCache } from './gbifClient';
import { fetchMatches } from './nameMatch';

/** The United States has three registers under one country code. */
export const US_REGISTER_KEYS = {
  contiguous: '32ad19ed-6b89-447a-9242-795c0897f345',
  alaska: '7b091962-fdb2-49eb-9bfb-7d66561f1a8a',
  hawaii: '6baf6a53-c106-40fb-bbde-f6d4e4051513',
};

// A taxon with no related data is an empty object, so only `error` indicates a failure.
const relatedInfoSchema = z.object({
  error: z.never().optional(),
  griis: z
    .array(
      z.object({
        datasetKey: z.string().nullish(),
        countryCode: z.string().nullish(),
        locality: z.string().nullish(),
        degreeOfEstablishment: z.string().nullish(),
        isInvasive: z.boolean().nullish(),
      }),
    )
    .default([]),
});

const registerEntrySchema = z.object({
  datasetKey: z.string().nullable(),
  countryCode: z.string().nullable(),
  locality: z.string().nullable(),
  isInvasive: z.boolean(),
  isSubspecies: z.boolean(),
});
export type RegisterEntry = z.infer<typeof registerEntrySchema>;

async function fetchEntries(
  context: ProviderContext,
  { taxonKey, isSubspecies }: { taxonKey: string; isSubspecies: boolean },
  signal: AbortSignal,
): Promise<RegisterEntry[]> {
  const path = `${getTaxonPath(context, taxonKey)}/relatedInfo`;
  const { griis } = await fetchGbif(context, { path, signal }, relatedInfoSchema);
  return griis.map(row => ({
    datasetKey: row.datasetKey ?? null,
    countryCode: row.countryCode ?? null,
    locality: row.locality ?? null,
    // The United States registers state a degree ("widespread invasive") instead of the flag.
    isInvasive: row.isInvasive === true || /invasive/i.test(row.degreeOfEstablishment ?? ''),
    isSubspecies,
  }));
}

// Registers list some weeds only as their typical subspecies: "Phragmites australis australis".
async function fetchAutonymEntries(context: ProviderContext, name: string, signal: AbortSignal) {
  const scientificName = `${name} subsp. ${name.split(' ').at(-1)}`;
  const [match] = await fetchMatches(context, COL_CHECKLIST_KEY, [{ scientificName }], signal);
  const subspecies = match?.classification.find(ancestor => ancestor.rank === 'SUBSPECIES');
  if (!subspecies || match?.diagnostics.matchType !== 'EXACT') return [];
  return fetchEntries(context, { taxonKey: subspecies.key, isSubspecies: true }, signal);
}

/** Returns the entries of `species` in every register of introduced species (GRIIS). */
export function listRegisterEntries(
  context: ProviderContext,
  { id, scientificName, group }: Pick<SpeciesSummary, 'id' | 'scientificName' | 'group'>,
  signal: AbortSignal,
): Promise<RegisterEntry[]> {
  const schema = z.array(registerEntrySchema);
  return readThroughTaxonCache(context, `registerEntries/${id}`, schema, async () => {
    const entries = await Promise.all([
      fetchEntries(context, { taxonKey: id, isSubspecies: false }, signal),
      group === 'plants' ? fetchAutonymEntries(context, scientificName, signal) : [],
    ]);
    return entries.flat();
  });
}
