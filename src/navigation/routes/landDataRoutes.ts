import { FieldDetailScreen } from '@/features/landData/screens/FieldDetailScreen';
import { SnapshotDetailScreen } from '@/features/landData/screens/SnapshotDetailScreen';
import { FieldReportScreen } from '@/features/report/screens/FieldReportScreen';
import { ScoresScreen } from '@/features/scores/screens/ScoresScreen';
import type { SnapshotKind } from '@domain/snapshots/payloads';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type LandDataRouteParams = {
  FieldDetail: { fieldId: string };
  SnapshotDetail: { fieldId: string; kind: SnapshotKind };
  Scores: { fieldId: string };
  FieldReport: { fieldId: string };
};

export const LAND_DATA_ROUTES: RouteDefinition[] = [
  defineRoute('FieldDetail', FieldDetailScreen),
  defineRoute('SnapshotDetail', SnapshotDetailScreen),
  defineRoute('Scores', ScoresScreen),
  defineRoute('FieldReport', FieldReportScreen, { coversTabBar: true }),
];
