import { createFieldContract } from '@domain/fields/fieldContracts';
import { encodePolygon } from '@domain/geo/polygonEncoding';
import { DAY_MS } from '@domain/time';

import { invokeCallable } from '../functions/invokeCallable';
import { SEED_FIELDS } from './sampleFields';

const NEWEST_FIELD_AGE_DAYS = 400;

export async function seedFields(): Promise<void> {
  for (const [index, { id, name, owner, polygon }] of Object.values(SEED_FIELDS).entries()) {
    const createdAtMs = Date.now() - (NEWEST_FIELD_AGE_DAYS + index) * DAY_MS;
    await invokeCallable(
      owner,
      createFieldContract,
      { fieldId: id, name, encodedPolygon: encodePolygon(polygon) },
      { getNowMs: () => createdAtMs },
    );
  }
}
