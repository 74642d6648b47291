import { z } from 'zod';

import { idSchema } from '@domain/callable';

import type { FunctionDependencies } from '../core/context';
import { areHashesEqual, computeHmac } from '../core/hash';
import { advanceStatus } from './advanceStatus';
import { readPartnerSettings } from './partnerSettings';

const linkSchema = z.object({
  requestId: idSchema,
  status: z.enum(['scheduled', 'closed']),
  signature: z.hash('sha256'),
});
type LinkStatus = z.infer<typeof linkSchema>['status'];

function signLink(context: FunctionDependencies, requestId: string, status: LinkStatus): string {
  return computeHmac(
    readPartnerSettings(context).PARTNER_SIGNING_KEY,
    `link:${requestId}:${status}`,
  );
}

export function buildStatusLink(
  context: FunctionDependencies,
  requestId: string,
  status: LinkStatus,
): string {
  const query = new URLSearchParams({
    requestId,
    status,
    signature: signLink(context, requestId, status),
  });
  return `${readPartnerSettings(context).CONSULTATION_STATUS_URL}?${query}`;
}

/** `heading` and `bodyHtml` are not escaped, so they must contain no user input. */
function renderPage(httpStatus: number, heading: string, bodyHtml: string) {
  const html = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Wildacre consultation</title>
<style>
  body { margin: 0; padding: 12vh 20px; background: #f5f2eb; color: #1e2421; font: 16px/1.5 system-ui; }
  main { max-width: 420px; margin: auto; padding: 28px; border-radius: 16px; background: #fff; }
  header { color: #1b6640; font: 600 20px Georgia, serif; }
  button { padding: 14px 24px; border: 0; border-radius: 10px; background: #1b6640; color: #fff; font: inherit; }
</style>
<main><header>Wildacre</header><h2>${heading}</h2>${bodyHtml}</main>`;
  return { httpStatus, html };
}

/** GET only asks for confirmation, because mail scanners open links. POST changes the status. */
export async function handleStatusLink(
  context: FunctionDependencies,
  method: string,
  query: unknown,
) {
  const link = linkSchema.safeParse(query).data;
  if (!link || !areHashesEqual(link.signature, signLink(context, link.requestId, link.status))) {
    return renderPage(403, 'This link isn’t valid', '<p>Open the whole link from the request.</p>');
  }
  if (method !== 'POST') {
    return renderPage(
      200,
      `Mark this request as ${link.status}?`,
      '<p>The landholder will see the new status in the app.</p><form method="post"><button>Confirm</button></form>',
    );
  }
  const status = await advanceStatus(context, link.requestId, link.status);
  return status
    ? renderPage(200, `This request is ${status}`, '<p>Thank you. You can close this page.</p>')
    : renderPage(
        404,
        'This request no longer exists',
        '<p>Its author has deleted their account.</p>',
      );
}
