import type { RequestHandler } from 'express';

import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { invokeCallable } from '@dev/functions/invokeCallable';
import { addEditor, removeEditor } from '@dev/functions/memberships';
import { askAdvisorContract, CHAT_REFUSALS, getChatQuotaContract } from '@domain/advisors/chat';
import type { CallableInput } from '@domain/callable';
import { FIELD_ACCESS_REFUSALS } from '@domain/fields/field';
import { MODEL_REFUSALS } from '@domain/model/model';
import { COMMON_REFUSALS } from '@domain/refusal';
import { RefusalError } from '@functions/core/RefusalError';
import type { ChatModel } from '@functions/providers/model/chatModel';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import { setQuotaUsage } from '../support/dailyQuotas';
import { runWithModelServer } from '../support/modelServer';
import { expectRefusal } from '../support/refusals';
import { storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { createTestUser, createUniqueName, type TestUser } from '../support/testUsers';

const { firestore, chatModel: sampleModel } = createDevDependencies();

let owner: TestUser;
let fieldId: string;

beforeEach(async () => {
  owner = await createTestUser();
  fieldId = (await createTestField(owner)).id;
  await storeSnapshots(fieldId, buildSnapshots({ drought: PARCELS.mojaveDesert.drought }));
});

interface QuestionOptions extends Partial<CallableInput<typeof askAdvisorContract>> {
  generateText?: ChatModel['generateText'];
}

function askQuestion(
  user: TestUser,
  { generateText = sampleModel.generateText, ...input }: QuestionOptions = {},
) {
  return invokeCallable(
    user,
    askAdvisorContract,
    {
      fieldId,
      agent: 'soil_water',
      requestId: createUniqueName(),
      question: 'Is drought a problem?',
      unitSystem: 'metric',
      ...input,
    },
    { chatModel: { ...sampleModel, generateText } },
  );
}

async function countMessages(): Promise<number> {
  return (await firestore.collection(`fields/${fieldId}/chatMessages`).get()).size;
}

test('the request of the production adapter contains the date of the drought snapshot', async () => {
  let requestBody = '';
  const handleCompletion: RequestHandler = (request, response) => {
    requestBody = JSON.stringify(request.body);
    response.json({ choices: [{ finish_reason: 'stop', message: { content: 'It is dry.' } }] });
  };

  await runWithModelServer(handleCompletion, ({ generateText }) =>
    askQuestion(owner, { generateText }),
  );

  expect(requestBody).toContain('14 Jul 2026');
});

test('an answer cites only the snapshots that the prompt contained', async () => {
  const generateText = () => Promise.resolve('Dry [source:drought] sand [source:soil].');

  const { answer } = await askQuestion(owner, { generateText });

  expect(answer).toMatchObject({
    text: 'Dry sand.',
    citations: [{ kind: 'drought', value: 'Moderate drought' }],
  });
});

test('the agent says that data is missing when there is no snapshot', async () => {
  const emptyField = await createTestField(owner);

  const { answer } = await askQuestion(owner, { fieldId: emptyField.id });

  expect(answer.text).toContain('Drought data is missing');
  expect(answer.citations).toEqual([]);
});

test('the prompt contains earlier turns of only the same user and agent', async () => {
  const editor = await createTestUser();
  await addEditor(owner, fieldId, editor);
  await askQuestion(owner, { question: 'From the owner' });
  await askQuestion(editor, { question: 'To another agent', agent: 'entomologist' });
  await askQuestion(editor, { question: 'In this thread' });
  const generateText = jest.fn(sampleModel.generateText);

  await askQuestion(editor, { generateText });

  expect(generateText.mock.lastCall?.[0].turns).toMatchObject([
    { text: '{"question":"In this thread"}' },
    { role: 'assistant' },
    { role: 'user' },
  ]);
});

test('concurrent sends stop exactly at 50 messages', async () => {
  await setQuotaUsage(owner, 'chat', 46);

  const results = await Promise.allSettled(Array.from({ length: 10 }, () => askQuestion(owner)));

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(4);
});

test('message 51 of a day is refused', async () => {
  await setQuotaUsage(owner, 'chat', 50);

  await expectRefusal(askQuestion(owner), CHAT_REFUSALS.dailyLimit);
});

describe('a failed call', () => {
  const generateText = () => Promise.reject(new RefusalError(MODEL_REFUSALS.timeout, 'Timed out'));

  beforeEach(() => expectRefusal(askQuestion(owner, { generateText }), MODEL_REFUSALS.timeout));

  test('is not counted', async () => {
    expect(await invokeCallable(owner, getChatQuotaContract, {})).toEqual({ remainingCount: 50 });
  });

  test('stores no message', async () => {
    expect(await countMessages()).toBe(0);
  });
});

test('a repeated request returns the stored answer and is counted once', async () => {
  const { answer } = await askQuestion(owner, { requestId: 'repeated' });

  expect(await askQuestion(owner, { requestId: 'repeated' })).toEqual({
    answer,
    remainingCount: 49,
  });
});

test('a request that overlaps its retry returns the stored answer and is counted once', async () => {
  const generateText = () => askQuestion(owner, { requestId: 'repeated' }).then(() => 'Duplicate.');

  const result = await askQuestion(owner, { requestId: 'repeated', generateText });

  expect(result).toMatchObject({
    answer: { citations: [{ kind: 'drought' }] },
    remainingCount: 49,
  });
});

test('nothing is stored for an editor who is removed while the model answers', async () => {
  const editor = await createTestUser();
  await addEditor(owner, fieldId, editor);
  const generateText = () => removeEditor(owner, fieldId, editor).then(() => 'It is dry.');

  await expectRefusal(askQuestion(editor, { generateText }), FIELD_ACCESS_REFUSALS.notMember);

  expect(await countMessages()).toBe(0);
});

test.each([
  ['blank', ' \n'],
  ['over 1,000 characters', 'a'.repeat(1001)],
])('a question that is %s is refused', async (_, question) => {
  await expectRefusal(askQuestion(owner, { question }), COMMON_REFUSALS.invalidInput);
});
