import { invokeCallable } from '@dev/functions/invokeCallable';
import { SEED_USERS } from '@dev/seed/seedUsers';
import { deleteFieldContract } from '@domain/fields/fieldContracts';

import { createTestField } from '../support/testFields';
import { ingestTestField } from '../support/testSnapshots';
import { createTestUser } from '../support/testUsers';
import { CONNECTION_ERROR_TEXT, expect, test, type AppDriver } from './fixtures';
import { LONGEST_FIELD_NAME } from './mapEditorSteps';

test('lists own and shared fields', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.expectText('Shared by Tom Becker');
  await app.waitForImages();
  await app.saveScreenshot('fields/list', { includeSmall: true });
});

test('loads an uncached list when the connection returns', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.restartOfflineWithoutCache('fields');
  await app.expectText('It will load when you reconnect.');
  await app.saveScreenshot('fields/list-offline');

  await app.network.stallReads();
  await app.setSwitches({ online: true });
  await app.expectSkeleton();
  await app.saveScreenshot('fields/list-loading');
  await app.network.clear();
  await app.expectText('Map your first field');
});

test('retries a list that failed to load', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.restartOfflineWithoutCache('fields');
  await app.network.failReads();
  await app.setSwitches({ online: true });
  await app.expectText('Couldn’t load this');
  await app.saveScreenshot('fields/list-error');

  await app.network.clear();
  await app.pressButton('Retry');
  await app.expectText('Map your first field');
});

test('omits the owner’s actions from an editor’s menu', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.pressButton(/Home Eighty/);
  await app.pressButton('Field actions');
  await app.expectText('Share boundary');
  await expect(app.getButton(/^(Rename|Edit boundary|Delete field)$/)).toBeHidden();
  await app.saveScreenshot('fields/actions-editor');

  await app.pressButton('Share boundary');
  await app.expectText('For QGIS and ArcGIS');
  await app.saveScreenshot('fields/share');
});

/** The field is ingested first, so that no later request queues behind the requests of its cards. */
async function openFieldActions(app: AppDriver, fieldName: string) {
  const user = await createTestUser();
  const field = await createTestField(user, { name: fieldName });
  await ingestTestField(user, field.id);
  await app.signIn(user);
  await app.pressButton(new RegExp(fieldName));
  await app.pressButton('Field actions');
}

test('explains that an open field was deleted on another device', async ({ app }) => {
  const user = await createTestUser();
  const field = await createTestField(user);
  await app.network.stallCallable('refresh*');
  await app.signIn(user);
  await app.pressButton(/North Meadow/);
  await expect(app.getButton('Field actions')).toBeVisible();

  await invokeCallable(user, deleteFieldContract, { fieldId: field.id });

  await app.expectText('This field is gone');
  await app.saveScreenshot('fields/deleted');
});

test('renames a field after a failed request', async ({ app }) => {
  await openFieldActions(app, 'North Meadow');
  await app.pressButton('Rename');
  await app.typeText('Field name', LONGEST_FIELD_NAME);
  await app.network.failCallable('updateField');
  await app.pressButton('Save name');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('fields/rename-failed');

  await app.network.clear();
  await app.pressButton('Save name');
  await app.expectText(LONGEST_FIELD_NAME);
  await app.pressButton('Back');
  await expect(app.getButton(/Mill Pond/)).toBeVisible();
  await app.waitForImages();
  await app.saveScreenshot('fields/list-long-name', { includeSmall: true });
});

test('deletes a field after a failed request', async ({ app }) => {
  await openFieldActions(app, LONGEST_FIELD_NAME);
  await app.expectText('Edit boundary');
  await app.saveScreenshot('fields/actions', { includeSmall: true });
  await app.pressButton('Delete field');
  await app.expectText('Delete this field?');
  await app.saveScreenshot('fields/delete');

  await app.network.failCallable('deleteField');
  await app.pressButton('Delete field');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('fields/delete-failed');

  await app.network.clear();
  await app.pressButton('Delete field');
  await app.expectText('Map your first field');
});
