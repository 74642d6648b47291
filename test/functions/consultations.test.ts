import { randomUUID } from 'node:crypto';

import type { Request } from 'express';

import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { PARTNER_EMAIL } from '@dev/services/consultations';
import {
  CONSULTATION_REFUSALS,
  consultationRequestSchema,
  requestConsultationContract,
} from '@domain/consultations/consultation';
import { FIELD_ACCESS_REFUSALS } from '@domain/fields/field';
import { COMMON_REFUSALS } from '@domain/refusal';
import { HOUR_MS } from '@domain/time';
import { advanceStatus } from '@functions/consultations/advanceStatus';
import { retryDueDeliveries } from '@functions/consultations/delivery';
import type { FunctionDependencies } from '@functions/core/context';
import { parseDocuments } from '@functions/core/documents';
import { computeHmac } from '@functions/core/hash';

import { listMailTo, overrideSettings } from '../support/fakeServices';
import { runWithLocalServer } from '../support/localServer';
import { expectRefusal } from '../support/refusals';
import { createTestField } from '../support/testFields';
import {
  createTestUser,
  createUniqueName,
  readUser,
  setPoints,
  type TestUser,
} from '../support/testUsers';

const dependencies = createDevDependencies();
const failingMailer = { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) };

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser({ displayName: createUniqueName() });
  await setPoints(user, 1200);
});

function requestConsultation(input = {}, overrides?: Partial<FunctionDependencies>) {
  const defaults = {
    requestId: randomUUID(),
    message: 'How do I restore a wet meadow?',
    field: null,
  };
  return invokeCallable(user, requestConsultationContract, { ...defaults, ...input }, overrides);
}

async function listRequests() {
  const requests = await dependencies.firestore
    .collection('consultationRequests')
    .where('userId', '==', user.userId)
    .get();
  return parseDocuments(consultationRequestSchema, requests);
}

async function listStatuses() {
  return (await listRequests()).map(request => request.status);
}

async function readPartnerMail(): Promise<string> {
  const messages = await listMailTo(PARTNER_EMAIL);
  return messages.find(({ subject }) => subject.includes(user.displayName))?.text ?? '';
}

async function readLink(status: 'scheduled' | 'closed'): Promise<string> {
  return (await readPartnerMail()).match(`http\\S+status=${status}\\S+`)?.[0] ?? '';
}

test('deducts 500 points and keeps the lifetime total', async () => {
  await requestConsultation();

  expect(await readUser(user)).toMatchObject({ points: 700, lifetimePoints: 1200 });
});

test('refuses a balance of 499 points', async () => {
  await setPoints(user, 499);

  await expectRefusal(requestConsultation(), CONSULTATION_REFUSALS.insufficientPoints);
});

test('refuses a second open request', async () => {
  await requestConsultation();

  await expectRefusal(requestConsultation(), CONSULTATION_REFUSALS.requestOpen);
});

test('a retry with the same id spends no more points', async () => {
  await requestConsultation({ requestId: 'first' });
  await requestConsultation({ requestId: 'first' });

  expect((await readUser(user)).points).toBe(700);
});

test('20 concurrent redemptions spend 500 points once', async () => {
  await Promise.allSettled(Array.from({ length: 20 }, () => requestConsultation()));

  expect((await readUser(user)).points).toBe(700);
  expect(await listStatuses()).toHaveLength(1);
});

test('refuses a request while no partner is configured', async () => {
  await expectRefusal(
    requestConsultation({}, overrideSettings({ PARTNER_ADDRESS: '' })),
    COMMON_REFUSALS.notConfigured,
  );
});

test('refuses the field of another user', async () => {
  const { id } = await createTestField(await createTestUser());

  await expectRefusal(
    requestConsultation({ field: { id, summary: '' } }),
    FIELD_ACCESS_REFUSALS.notMember,
  );
});

test('mails the field summary as quoted text', async () => {
  const { id } = await createTestField(user);

  await requestConsultation({ field: { id, summary: 'Meadow, 4.0 ha\nDrought: none' } });

  expect(await readPartnerMail()).toContain('> Meadow, 4.0 ha\n> Drought: none');
});

test('accepts a request whose first delivery fails', async () => {
  await requestConsultation({}, { mailer: failingMailer });

  expect(await listStatuses()).toEqual(['requested']);
});

test('retries a failed delivery', async () => {
  await requestConsultation({}, { mailer: failingMailer });

  await retryDueDeliveries({ ...dependencies, getNowMs: () => Date.now() + HOUR_MS });

  expect(await listStatuses()).toEqual(['sent']);
});

test('schedules no retry when the partner advances the request during a failed delivery', async () => {
  async function sendMail() {
    await advanceStatus(dependencies, (await readUser(user)).openRequestId ?? '', 'scheduled');
    throw new Error('ETIMEDOUT');
  }

  await requestConsultation({}, { mailer: { sendMail } });

  expect(await listRequests()).toMatchObject([{ status: 'scheduled', nextDeliveryAtMs: null }]);
});

test('signs the body of a webhook request', async () => {
  const PARTNER_SIGNING_KEY = 'k'.repeat(32);
  const requests: Request[] = [];

  await runWithLocalServer(
    (request, response) => response.json(requests.push(request)),
    PARTNER_ADDRESS =>
      requestConsultation({}, overrideSettings({ PARTNER_ADDRESS, PARTNER_SIGNING_KEY })),
  );

  expect(requests[0]?.get('X-Wildacre-Signature')).toBe(
    computeHmac(PARTNER_SIGNING_KEY, JSON.stringify(requests[0]?.body)),
  );
});

describe('a status link', () => {
  beforeEach(() => requestConsultation());

  test('changes nothing until it is confirmed', async () => {
    await fetch(await readLink('closed'));

    expect(await listStatuses()).toEqual(['sent']);
  });

  test('schedules the request', async () => {
    await fetch(await readLink('scheduled'), { method: 'POST' });

    expect(await listStatuses()).toEqual(['scheduled']);
  });

  test('closes the request, so that the user can make another', async () => {
    await fetch(await readLink('closed'), { method: 'POST' });
    await requestConsultation();

    expect((await readUser(user)).points).toBe(200);
  });

  test('does not reopen a closed request', async () => {
    await fetch(await readLink('closed'), { method: 'POST' });
    await fetch(await readLink('scheduled'), { method: 'POST' });

    expect(await listStatuses()).toEqual(['closed']);
  });

  test('is refused when its status is altered', async () => {
    const alteredLink = (await readLink('scheduled')).replace('scheduled', 'closed');

    expect((await fetch(alteredLink, { method: 'POST' })).status).toBe(403);
  });
});
