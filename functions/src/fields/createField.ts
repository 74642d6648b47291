import type { CallableInput, CallableOutput } from '@domain/callable';
import { getFieldBoundaryPath, type Field } from '@domain/fields/field';
import {
  DAILY_FIELD_LIMIT,
  FIELD_REFUSALS,
  type createFieldContract,
} from '@domain/fields/fieldContracts';
import type { Member } from '@domain/members/member';
import type { Reward } from '@domain/points/points';

import type { AccountContext } from '../core/context';
import { runWithinDailyQuota, type DailyQuota } from '../core/dailyQuota';
import { grantReward } from '../points/grantReward';
import { buildFieldGeometry } from './buildFieldGeometry';
import { requireFieldOwner } from './fieldAccess';
import { updateField } from './updateField';

type CreateFieldInput = CallableInput<typeof createFieldContract>;
type CreateFieldOutput = CallableOutput<typeof createFieldContract>;

const FIELD_QUOTA: DailyQuota = {
  name: 'fields',
  limit: DAILY_FIELD_LIMIT,
  refusal: FIELD_REFUSALS.dailyLimit,
};
const NO_REWARD: Reward = { points: 0, badges: [] };

function insertField(
  context: AccountContext,
  { fieldId, name, encodedPolygon }: CreateFieldInput,
): Promise<CreateFieldOutput> {
  const { firestore, userId } = context;
  const { summary, boundary } = buildFieldGeometry(encodedPolygon);
  const createdAtMs = context.getNowMs();
  const field: Field = {
    ...summary,
    id: fieldId,
    ownerId: userId,
    memberIds: [userId],
    name,
    boundaryVersion: 1,
    bestUse: null,
    lastIngestAtMs: null,
    createdAtMs,
  };

  const reference = firestore.doc(`fields/${fieldId}`);
  return firestore.runTransaction(async transaction => {
    if ((await transaction.get(reference)).exists) {
      return { field: await requireFieldOwner(context, fieldId, transaction), reward: NO_REWARD };
    }
    const reward = await grantReward(transaction, context, { counts: { fieldCount: 1 } });
    transaction.create(reference, field);
    transaction.set(firestore.doc(getFieldBoundaryPath(fieldId)), boundary);
    transaction.set(reference.collection('members').doc(userId), {
      userId,
      role: 'owner',
      status: 'active',
      createdAtMs,
    } satisfies Member);
    return { field, reward };
  });
}

export async function createField(
  context: AccountContext,
  input: CreateFieldInput,
): Promise<CreateFieldOutput> {
  // After a lost response, the user may change the draft before saving it again.
  const isRetry = (await context.firestore.doc(`fields/${input.fieldId}`).get()).exists;
  if (isRetry) return { field: await updateField(context, input), reward: NO_REWARD };

  return runWithinDailyQuota(context, FIELD_QUOTA, () => insertField(context, input));
}
