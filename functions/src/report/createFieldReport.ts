import type { CallableInput } from '@domain/callable';
import {
  DAILY_REPORT_LIMIT,
  REPORT_REFUSALS,
  type createFieldReportContract,
} from '@domain/report/reportContract';

import type { UserContext } from '../core/context';
import { runWithinDailyQuota, type DailyQuota } from '../core/dailyQuota';
import { requireFieldMember } from '../fields/fieldAccess';
import { renderReport } from './pdf/renderReport';
import { readReport } from './readReport';

const REPORT_QUOTA: DailyQuota = {
  name: 'reports',
  limit: DAILY_REPORT_LIMIT,
  refusal: REPORT_REFUSALS.dailyLimit,
};

export async function createFieldReport(
  context: UserContext,
  { fieldId, period, unitSystem }: CallableInput<typeof createFieldReportContract>,
): Promise<{ pdfBase64: string }> {
  const field = await requireFieldMember(context, fieldId);
  return runWithinDailyQuota(context, REPORT_QUOTA, async () => {
    const pdfBytes = await renderReport(await readReport(context, field, period, unitSystem));
    return { pdfBase64: pdfBytes.toString('base64') };
  });
}
