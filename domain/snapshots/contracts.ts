import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import type { SnapshotKind } from './payloads';
import { snapshotStatusSchema } from './snapshot';

function defineRefreshContract(name: string) {
  return defineContract({
    name,
    input: z.object({ fieldId: idSchema }),
    output: z.object({
      /** True when the stored snapshot was within its refresh interval, so nothing was fetched. */
      isAlreadyCurrent: z.boolean(),
      status: snapshotStatusSchema,
    }),
  });
}
export type RefreshSnapshotContract = ReturnType<typeof defineRefreshContract>;

/** A provider's failure is not a refusal: the call succeeds and stores a `failed` snapshot. */
export const REFRESH_SNAPSHOT_CONTRACTS: Record<SnapshotKind, RefreshSnapshotContract> = {
  vegetation: defineRefreshContract('refreshVegetation'),
  drought: defineRefreshContract('refreshDrought'),
  fire: defineRefreshContract('refreshFire'),
  occurrences: defineRefreshContract('refreshOccurrences'),
  landcover: defineRefreshContract('refreshLandcover'),
  solar: defineRefreshContract('refreshSolar'),
  air: defineRefreshContract('refreshAir'),
  soil: defineRefreshContract('refreshSoil'),
  water: defineRefreshContract('refreshWater'),
  terrain: defineRefreshContract('refreshTerrain'),
  ecoregion: defineRefreshContract('refreshEcoregion'),
};
