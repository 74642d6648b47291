import type { Position } from '@domain/geo/position';
import type { Candidate, ScoredName } from '@domain/identification/identification';
import { rankByConfidence } from '@domain/identification/ranking';
import type { SpeciesGroup } from '@domain/species/species';
import { speciesNameSchema } from '@domain/species/speciesNames';

import { ignoreProviderError } from '../providers/optionalLookup';
import type { ProviderContext } from '../providers/providerContext';
import { runWithGbifDeadline } from '../species/gbifDeadline';
import { createStatusResolver, STATUS_WITHOUT_REGION } from '../species/regionalStatus';
import { resolveSpeciesNames } from '../species/resolveSpecies';

const MAX_CANDIDATE_COUNT = 5;
/** More names are looked up than shown, because some are dropped. */
const MAX_LOOKUP_COUNT = 12;

interface CandidateScope {
  position: Position | null;
  /** Drops the species of every other group. */
  group?: SpeciesGroup;
}

async function matchSpecies(
  context: ProviderContext,
  scoredNames: readonly ScoredName[],
  signal: AbortSignal,
) {
  const queries = scoredNames
    .filter(({ scientificName }) => speciesNameSchema.safeParse(scientificName).success)
    .slice(0, MAX_LOOKUP_COUNT);
  const names = queries.map(query => query.scientificName);
  const resolvedSpecies = await resolveSpeciesNames(context, names, signal);
  const matches = queries.flatMap(({ confidence }, index) => {
    const species = resolvedSpecies[index];
    return species ? [{ species, confidence }] : [];
  });
  // A synonym and its accepted name resolve to the same species.
  return rankByConfidence(matches, match => match.species.id);
}

/** Turns a model's names into accepted species with their flags. A name that GBIF lacks is dropped. */
export function resolveCandidates(
  context: ProviderContext,
  scoredNames: readonly ScoredName[],
  { position, group }: CandidateScope,
): Promise<Candidate[]> {
  return runWithGbifDeadline(async signal => {
    const matches = await matchSpecies(context, scoredNames, signal);
    const resolveStatus = position && createStatusResolver(context, position, signal);
    const candidates = matches
      .filter(({ species }) => !group || species.group === group)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map(async match => {
        const status = resolveStatus && (await ignoreProviderError(resolveStatus(match.species)));
        return { ...match, regionalStatus: status ?? STATUS_WITHOUT_REGION };
      });
    return Promise.all(candidates);
  });
}
