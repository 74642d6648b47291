import {
  DAILY_IDENTIFICATION_LIMIT,
  IDENTIFICATION_REFUSALS,
  type IdentificationResult,
} from '@domain/identification/contracts';
import type { Identification, IdentificationKind } from '@domain/identification/identification';

import type { AccountContext } from '../core/context';
import { runWithinDailyQuota, type DailyQuota } from '../core/dailyQuota';
import { computeSha256 } from '../core/hash';
import { RefusalError } from '../core/RefusalError';
import { readMediaBytes, requireUploadedMedia } from '../media/mediaObjects';
import { readCandidatePoints } from './sightingAwards';

export const IDENTIFICATION_QUOTA: DailyQuota = {
  name: 'identifications',
  limit: DAILY_IDENTIFICATION_LIMIT,
  refusal: IDENTIFICATION_REFUSALS.dailyLimit,
};

type MediaAnalysis = Pick<
  Identification,
  'outcome' | 'candidates' | 'health' | 'healthNote' | 'nameHint' | 'correctedFrom'
>;

/** Analyzes the caller's uploaded media within the daily limit, and stores the result. */
export async function runIdentification(
  context: AccountContext,
  { kind, mediaId }: { kind: IdentificationKind; mediaId: string },
  analyzeMedia: (bytes: Buffer) => Promise<MediaAnalysis>,
): Promise<IdentificationResult> {
  const media = await requireUploadedMedia(context, mediaId);
  const mediaKind = media.mimeType === 'image/jpeg' ? 'photo' : 'audio';
  if (mediaKind !== kind) {
    throw new RefusalError(
      IDENTIFICATION_REFUSALS.wrongMediaType,
      `media/${mediaId} must be of kind ${kind}, got ${media.mimeType}`,
    );
  }

  return runWithinDailyQuota(context, IDENTIFICATION_QUOTA, async () => {
    const bytes = await readMediaBytes(context, media);
    const reference = context.firestore.collection(`users/${context.userId}/identifications`).doc();
    const identification: Identification = {
      ...(await analyzeMedia(bytes)),
      id: reference.id,
      userId: context.userId,
      kind,
      mediaId,
      mediaHash: computeSha256(bytes),
      createdAtMs: context.getNowMs(),
    };
    const pointsByScientificName = await readCandidatePoints(context, identification);
    await reference.create(identification);
    return { ...identification, pointsByScientificName };
  });
}
