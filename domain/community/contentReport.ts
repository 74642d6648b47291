import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { defineRefusal } from '../refusal';

const MAX_REPORT_DETAILS_LENGTH = 1000;
export const DAILY_REPORT_LIMIT = 20;

export const reportReasonSchema = z.enum(['abuse', 'explicit', 'spam', 'harmful_advice', 'other'], {
  error: 'Choose a reason.',
});
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  abuse: 'Harassment or hate',
  explicit: 'Sexual or violent content',
  spam: 'Spam or advertising',
  harmful_advice: 'Dangerous or misleading advice',
  other: 'Something else',
};

/** `id` is a story id or a user id. */
const reportTargetSchema = z.object({ type: z.enum(['story', 'profile']), id: idSchema });
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  details: z
    .string()
    .trim()
    .max(MAX_REPORT_DETAILS_LENGTH, `Use at most ${MAX_REPORT_DETAILS_LENGTH} characters.`),
});

const reportInputSchema = reportFormSchema.extend({ target: reportTargetSchema });
export type ReportInput = z.infer<typeof reportInputSchema>;

/** `contentReports/{reportId}`. */
export interface ContentReport extends ReportInput {
  /** The reporter, then the author of the target. */
  userIds: [string, string];
  createdAtMs: number;
}

export const reportContentContract = defineContract({
  name: 'reportContent',
  input: reportInputSchema,
  output: z.null(),
});

export const CONTENT_REPORT_REFUSALS = {
  notDelivered: defineRefusal(
    'unavailable',
    'report_not_delivered',
    'We couldn’t send your report. Please try again.',
  ),
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'content_report_daily_limit',
    `You can send ${DAILY_REPORT_LIMIT} reports a day. Try again tomorrow.`,
  ),
};
