import { userSchema } from '@domain/accounts/user';
import type { ConsultationRequest } from '@domain/consultations/consultation';
import { SECOND_MS } from '@domain/time';

import type { FunctionDependencies } from '../core/context';
import { computeHmac } from '../core/hash';
import { fetchBytes } from '../providers/http';
import { readPartnerSettings } from './partnerSettings';
import { buildStatusLink } from './statusLinks';

const WEBHOOK_TIMEOUT_MS = 15 * SECOND_MS;

async function buildPayload(context: FunctionDependencies, request: ConsultationRequest) {
  const { email } = await context.auth.getUser(request.userId);
  const user = userSchema.parse(
    (await context.firestore.doc(`users/${request.userId}`).get()).data(),
  );
  return {
    id: request.id,
    createdAt: new Date(request.createdAtMs).toISOString(),
    requester: { name: user.displayName, region: user.region, email },
    message: request.message,
    fieldSummary: request.fieldSummary,
    scheduleUrl: buildStatusLink(context, request.id, 'scheduled'),
    closeUrl: buildStatusLink(context, request.id, 'closed'),
  };
}
type PartnerPayload = Awaited<ReturnType<typeof buildPayload>>;

/** Quotes each line of `text`, so that user input cannot spoof the template's text or links. */
function quoteLines(text: string): string {
  return text.replace(/^/gm, '> ');
}

function formatMailText({
  requester,
  message,
  fieldSummary,
  scheduleUrl,
  closeUrl,
}: PartnerPayload): string {
  return [
    `${requester.name} (${requester.region}) asks for a consultation. Reply to this message to reach them.`,
    quoteLines(message),
    fieldSummary === null ? 'They attached no field.' : `Their field:\n${quoteLines(fieldSummary)}`,
    `When you have agreed on a time:\n${scheduleUrl}`,
    `When the consultation is over:\n${closeUrl}`,
  ].join('\n\n');
}

export async function sendToPartner(
  context: FunctionDependencies,
  request: ConsultationRequest,
): Promise<void> {
  const { PARTNER_ADDRESS, PARTNER_SIGNING_KEY } = readPartnerSettings(context);
  const payload = await buildPayload(context, request);

  if (!URL.canParse(PARTNER_ADDRESS)) {
    return context.mailer.sendMail({
      to: PARTNER_ADDRESS,
      replyTo: payload.requester.email,
      subject: `Wildacre consultation request from ${payload.requester.name}`,
      text: formatMailText(payload),
    });
  }
  const body = JSON.stringify(payload);
  await fetchBytes(context, {
    provider: 'Partner webhook',
    url: PARTNER_ADDRESS,
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Wildacre-Signature': computeHmac(PARTNER_SIGNING_KEY, body),
    },
    data: body,
    signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
  });
}
