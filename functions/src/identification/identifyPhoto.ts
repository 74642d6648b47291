import type { CallableInput } from '@domain/callable';
import type { Position } from '@domain/geo/position';
import {
  IDENTIFICATION_REFUSALS,
  type IdentificationResult,
  type identifyPhotoContract,
} from '@domain/identification/contracts';
import {
  identificationSchema,
  type Candidate,
  type Identification,
} from '@domain/identification/identification';
import { SECOND_MS } from '@domain/time';

import type { AccountContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import { ignoreProviderError } from '../providers/optionalLookup';
import { resolveRegion } from '../providers/region/resolveRegion';
import { buildPhotoRequest, photoAnalysisSchema, type PhotoAnalysis } from './photoPrompt';
import { resolveCandidates } from './resolveCandidates';
import { runIdentification } from './runIdentification';

const REGION_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_HEALTH_NOTE_LENGTH = 160;

async function findRegionName(context: AccountContext, position: Position): Promise<string | null> {
  const signal = AbortSignal.timeout(REGION_TIMEOUT_MS);
  const region = await ignoreProviderError(resolveRegion(context, position, signal));
  return [region?.stateName, region?.countryName].filter(Boolean).join(', ') || null;
}

/** Returns the name that the first identification of `mediaId` gave, or null when it gave none. */
async function readOriginalName(
  context: AccountContext,
  identificationId: string,
  mediaId: string,
): Promise<string | null> {
  const path = `users/${context.userId}/identifications/${identificationId}`;
  const previous = parseDocument(identificationSchema, await context.firestore.doc(path).get());
  if (previous?.mediaId !== mediaId) {
    throw new RefusalError(
      IDENTIFICATION_REFUSALS.unknownIdentification,
      `${path} is not an identification of media/${mediaId}`,
    );
  }
  return previous.correctedFrom ?? previous.candidates[0]?.species.scientificName ?? null;
}

function getOutcome(
  analysis: PhotoAnalysis,
  topCandidate: Candidate | undefined,
  nameHint: string | null,
): Identification['outcome'] {
  if (nameHint !== null && !analysis.matchesHint) return 'hint_mismatch';
  if (!analysis.hasOrganism) return 'no_organism';
  if (!topCandidate) return 'no_match';
  // The model ranks the hinted species first. If GBIF lacks it, no candidate matches `nameHint`.
  const isBestNameDropped = analysis.candidates.some(
    ({ confidence }) => confidence > topCandidate.confidence,
  );
  return nameHint !== null && isBestNameDropped ? 'no_match' : 'identified';
}

export function identifyPhoto(
  context: AccountContext,
  { mediaId, position, takenAt, correction }: CallableInput<typeof identifyPhotoContract>,
): Promise<IdentificationResult> {
  return runIdentification(context, { kind: 'photo', mediaId }, async jpegBytes => {
    const nameHint = correction?.nameHint ?? null;
    const [correctedFrom, region] = await Promise.all([
      correction && readOriginalName(context, correction.identificationId, mediaId),
      position && findRegionName(context, position),
    ]);
    const request = buildPhotoRequest({ jpegBytes, region, takenAt, nameHint });
    const analysis = await context.chatModel.generateJson(request, photoAnalysisSchema);

    const scoredNames = analysis.hasOrganism ? analysis.candidates : [];
    const candidates = await resolveCandidates(context, scoredNames, { position });
    const isPlant = candidates[0]?.species.group === 'plants';
    const healthNote = analysis.healthNote.trim().slice(0, MAX_HEALTH_NOTE_LENGTH);
    return {
      outcome: getOutcome(analysis, candidates[0], nameHint),
      candidates,
      health: isPlant ? analysis.health : null,
      healthNote: isPlant && healthNote !== '' ? healthNote : null,
      nameHint,
      correctedFrom,
    };
  });
}
