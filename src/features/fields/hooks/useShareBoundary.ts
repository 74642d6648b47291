import { useMutation } from '@tanstack/react-query';
import { doc, type Firestore } from 'firebase/firestore';

import { requireConnection } from '@/api/callFunction';
import { createDocumentSource } from '@/api/firestoreReads';
import { showErrorToast } from '@/components/ui';
import { useBackend, useDevice } from '@/hooks/useDependencies';
import { exportBoundary, type BoundaryFormat } from '@domain/boundary';
import { fieldBoundarySchema, getFieldBoundaryPath, type Field } from '@domain/fields/field';
import { isOutlineSimplified } from '@domain/fields/fieldOutline';
import type { Polygon } from '@domain/geo/polygon';
import { decodePolygon } from '@domain/geo/polygonEncoding';

/** Needs a connection only when the boundary has more detail than the cached outline. */
async function loadBoundary(firestore: Firestore, field: Field): Promise<Polygon> {
  if (!isOutlineSimplified(field)) return decodePolygon(field.encodedOutline);

  requireConnection('loadBoundary');
  const path = getFieldBoundaryPath(field.id);
  const boundary = await createDocumentSource(doc(firestore, path), fieldBoundarySchema).fetch();
  if (!boundary) throw new Error(`${path} does not exist`);
  return decodePolygon(boundary.encodedPolygon);
}

export function useShareBoundary(field: Field) {
  const { firestore } = useBackend();
  const { shareSheet } = useDevice();
  return useMutation({
    async mutationFn(format: BoundaryFormat) {
      const file = exportBoundary(field.name, await loadBoundary(firestore, field), format);
      await shareSheet.shareFile({ ...file, encoding: 'utf8' });
    },
    onError: showErrorToast,
  });
}
