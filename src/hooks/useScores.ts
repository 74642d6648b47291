import { doc } from 'firebase/firestore';

import { createDocumentSource } from '@/api/firestoreReads';
import { getFieldQueryKey } from '@/api/queryKeys';
import type { Field } from '@domain/fields/field';
import { fieldScoresSchema, getScoresPath } from '@domain/scores/score';

import { useBackend } from './useDependencies';
import { useLiveQuery } from './useLiveQuery';

/** `scores` is ranked, and null until the server has scored the current boundary version. */
export function useScores(field: Field) {
  const { firestore } = useBackend();
  const query = useLiveQuery({
    queryKey: [...getFieldQueryKey(field.id), 'scores'],
    source: createDocumentSource(doc(firestore, getScoresPath(field.id)), fieldScoresSchema),
  });
  const scores = query.data?.boundaryVersion === field.boundaryVersion ? query.data.scores : null;
  return { query, scores };
}
