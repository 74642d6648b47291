import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';

/** After this, `open` starts signed in with an empty query cache. */
async function storeSessionWithoutCache(app: AppDriver): Promise<void> {
  await app.signIn(await createTestUser());
  await app.expectText('Map your first field');
  await clearQueryCache(app);
}

function clearQueryCache({ page }: AppDriver): Promise<void> {
  return page.evaluate(async () => {
    const { storage } = window.previewApi;
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key.startsWith('queryCache/')));
  });
}

function corruptCachedFields({ page }: AppDriver, userId: string): Promise<void> {
  return page.evaluate(async key => {
    const { storage } = window.previewApi;
    const value = (await storage.getItem(key)) ?? '';
    await storage.setItem(key, value.replace('"data":[]', '"data":[null]'));
  }, `queryCache/v1/${userId}/["fields"]`);
}

test('shows the logo until the profile loads', async ({ app }) => {
  await storeSessionWithoutCache(app);
  await app.network.stallReads();
  await app.open();
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.saveScreenshot('startup/loading');

  await app.network.clear();
  await app.expectText('Map your first field');
});

test('Retry loads the profile after a failed read', async ({ app }) => {
  await storeSessionWithoutCache(app);
  await app.network.failReads();
  await app.open();
  await app.expectText('Couldn’t load this');
  await app.saveScreenshot('startup/error');

  await app.network.clear();
  await app.pressButton('Retry');
  await app.expectText('Map your first field');
});

test('an offline start without a cached profile continues on reconnect', async ({ app }) => {
  await storeSessionWithoutCache(app);
  await app.setSwitches({ online: false });
  await app.open();
  await app.expectText('You’re offline');
  await app.saveScreenshot('startup/offline');

  await app.setSwitches({ online: true });
  await app.expectText('Map your first field');
});

test('Restart recovers from a render error', async ({ app }) => {
  const user = await createTestUser();
  app.expectedErrorPatterns.push(/Cannot read properties of null/);
  await app.signIn(user);
  await app.expectText('Map your first field');
  await corruptCachedFields(app, user.userId);
  await app.open();
  await app.expectText('Something went wrong');
  await app.saveScreenshot('startup/crash', { includeSmall: true });

  await clearQueryCache(app);
  await app.pressButton('Restart Wildacre');
  await app.expectText('Map your first field');
});
