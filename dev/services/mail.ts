import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { FakeService } from './fakeService';
import type { ReceivedMail } from './mailbox';

export const mailService: FakeService = {
  getSettings: ({ host, ports }) => ({
    SMTP_URL: `smtp://${host}:${ports.smtp}`,
    MAIL_FROM: 'Wildacre <no-reply@wildacre.example>',
    OPERATOR_EMAIL: 'operator@wildacre.example',
    SIGN_IN_CODE_KEY: 'development-only-sign-in-code-key',
  }),

  addRoutes(router, { addresses }) {
    const messages: ReceivedMail[] = [];
    router.get('/mail', (_request, response) => response.json(messages));

    new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData(stream, { envelope }, callback) {
        buffer(stream)
          .then(bytes => PostalMime.parse(bytes))
          .then(({ subject = '', text = '' }) => {
            messages.push(
              ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })),
            );
            callback();
          }, callback);
      },
    }).listen(addresses.ports.smtp, addresses.host);
  },
};
