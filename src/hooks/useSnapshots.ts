import { collection } from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { getFieldQueryKey } from '@/api/queryKeys';
import type { Field } from '@domain/fields/field';
import { snapshotSchema } from '@domain/snapshots/snapshot';

import { useBackend } from './useDependencies';
import { useLiveQuery } from './useLiveQuery';

/** `snapshots` holds those of the current boundary version, and is empty until `query` loads. */
export function useSnapshots(field: Field) {
  const { firestore } = useBackend();
  const query = useLiveQuery({
    queryKey: [...getFieldQueryKey(field.id), 'snapshots'],
    source: createQuerySource(
      collection(firestore, 'fields', field.id, 'snapshots'),
      snapshotSchema,
    ),
  });
  const snapshots = (query.data ?? []).filter(
    snapshot => snapshot.boundaryVersion === field.boundaryVersion,
  );
  return { query, snapshots };
}
