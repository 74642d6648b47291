import { buildPolygon, buildShorelineOffsets } from '@dev/samples/samplePolygons';
import { SEED_FIELDS } from '@dev/seed/sampleFields';

import {
  buildSquare,
  formatKmlDocument,
  formatPlacemark,
  POINT_PLACEMARK,
  TEST_CENTER,
} from '../support/boundaryFiles';
import { setQuotaUsage } from '../support/dailyQuotas';
import { createTestUser } from '../support/testUsers';
import { CONNECTION_ERROR_TEXT, expect, test, type AppDriver } from './fixtures';
import { LONGEST_FIELD_NAME, openEditor, saveMapScreenshot, waitForMap } from './mapEditorSteps';

const SEARCH_LABEL = 'Search for a place or coordinates';

async function chooseKmlFile(app: AppDriver, placemarks: string[], name = 'Hansen farm.kml') {
  const buffer = Buffer.from(formatKmlDocument(placemarks));
  await app.chooseFile('Choose a file', { name, mimeType: 'text/xml', buffer });
}

async function submitSearch(app: AppDriver, query: string) {
  await app.typeText(SEARCH_LABEL, query);
  await app.page.keyboard.press('Enter');
}

async function dropPin(app: AppDriver) {
  await app.page.mouse.click(195, 380);
  await app.expectText('19.6 ha');
}

test('draws, corrects and saves a field offline', async ({ app }) => {
  const { mouse } = app.page;
  await app.signIn(await createTestUser());
  await app.expectText('Map your first field');
  await app.saveScreenshot('fields/empty', { includeSmall: true });

  await app.pressButton('Draw on the map');
  await app.expectText('Tap each corner of your land.');
  await saveMapScreenshot(app, 'fields/draw-start');
  await mouse.click(60, 330);
  await mouse.click(190, 230);
  await mouse.click(330, 300);
  await mouse.click(320, 520);
  await mouse.click(250, 205);
  await app.expectText('The red edges cross.');
  await expect(app.getButton('Continue')).toBeDisabled();
  await saveMapScreenshot(app, 'fields/draw-crossing');

  await mouse.down();
  await mouse.move(110, 540, { steps: 5 });
  await mouse.up();
  await app.pressButton('Clear all corners');
  await app.pressButton('Undo');
  await expect(app.getButton('Continue')).toBeEnabled();
  await saveMapScreenshot(app, 'fields/draw', { includeSmall: true });

  await app.setSwitches({ online: false });
  await app.pressButton('Continue');
  await app.pressButton('Save field');
  await app.expectText('Give this field a name.');
  await app.saveScreenshot('fields/name-offline');
  await app.typeText('Field name', 'North Meadow');
  await app.pressButton('Save field');
  await app.expectText('Pending');
  await app.saveScreenshot('fields/pending');

  await app.setSwitches({ online: true });
  await app.expectText('No land data yet');
});

test('searches for a place and drops a pin with location denied', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.setSwitches({ location: false });
  await app.pressButton('Drop a pin');
  await app.expectText('Search for your land, or tap to zoom in.');
  await saveMapScreenshot(app, 'fields/pin-start');
  await app.pressButton('Go to my location');
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.saveScreenshot('fields/location-denied');
  await app.pressButton('Close');

  await app.network.failCallable('searchPlaces');
  await submitSearch(app, 'nowhere at all');
  await app.expectText(CONNECTION_ERROR_TEXT);
  await app.saveScreenshot('fields/search-failed', { includeSmall: true });
  await app.network.clear();
  await app.network.stallCallable('searchPlaces');
  await app.pressButton('Retry');
  await expect(app.page.getByLabel('Searching')).toBeVisible();
  await app.saveScreenshot('fields/search-loading');
  await app.network.clear();
  await app.expectText('No place found');
  await app.saveScreenshot('fields/search-empty');
  await submitSearch(app, 'story county');
  await app.expectText('Story City');
  await app.saveScreenshot('fields/search', { includeSmall: true });

  await app.pressButton(/^Nevada/);
  await waitForMap(app);
  await dropPin(app);
  await app.pressButton('Smaller radius');
  await app.expectText('12.6 ha');
  await saveMapScreenshot(app, 'fields/pin', { includeSmall: true });
});

test('removes a draft that is discarded when the editor closes', async ({ app }) => {
  await openEditor(app, 'Drop a pin');
  await dropPin(app);
  await app.pressButton('Imagery sources');
  await expect(app.page.getByRole('dialog', { name: 'Imagery sources' })).toBeVisible();
  await app.saveScreenshot('fields/imagery-sources');
  await app.pressButton('Close');

  await app.pressButton('Back');
  await app.expectText('Discard this boundary?');
  await app.saveScreenshot('fields/discard');
  await app.pressButton('Discard');
  await app.expectText('Map your first field');
  await expect(app.getText('New field')).toBeHidden();
});

test('keeps a draft that exceeds the daily field limit', async ({ app }) => {
  const user = await openEditor(app, 'Drop a pin');
  await setQuotaUsage(user, 'fields', 50);
  await dropPin(app);
  await app.pressButton('Continue');
  await app.expectText('Name this field');
  await app.saveScreenshot('fields/name');
  await app.typeText('Field name', LONGEST_FIELD_NAME);
  await app.network.stallCallable('createField');
  await app.pressButton('Save field');
  await expect(app.getButton('Save field')).toBeDisabled();
  await app.saveScreenshot('fields/name-saving');
  await app.network.clear();
  await app.expectText('You can add 50 fields a day.');
  await app.saveScreenshot('fields/name-limit', { includeSmall: true });

  await app.setSwitches({ online: false });
  await app.pressButton('Close');
  await app.pressButton('Continue');
  await app.expectText('Name this field');
  await expect(app.getText('You can add 50 fields a day.')).toBeHidden();
  await app.pressButton('Save field');
  await app.expectText('Pending');
  await app.setSwitches({ online: true });
  await app.expectText('Not saved');
  await app.saveScreenshot('fields/not-saved', { includeSmall: true });
  await app.pressButton(/^Discard The Lower Meadow/);
  await app.expectText('Discard this boundary?');
  await app.saveScreenshot('fields/draft-discard');
});

test('explains why a file or one of its polygons is refused', async ({ app }) => {
  await openEditor(app, 'Upload a file');
  await app.expectText('Upload a boundary file');
  await app.saveScreenshot('fields/upload-start');

  await chooseKmlFile(app, [POINT_PLACEMARK]);
  await app.expectText('No boundary found in file');
  await app.saveScreenshot('fields/upload-refused', { includeSmall: true });

  const placemarks = [buildSquare(20_000), buildSquare(200)].map(square => formatPlacemark(square));
  await chooseKmlFile(app, placemarks, `${LONGEST_FIELD_NAME}.kml`);
  await app.expectText('This area is too large.');
  await app.saveScreenshot('fields/upload-too-large', { includeSmall: true });
});

test('uploads one polygon of a file and edits its boundary', async ({ app }) => {
  await openEditor(app, 'Upload a file');
  await chooseKmlFile(app, [
    formatPlacemark(SEED_FIELDS.homeEighty.polygon, 'Creek Bottom'),
    formatPlacemark(buildPolygon(TEST_CENTER, buildShorelineOffsets(14, 300)), 'Marsh'),
    formatPlacemark(SEED_FIELDS.oakRidge.polygon),
  ]);
  await app.expectText('35.1 ha');
  await saveMapScreenshot(app, 'fields/upload', { includeSmall: true });
  await app.pressButton('Skip to the next boundary');
  await app.expectText('Boundary 2');
  await app.pressButton('Continue');
  await app.pressButton('Save field');
  await app.expectText('Add another field?');
  await app.saveScreenshot('fields/upload-next');
  await app.pressButton('Done');

  await app.pressButton('Field actions');
  await app.pressButton('Edit boundary');
  await app.pressButton('Corner 12');
  await saveMapScreenshot(app, 'fields/edit');
  await app.pressButton('Remove corner 12');
  await app.pressButton('Continue');
  await app.expectText('Save this boundary?');
  await app.saveScreenshot('fields/edit-confirmation');
  await app.pressButton('Save boundary');
  await expect(app.getButton('Field actions')).toBeVisible();
});

test('warns before an edit replaces a more detailed boundary', async ({ app }) => {
  await openEditor(app, 'Upload a file');
  const polygon = buildPolygon(TEST_CENTER, buildShorelineOffsets(1000, 300));
  await chooseKmlFile(app, [formatPlacemark(polygon)]);
  await app.pressButton('Continue');
  await app.pressButton('Save field');

  await app.pressButton('Field actions');
  await app.pressButton('Edit boundary');
  await expect(app.getButton('Corner 31')).toBeVisible();
  await saveMapScreenshot(app, 'fields/edit-detailed');
  await app.pressButton('Continue');
  await app.expectText('The original boundary was simplified for editing.');
  await app.saveScreenshot('fields/edit-detailed-confirmation');
});
