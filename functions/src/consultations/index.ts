import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { requestConsultationContract } from '@domain/consultations/consultation';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { SMTP_URL_SECRET } from '../providers/mail/smtpMailer';
import { retryDueDeliveries } from './delivery';
import { PARTNER_SIGNING_KEY_SECRET } from './partnerSettings';
import { requestConsultation } from './requestConsultation';
import { handleStatusLink } from './statusLinks';

const DELIVERY_SECRETS = [PARTNER_SIGNING_KEY_SECRET, SMTP_URL_SECRET];

export const CONSULTATION_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(requestConsultationContract, requestConsultation, { secrets: DELIVERY_SECRETS }),
  {
    name: 'retryConsultationDeliveries',
    create: dependencies =>
      onSchedule({ schedule: 'every 5 minutes', secrets: DELIVERY_SECRETS }, () =>
        retryDueDeliveries(dependencies),
      ),
  },
  {
    name: 'updateConsultationStatus',
    create: dependencies =>
      onRequest({ secrets: [PARTNER_SIGNING_KEY_SECRET] }, async (request, response) => {
        const { httpStatus, html } = await handleStatusLink(
          dependencies,
          request.method,
          request.query,
        );
        response.status(httpStatus).set('Cache-Control', 'no-store').send(html);
      }),
  },
];
