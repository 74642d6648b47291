import { randomBytes, randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { invokeCallable } from '@dev/functions/invokeCallable';
import { deleteFieldContract } from '@domain/fields/fieldContracts';

import { buildNote, buildPhoto } from '../fixtures/records';
import {
  createSimulatedPhone,
  type NetworkFault,
  type SimulatedPhone,
} from '../support/simulatedPhone';
import { createTestField } from '../support/testFields';
import { readRecords, syncMutations } from '../support/testRecords';
import { createTestUser, readUser, type TestUser } from '../support/testUsers';

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 12);
const RUN_TIMEOUT_MS = 10_000;

/** Below the daily cap of five awards, so that the cap cannot hide a second award. */
const MAX_RECORD_COUNT = 4;

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  recordIndex: fc.nat(MAX_RECORD_COUNT - 1),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constant('edit') },
    { weight: 3, arbitrary: fc.constantFrom('createNote', 'createPhoto') },
    { weight: 3, arbitrary: fc.constantFrom('delete', 'restart', 'deliverLate', 'deleteField') },
  ),
  /** Null keeps the phone offline after the action. */
  fault: fc.option(
    fc.constantFrom<NetworkFault>(
      'none',
      'delayed_request',
      'lost_response',
      'expired_token',
      'failed_upload',
    ),
  ),
  interruption: fc.option(fc.constantFrom('edit', 'delete', 'restart', 'switchUser'), { freq: 2 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the user did to one record. Each save adds a unique token to its text. */
interface RecordHistory {
  tokens: string[];
  phones: Set<SimulatedPhone>;
  isDeleted: boolean;
}

async function runSchedule(steps: Step[], otherUser: TestUser) {
  const user = await createTestUser();
  const { id: fieldId } = await createTestField(user);
  const phones = [createSimulatedPhone(user), createSimulatedPhone(user)] as const;
  const histories = new Map<string, RecordHistory>();
  let fieldDeletion: Promise<unknown> | undefined;

  function trackChange(recordId: string, phone: SimulatedPhone, token: string | null) {
    const {
      tokens = [],
      phones: earlierPhones = [],
      isDeleted = false,
    } = histories.get(recordId) ?? {};
    histories.set(recordId, {
      tokens: token ? [...tokens, token] : tokens,
      phones: new Set([...earlierPhones, phone]),
      isDeleted: isDeleted || token === null,
    });
  }

  async function deliverLateRequests(phone: SimulatedPhone) {
    for (const mutations of phone.delayedRequests.splice(0))
      await syncMutations(user, ...mutations);
  }

  async function runAction(
    action: Step['action'] | 'switchUser',
    { phoneIndex, recordIndex }: Step,
  ) {
    const phone = phones[phoneIndex];
    const outbox = phone.getOutbox();
    const items = phone.listItems();
    const item = items[recordIndex % items.length];
    const token = randomUUID();

    if (action.startsWith('create') && histories.size < MAX_RECORD_COUNT) {
      const recordId = `${histories.size}-${token}`;
      const isPhoto = action === 'createPhoto';
      const content = (isPhoto ? buildPhoto : buildNote)({ text: token, fieldId });
      const mediaUri = isPhoto ? phone.files.writeTemporaryFile(randomBytes(64)) : undefined;
      await outbox.saveRecord({ recordId, content, mediaUri });
      trackChange(recordId, phone, token);
    } else if (action === 'edit' && item) {
      const content = { ...item.record, text: `${item.record.text} ${token}` };
      await outbox.saveRecord({ recordId: item.record.id, content, base: item.editBase });
      trackChange(item.record.id, phone, token);
    } else if (action === 'delete' && item) {
      await outbox.deleteRecord(item.record.id);
      trackChange(item.record.id, phone, null);
    } else if (action === 'restart') {
      phone.files.simulateAppUpdate();
      await phone.restartAs(user);
    } else if (action === 'switchUser') {
      await phone.restartAs(otherUser);
    } else if (action === 'deliverLate') {
      await deliverLateRequests(phone);
    } else if (action === 'deleteField') {
      await (fieldDeletion ??= invokeCallable(user, deleteFieldContract, { fieldId }));
    }
  }

  for (const step of steps) {
    const { fault, interruption } = step;
    const phone = phones[step.phoneIndex];
    await runAction(step.action, step);
    if (fault === null) continue;
    await phone.connect(fault, interruption ? () => runAction(interruption, step) : undefined);
    if (interruption === 'switchUser') {
      await phone.connect('none');
      await phone.restartAs(user);
    }
    phone.setKnownRecords(await readRecords(user));
  }
  for (const phone of phones) await phone.connect('none');
  for (const phone of phones) await deliverLateRequests(phone);
  phones.forEach(phone => phone.stop());

  const remainingItems = phones.flatMap(phone => phone.getOutbox().getItems());
  const [records, { points }] = await Promise.all([readRecords(user), readUser(user)]);
  return { histories, remainingItems, records, points };
}

describe('after each fault schedule', () => {
  let otherUser: TestUser;
  const outcomes: Awaited<ReturnType<typeof runSchedule>>[] = [];

  beforeAll(async () => {
    const schedules = fc.sample(fc.array(stepArbitrary, { minLength: 12, maxLength: 18 }), {
      seed: 20270108,
      numRuns: RUN_COUNT,
    });
    otherUser = await createTestUser();
    // Concurrent schedules are slower, because their transactions wait for the emulator's locks.
    for (const steps of schedules) outcomes.push(await runSchedule(steps, otherUser));
  }, RUN_COUNT * RUN_TIMEOUT_MS);

  test('the server has exactly the records that were not deleted', () => {
    for (const { histories, records } of outcomes) {
      const expectedIds = [...histories].flatMap(([id, { isDeleted }]) => (isDeleted ? [] : [id]));

      expect(records.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
    }
  });

  test('each saved token is on the server or in a rejected mutation', () => {
    for (const { histories, records, remainingItems } of outcomes) {
      for (const { id, text } of records) {
        const rejectedTexts = remainingItems
          .filter(item => item.id === id)
          .map(({ payload }) => payload.content?.text);
        const storedTokens = new Set([text, ...rejectedTexts].join(' ').split(' '));

        expect(storedTokens).toEqual(new Set(histories.get(id)?.tokens));
      }
    }
  });

  test('an outbox retains only conflicts between the two phones', () => {
    for (const { histories, remainingItems } of outcomes) {
      for (const { id, rejection } of remainingItems) {
        expect(rejection?.reason).toMatch(/^record_(conflict|deleted)$/);
        expect(histories.get(id)?.phones.size).toBe(2);
      }
    }
  });

  test('each record is awarded once, or at most once if it was deleted', () => {
    for (const { histories, records, points } of outcomes) {
      expect(points).toBeGreaterThanOrEqual(2 * records.length);
      expect(points).toBeLessThanOrEqual(2 * histories.size);
    }
  });

  test('the other user of the phones owns no record', async () => {
    expect(await readRecords(otherUser)).toEqual([]);
  });
});
