import type { ScoredName } from '@domain/identification/identification';
import type { FunctionDependencies } from '@functions/core/context';
import type { PhotoAnalysis } from '@functions/identification/photoPrompt';

/** Returns dependency overrides that identify every photo and recording as `candidates`. */
export function createFixedModels(
  candidates: ScoredName[],
): Pick<FunctionDependencies, 'birdClassifier' | 'chatModel'> {
  const analysis: PhotoAnalysis = {
    hasOrganism: true,
    candidates,
    matchesHint: true,
    health: 'healthy',
    healthNote: '',
  };
  return {
    birdClassifier: { classifyRecording: () => Promise.resolve(candidates) },
    chatModel: {
      generateText: () => Promise.reject(new Error('Identification must not request text')),
      generateJson: (_request, schema) => schema.parseAsync(analysis),
    },
  };
}
