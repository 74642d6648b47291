import type { Identification } from '@domain/identification/identification';
import { sumValues } from '@domain/math';
import { POINTS_BY_REASON } from '@domain/points/points';

import type { AccountContext } from '../core/context';
import { getPointEventId, type Award } from '../points/grantReward';

/**
 * Returns the awards for confirming `identification` as `scientificName`. The species award is a
 * bonus, so that one photo cannot earn it again under each of its other candidates.
 */
export function listSightingAwards(
  identification: Identification,
  scientificName: string,
): Award[] {
  const bonus: Award = { reason: 'new_species', idempotencyKey: scientificName };
  return [{ reason: 'sighting', idempotencyKey: identification.mediaHash, bonus }];
}

async function readUnclaimedPoints(context: AccountContext, award: Award): Promise<number> {
  const path = `users/${context.userId}/pointEvents/${getPointEventId(award)}`;
  if ((await context.firestore.doc(path).get()).exists) return 0;
  const bonusPoints = award.bonus ? await readUnclaimedPoints(context, award.bonus) : 0;
  return POINTS_BY_REASON[award.reason] + bonusPoints;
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
