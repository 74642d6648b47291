import { defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

import { SECOND_MS } from '@domain/time';

import { parseSettings, type Environment } from '../../core/settings';

/** Plain text only, so text from users is never interpreted as markup. */
export interface MailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<void>;
}

/** Every function that sends mail lists this in its `secrets` option. */
export const SMTP_URL_SECRET = defineSecret('SMTP_URL');

const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

const settingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});

export function createSmtpMailer(getEnvironment: () => Environment): Mailer {
  return {
    async sendMail(message) {
      const settings = parseSettings(settingsSchema, getEnvironment());
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: settings.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from: settings.MAIL_FROM });
    },
  };
}
