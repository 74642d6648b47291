import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';

import type { Backend } from '@/api/backend';
import { requireConnection } from '@/api/callFunction';
import { createDocumentSource } from '@/api/firestoreReads';
import { showErrorToast } from '@/components/ui';
import { useBackend, useDevice } from '@/hooks/useDependencies';
import { exportBoundary, type BoundaryFormat } from '@domain/boundary';
import { fieldBoundarySchema, getFieldBoundaryPath, type Field } from '@domain/fields/field';
import { decodePolygon } from '@domain/geo/polygonEncoding';
import { getFieldQueryKey } from '@/api/queryKeys';

function buildBoundaryQuery({ firestore }: Backend, field: Field) {
  const path = getFieldBoundaryPath(field.id);
  return queryOptions({
    queryKey: [...getFieldQueryKey(field.id), 'boundary', field.boundaryVersion],
    async queryFn() {
      const boundary = await createDocumentSource(
        doc(firestore, path),
        fieldBoundarySchema,
      ).fetch();
      if (!boundary) throw new Error(`${path} does not exist`);
      return decodePolygon(boundary.encodedPolygon);
    },
    staleTime: Infinity,
  });
}

/** The boundary of `field` with every vertex. */
export function useFieldBoundary(field: Field) {
  return useQuery(buildBoundaryQuery(useBackend(), field));
}

export function useShareBoundary(field: Field) {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const { shareSheet } = useDevice();
  return useMutation({
    async mutationFn(format: BoundaryFormat) {
      requireConnection('shareBoundary');
      const polygon = await queryClient.fetchQuery(buildBoundaryQuery(backend, field));
      await shareSheet.shareFile({
        ...exportBoundary(field.name, polygon, format),
        encoding: 'utf8',
      });
    },
    onError: showErrorToast,
  });
}
