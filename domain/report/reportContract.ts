import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { unitSystemSchema } from '../format/units';
import { defineRefusal } from '../refusal';
import { reportPeriodSchema } from './reportPeriod';

export const DAILY_REPORT_LIMIT = 30;

export const createFieldReportContract = defineContract({
  name: 'createFieldReport',
  input: z.object({ fieldId: idSchema, period: reportPeriodSchema, unitSystem: unitSystemSchema }),
  output: z.object({ pdfBase64: z.string() }),
  timeoutSeconds: 120,
});

export const REPORT_REFUSALS = {
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'report_daily_limit',
    `You’ve made today’s ${DAILY_REPORT_LIMIT} reports. You can make more tomorrow.`,
  ),
};
