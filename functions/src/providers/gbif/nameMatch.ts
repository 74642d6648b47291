import { z } from 'zod';

import {
  classificationSchema,
  getSpeciesGroup,
  taxonRankSchema,
} from '@domain/species/classification';
import { conservationStatusSchema, isAtRisk, speciesSummarySchema } from '@domain/species/species';

import type { ProviderContext } from '../providerContext';
import { BACKBONE_CHECKLIST_KEY, COL_CHECKLIST_KEY, fetchGbif } from './gbifClient';

/** GBIF accepts 1,000 queries a request; smaller batches run concurrently. */
const MATCH_BATCH_SIZE = 500;
const MIN_VARIANT_CONFIDENCE = 90;

const matchSchema = z.object({
  usage: z.object({ key: z.string(), canonicalName: z.string().optional() }).optional(),
  classification: z
    .array(z.object({ key: z.string(), name: z.string(), rank: z.string() }))
    .default([]),
  diagnostics: z.object({ matchType: z.string(), confidence: z.number().default(0) }),
  additionalStatus: z
    .array(
      z
        .object({ datasetAlias: z.string(), statusCode: z.string(), sourceId: z.string() })
        .partial(),
    )
    .default([]),
});
type Match = z.infer<typeof matchSchema>;

type MatchQuery = { usageKey: string } | { scientificName: string };

export const taxonSchema = speciesSummarySchema
  .omit({ commonName: true })
  .extend({ classification: classificationSchema });
export type Taxon = z.infer<typeof taxonSchema>;

/** Returns one match for each of `queries`, in order. */
export async function fetchMatches(
  context: ProviderContext,
  checklistKey: string,
  queries: readonly MatchQuery[],
  signal: AbortSignal,
): Promise<Match[]> {
  const query = new URLSearchParams({ checklistKey });
  const requests = [];
  for (let offset = 0; offset < queries.length; offset += MATCH_BATCH_SIZE) {
    const data = queries.slice(offset, offset + MATCH_BATCH_SIZE);
    const request = { path: '/v2/species/match', method: 'POST', query, data, signal };
    requests.push(fetchGbif(context, request, z.array(matchSchema).length(data.length)));
  }
  return (await Promise.all(requests)).flat();
}

function getGenusName(scientificName = ''): string | undefined {
  return scientificName.toLowerCase().split(' ')[0];
}

// `confidence` alone is insufficient: a `NONE` match has confidence 100.
function isReliableMatch(query: MatchQuery, { usage, diagnostics }: Match): boolean {
  if (diagnostics.matchType === 'EXACT') return true;
  return (
    diagnostics.matchType === 'VARIANT' &&
    diagnostics.confidence >= MIN_VARIANT_CONFIDENCE &&
    'scientificName' in query &&
    getGenusName(query.scientificName) === getGenusName(usage?.canonicalName)
  );
}

function getAssessment(match: Match | undefined) {
  const entry = match?.additionalStatus.find(({ datasetAlias }) => datasetAlias === 'IUCN');
  const status = conservationStatusSchema.safeParse(entry?.statusCode).data ?? null;
  return { status, sourceId: entry?.sourceId };
}

// For a synonym or a subspecies, `classification` already leads to the accepted species.
function parseTaxon(match: Match): Taxon | null {
  const findAncestor = (rank: string) =>
    match.classification.find(ancestor => ancestor.rank === rank.toUpperCase());
  const species = findAncestor('species');
  if (!species) return null;
  return {
    id: species.key,
    // The Catalogue of Life writes the subgenus into some names: "Bombus (Bombus) affinis".
    scientificName: species.name.replace(/ \(\w+\)/, ''),
    group: getSpeciesGroup(match.classification.map(ancestor => ancestor.name)),
    conservationStatus: getAssessment(match).status,
    classification: taxonRankSchema.options.flatMap(rank => {
      const name = findAncestor(rank)?.name;
      return name === undefined ? [] : [{ rank, name }];
    }),
  };
}

// GBIF can link the assessment of a synonym to the accepted name, such as EX to wild boar.
function isAssessmentDisputed(match: Match, backboneMatch: Match | undefined): boolean {
  const { status, sourceId } = getAssessment(backboneMatch);
  return (status === 'LC' || status === 'NT') && sourceId !== getAssessment(match).sourceId;
}

/**
 * Returns the accepted species for each of `queries`, or null. A threatened or extinct status that
 * the backbone taxonomy disputes becomes null.
 */
export async function matchTaxa(
  context: ProviderContext,
  queries: readonly MatchQuery[],
  signal: AbortSignal,
): Promise<(Taxon | null)[]> {
  const matches = await fetchMatches(context, COL_CHECKLIST_KEY, queries, signal);
  const results = queries.map((query, index) => {
    const match = matches[index];
    const taxon = match && isReliableMatch(query, match) && parseTaxon(match);
    return taxon ? { match, taxon } : null;
  });

  const flaggedResults = results
    .filter(result => result !== null)
    .filter(({ taxon }) => isAtRisk(taxon.conservationStatus) || taxon.conservationStatus === 'EX');
  const backboneMatches = await fetchMatches(
    context,
    BACKBONE_CHECKLIST_KEY,
    flaggedResults.map(({ taxon }) => ({ scientificName: taxon.scientificName })),
    signal,
  );
  for (const [index, { match, taxon }] of flaggedResults.entries()) {
    if (isAssessmentDisputed(match, backboneMatches[index])) taxon.conservationStatus = null;
  }
  return results.map(result => result?.taxon ?? null);
}
