import type { IdentificationRequest, IdentificationResult } from '@domain/identification/contracts';

import type { AccountContext } from '../core/context';
import { resolveCandidates } from './resolveCandidates';
import { runIdentification } from './runIdentification';

export function identifyBirdCall(
  context: AccountContext,
  { mediaId, position, takenAt }: IdentificationRequest,
): Promise<IdentificationResult> {
  return runIdentification(context, { kind: 'audio', mediaId }, async audioBytes => {
    const scoredNames = await context.birdClassifier.classifyRecording({
      audioBytes,
      position,
      takenAt,
    });
    const candidates = await resolveCandidates(context, scoredNames, { position, group: 'birds' });
    return {
      outcome: candidates.length > 0 ? 'identified' : 'no_organism',
      candidates,
      health: null,
      healthNote: null,
      nameHint: null,
      correctedFrom: null,
    };
  });
}
