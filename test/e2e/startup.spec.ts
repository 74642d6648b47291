import { createTestUser } from '../support/testUsers';
import { test, type AppDriver } from './fixtures';

function replaceCachedFields({ page }: AppDriver, userId: string, json: string): Promise<void> {
  return page.evaluate(
    async ({ key, data }) => {
      const { storage } = window.previewApi;
      const value = (await storage.getItem(key)) ?? '';
      await storage.setItem(key, value.replace(/"data":\[.*?\]/, `"data":${data}`));
    },
    { key: `queryCache/v1/${userId}/["fields"]`, data: json },
  );
}

test.describe('without a cached profile', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn(await createTestUser());
    await app.restartOfflineWithoutCache();
    await app.expectText('Wildacre will open when you reconnect.');
  });

  test('opens the app when the connection returns', async ({ app }) => {
    await app.saveScreenshot('startup/offline');
    await app.network.stallReads();
    await app.setSwitches({ online: true });
    await app.expectSkeleton();
    await app.saveScreenshot('startup/loading');

    await app.network.clear();
    await app.expectText('Map your first field');
  });

  test('Retry opens the app after a failed read', async ({ app }) => {
    await app.network.failReads();
    await app.setSwitches({ online: true });
    await app.expectText('Couldn’t load this');
    await app.saveScreenshot('startup/error');

    await app.network.clear();
    await app.pressButton('Retry');
    await app.expectText('Map your first field');
  });
});

test('Restart recovers from a render error', async ({ app }) => {
  const user = await createTestUser();
  app.expectedErrorPatterns.push(/Cannot read properties of null/);
  await app.signIn(user);
  await app.expectText('Map your first field');
  await replaceCachedFields(app, user.userId, '[null]');
  await app.open();
  await app.expectText('Something went wrong');
  await app.saveScreenshot('startup/crash', { includeSmall: true });

  await replaceCachedFields(app, user.userId, '[]');
  await app.pressButton('Restart Wildacre');
  await app.expectText('Map your first field');
});
