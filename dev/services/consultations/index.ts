import type { FakeService } from '../fakeService';

export const PARTNER_EMAIL = 'partner@wildacre.example';

/** The partner receives requests through the fake SMTP server, so it has no routes of its own. */
export const consultationService: FakeService = {
  getSettings: ({ functionsUrl }) => ({
    PARTNER_ADDRESS: PARTNER_EMAIL,
    PARTNER_SIGNING_KEY: 'development-only-partner-signing-key',
    CONSULTATION_STATUS_URL: `${functionsUrl}/updateConsultationStatus`,
  }),
  addRoutes: () => undefined,
};
