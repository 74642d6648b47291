import type { SnapshotKind } from '@domain/snapshots/payloads';

import type { RouteDefinition } from '../defineRoute';

export type LandDataRouteParams = {
  FieldDetail: { fieldId: string };
  SnapshotDetail: { fieldId: string; kind: SnapshotKind };
  Scores: { fieldId: string };
  FieldReport: { fieldId: string };
};

export const LAND_DATA_ROUTES: RouteDefinition[] = [];
