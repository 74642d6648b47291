import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable, type Caller } from '@dev/functions/invokeCallable';
import { buildPolygon, buildSquareOffsets } from '@dev/samples/samplePolygons';
import { fieldSchema, type Field } from '@domain/fields/field';
import { createFieldContract } from '@domain/fields/fieldContracts';
import { encodePolygon } from '@domain/geo/polygonEncoding';
import type { Position } from '@domain/geo/position';

import { createUniqueName } from './testUsers';

interface SquareOptions {
  center?: Position;
  sideMeters?: number;
}

/** Returns an encoded square, by default of 16 ha in Story County, Iowa. */
export function encodeSquare({ center = [-93.52, 42.1], sideMeters = 400 }: SquareOptions = {}) {
  return encodePolygon(buildPolygon(center, buildSquareOffsets(sideMeters)));
}

export async function createTestField(
  owner: Caller,
  { name = 'North Meadow', ...square }: SquareOptions & { name?: string } = {},
): Promise<Field> {
  const { field } = await invokeCallable(owner, createFieldContract, {
    fieldId: createUniqueName(),
    name,
    encodedPolygon: encodeSquare(square),
  });
  return field;
}

export async function listOwnedFields({ userId }: Caller): Promise<Field[]> {
  const fields = createDevDependencies().firestore.collection('fields');
  const { docs } = await fields.where('ownerId', '==', userId).orderBy('createdAtMs').get();
  return docs.map(document => fieldSchema.parse(document.data()));
}
