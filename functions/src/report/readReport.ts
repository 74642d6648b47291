import type { Field } from '@domain/fields/field';
import type { UnitSystem } from '@domain/format/units';
import type { JournalRecord } from '@domain/journal/record';
import { getPlanPath, planSchema, type Plan } from '@domain/plan/plan';
import { createLocationFormatter, listPhotoPairs } from '@domain/report/journalEvidence';
import type { ReportPeriod } from '@domain/report/reportPeriod';
import { computeScores } from '@domain/scores/computeScores';
import type { SuitabilityScore } from '@domain/scores/score';
import { selectLandData, type LandData, type Snapshot } from '@domain/snapshots/snapshot';

import type { UserContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { readSnapshots } from '../scores/readSnapshots';
import { limitRecords } from './limitRecords';
import { loadPhotoPairs, type PhotoPair } from './loadPhotoPairs';
import { readReportRecords } from './readReportRecords';

/** Everything that the PDF shows. */
export interface ReportData {
  field: Field;
  period: ReportPeriod;
  unitSystem: UnitSystem;
  authorName: string;
  createdAtMs: number;
  snapshots: Snapshot[];
  landData: LandData;
  scores: SuitabilityScore[];
  plan: Plan | null;
  /** Oldest first. */
  records: JournalRecord[];
  /** True when the period has older records than `records` holds. */
  isTruncated: boolean;
  photoPairs: PhotoPair[];
  formatLocation: (record: JournalRecord) => string;
}

export async function readReport(
  context: UserContext,
  field: Field,
  period: ReportPeriod,
  unitSystem: UnitSystem,
): Promise<ReportData> {
  const [snapshots, planDocument, { records, isTruncated }] = await Promise.all([
    readSnapshots(context, field),
    context.firestore.doc(getPlanPath(field.id)).get(),
    limitRecords(readReportRecords(context, field.id, period)),
  ]);
  const landData = selectLandData(snapshots, field.boundaryVersion);
  return {
    field,
    period,
    unitSystem,
    authorName: context.user.displayName,
    createdAtMs: context.getNowMs(),
    snapshots,
    landData,
    scores: computeScores(landData),
    plan: parseDocument(planSchema, planDocument),
    records,
    isTruncated,
    photoPairs: await loadPhotoPairs(context, listPhotoPairs(records)),
    formatLocation: createLocationFormatter(records, landData.occurrences?.atRiskSpecies ?? []),
  };
}
