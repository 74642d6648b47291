import { DEV_PROJECT_ID } from '../../addresses';
import type { FakeService } from '../fakeService';

export const PARTNER_EMAIL = 'partner@wildacre.example';

/** The partner receives requests through the fake SMTP server, so it has no routes of its own. */
export const consultationService: FakeService = {
  getSettings: ({ host, ports }) => ({
    PARTNER_ADDRESS: PARTNER_EMAIL,
    PARTNER_SIGNING_KEY: 'development-only-partner-signing-key',
    CONSULTATION_STATUS_URL: `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/us-central1/updateConsultationStatus`,
  }),
  addRoutes: () => undefined,
};
