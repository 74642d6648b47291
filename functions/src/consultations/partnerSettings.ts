import { defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

import type { FunctionDependencies } from '../core/context';
import { parseSettings } from '../core/settings';

export const PARTNER_SIGNING_KEY_SECRET = defineSecret('PARTNER_SIGNING_KEY');

const settingsSchema = z.object({
  /** An e-mail address, or the URL of a webhook. */
  PARTNER_ADDRESS: z.union([z.email(), z.url({ protocol: /^https?$/ })]),
  PARTNER_SIGNING_KEY: z.string().min(32),
  /** The deployed URL of `updateConsultationStatus`. */
  CONSULTATION_STATUS_URL: z.url(),
});

export function readPartnerSettings(context: FunctionDependencies) {
  return parseSettings(settingsSchema, context.getEnvironment());
}
