import { SNAPSHOT_KINDS } from '@domain/snapshots/kinds';
import { requireFieldMember } from '@functions/fields/fieldAccess';
import { recomputeScores } from '@functions/scores/recomputeScores';
import { ingestSnapshot } from '@functions/snapshots/refreshSnapshot';

import { createDevDependencies } from '../functions/createDevDependencies';
import { SEED_FIELDS, type SeedField } from './sampleFields';

async function ingestSeedField({ id, owner }: SeedField): Promise<void> {
  const context = { ...createDevDependencies(), userId: owner.userId };
  const field = await requireFieldMember(context, id);
  await Promise.all(SNAPSHOT_KINDS.map(kind => ingestSnapshot(context, field, kind)));
  await recomputeScores(context, id);
}

export async function seedSnapshots(): Promise<void> {
  // One field first, so that the others find the shared responses in the cache.
  const { willowSlough, ...otherFields } = SEED_FIELDS;
  await ingestSeedField(willowSlough);
  await Promise.all(Object.values(otherFields).map(ingestSeedField));
}
