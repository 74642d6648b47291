import { skipToken, useQuery } from '@tanstack/react-query';
import { collection } from 'firebase/firestore';

import { createQuerySource } from '@/api/firestoreReads';
import { useBackend } from '@/hooks/useDependencies';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import { buildFieldSummary } from '@domain/consultations/fieldSummary';
import type { Field } from '@domain/fields/field';
import { snapshotSchema } from '@domain/snapshots/snapshot';

/** Fetched once, with no listener, so the submitted summary equals the displayed one. */
export function useFieldSummary(field: Field | null) {
  const { firestore } = useBackend();
  const unitSystem = useUnitSystem();

  async function fetchSummary(selectedField: Field) {
    const snapshots = await createQuerySource(
      collection(firestore, 'fields', selectedField.id, 'snapshots'),
      snapshotSchema,
    ).fetch();
    return buildFieldSummary(selectedField, snapshots, unitSystem);
  }

  return useQuery({
    queryKey: ['fieldSummary', field?.id],
    queryFn: field ? () => fetchSummary(field) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}
