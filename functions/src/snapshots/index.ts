import { REFRESH_SNAPSHOT_CONTRACTS } from '@domain/snapshots/contracts';
import { SNAPSHOT_KINDS } from '@domain/snapshots/kinds';
import type { SnapshotKind } from '@domain/snapshots/payloads';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { OPEN_METEO_API_KEY_SECRET } from '../providers/openMeteo/fetchAirQuality';
import { refreshSnapshot } from './refreshSnapshot';

function defineSnapshotFunction(kind: SnapshotKind): FunctionDefinition {
  return defineCallable(
    REFRESH_SNAPSHOT_CONTRACTS[kind],
    (context, { fieldId }) => refreshSnapshot(context, fieldId, kind),
    // One request holds tens of megabytes of pixels or heat detections.
    { memory: '1GiB', concurrency: 16, secrets: kind === 'air' ? [OPEN_METEO_API_KEY_SECRET] : [] },
  );
}

export const SNAPSHOT_FUNCTIONS = SNAPSHOT_KINDS.map(defineSnapshotFunction);
