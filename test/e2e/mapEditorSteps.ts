import { createTestUser } from '../support/testUsers';
import { expect, type AppDriver } from './fixtures';

const CAMERA_SETTLE_MS = 800;

export const LONGEST_FIELD_NAME = 'The Lower Meadow between Grandmother’s Orchard and Mill Pond';

/** Signs in as a new user and opens the Map Editor from the empty Fields screen. */
export async function openEditor(app: AppDriver, buttonName: string) {
  const user = await createTestUser();
  await app.signIn(user);
  await app.pressButton(buttonName);
  await waitForMap(app);
  return user;
}

export async function waitForMap(app: AppDriver): Promise<void> {
  await app.page.waitForTimeout(CAMERA_SETTLE_MS);
  await expect(app.page.locator('.maplibregl-map[aria-busy=false]')).toBeVisible();
}

export async function saveMapScreenshot(
  app: AppDriver,
  ...screenshotArguments: Parameters<AppDriver['saveScreenshot']>
): Promise<void> {
  await waitForMap(app);
  await app.saveScreenshot(...screenshotArguments);
}
