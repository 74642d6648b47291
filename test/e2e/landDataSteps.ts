import { createDevDependencies } from '@dev/functions/createDevDependencies';
import type { Field } from '@domain/fields/field';
import type { Snapshot } from '@domain/snapshots/snapshot';
import { recomputeScores } from '@functions/scores/recomputeScores';

import { storeSnapshots } from '../support/storeFieldData';
import { createTestField } from '../support/testFields';
import { createTestUser } from '../support/testUsers';
import type { AppDriver } from './fixtures';

/** 60 characters, the maximum. */
export const LONG_FIELD_NAME = 'Grandmother Eleanor’s lower hay meadows by the old mill race';

/** Signs in as a new user who owns one field, with `snapshots` and the scores computed from them. */
export async function signInWithField(
  app: AppDriver,
  snapshots: Snapshot[],
  name = 'North Meadow',
): Promise<Field> {
  const user = await createTestUser();
  const field = await createTestField(user, { name });
  if (snapshots.length > 0) {
    await storeSnapshots(field.id, snapshots);
    await recomputeScores(createDevDependencies(), field.id);
  }
  await app.signIn(user);
  await app.expectText(name);
  return field;
}

export async function scrollToText(app: AppDriver, text: string | RegExp): Promise<void> {
  await app.getText(text).evaluate(element => {
    element.style.scrollMarginTop = '110px';
    element.scrollIntoView();
  });
}

export async function openCardDetail(app: AppDriver, cardTitle: string): Promise<void> {
  await app.pressButton(`${cardTitle} details`);
  await app.expectText('Where it comes from');
  await app.waitForImages();
}
