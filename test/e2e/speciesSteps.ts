import { z } from 'zod';

import { createTestField } from '../support/testFields';
import { createTestUser, type TestUser } from '../support/testUsers';
import { expect, type AppDriver } from './fixtures';

export const LONG_NAME = 'The Long Terrace Above Grandmother Wanjiku’s Old Maize Store';

const callableResponseSchema = z.object({ result: z.looseObject({}) });

/** Waits for the pictures and map tiles that are loading, then takes the screenshot. */
export async function saveLoadedScreenshot(
  app: AppDriver,
  name: string,
  { includeSmall = false } = {},
) {
  await app.waitForImages();
  await app.saveScreenshot(name, { includeSmall });
}

/** Merges `overrides` into each result of the callable, for data that no fake service produces. */
export async function overrideResult(app: AppDriver, callableName: string, overrides: object) {
  await app.page.route(`**/${callableName}`, async route => {
    const response = await route.fetch();
    const { result } = callableResponseSchema.parse(await response.json());
    await route.fulfill({ response, json: { result: { ...result, ...overrides } } });
  });
}

/** Signs in a new user who is inside their own field, and opens Identify. */
export async function openIdentify(app: AppDriver, fieldName = 'Willow Slough'): Promise<TestUser> {
  const user = await createTestUser();
  await createTestField(user, { name: fieldName });
  await app.signIn(user);
  await app.pressButton('Identify a species');
  await expect(app.getButton(`Change field: ${fieldName}`)).toBeVisible();
  return user;
}
