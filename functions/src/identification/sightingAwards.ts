import type { Identification } from '@domain/identification/identification';
import { sumValues } from '@domain/math';
import { POINTS_BY_REASON } from '@domain/points/points';

import type { AccountContext } from '../core/context';
import { getPointEventId, type Award } from '../points/grantReward';

/** Returns the awards for confirming `identification` as `scientificName`. */
export function listSightingAwards(
  identification: Identification,
  scientificName: string,
): Award[] {
  return [
    { reason: 'sighting', idempotencyKey: identification.mediaHash },
    { reason: 'new_species', idempotencyKey: scientificName },
  ];
}

async function readUnclaimedPoints(context: AccountContext, award: Award): Promise<number> {
  const path = `users/${context.userId}/pointEvents/${getPointEventId(award)}`;
  return (await context.firestore.doc(path).get()).exists ? 0 : POINTS_BY_REASON[award.reason];
}

/** Returns the points that confirming each candidate would earn, by its scientific name. */
export async function readCandidatePoints(
  context: AccountContext,
  identification: Identification,
): Promise<Record<string, number>> {
  const entries = identification.candidates.map(async ({ species: { scientificName } }) => {
    const awards = listSightingAwards(identification, scientificName);
    const points = await Promise.all(awards.map(award => readUnclaimedPoints(context, award)));
    return [scientificName, sumValues(points)] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}
