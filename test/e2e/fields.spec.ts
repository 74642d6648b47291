import {
  buildPolygon,
  buildShorelineOffsets,
  buildSquareOffsets,
} from '@dev/samples/samplePolygons';
import { SEED_FIELDS } from '@dev/seed/sampleFields';
import { SEED_USERS } from '@dev/seed/seedUsers';

import {
  formatKmlDocument,
  formatPlacemark,
  POINT_PLACEMARK,
  TEST_CENTER,
} from '../support/boundaryFiles';
import { closePath, simulateWalk } from '../support/simulatedWalk';
import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';

const SEARCH_LABEL = 'Search for a place or coordinates';
const CAMERA_SETTLE_MS = 800;

async function waitForMap(app: AppDriver) {
  await app.page.waitForTimeout(CAMERA_SETTLE_MS);
  await expect(app.page.locator('.maplibregl-map[aria-busy=false]')).toBeVisible();
}

async function saveMapScreenshot(app: AppDriver, name: string, includeSmall = false) {
  await waitForMap(app);
  await app.saveScreenshot(`fields/${name}`, { includeSmall });
}

async function chooseKmlFile(app: AppDriver, placemarks: string[]) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  const buffer = Buffer.from(formatKmlDocument(placemarks));
  await (await fileChooser).setFiles({ name: 'Hansen farm.kml', mimeType: 'text/xml', buffer });
}

async function submitSearch(app: AppDriver, query: string) {
  await app.typeText(SEARCH_LABEL, query);
  await app.page.keyboard.press('Enter');
}

test('lists own and shared fields', async ({ app }) => {
  await app.signIn(SEED_USERS.maya);
  await app.expectText('Shared by Tom Becker');
  await app.page.waitForFunction(() => [...document.images].every(image => image.complete));
  await app.saveScreenshot('fields/list', { includeSmall: true });
});

test('draws, corrects and saves a field offline', async ({ app }) => {
  const { mouse } = app.page;
  await app.signIn(await createTestUser());
  await app.expectText('Map your first field');
  await app.saveScreenshot('fields/empty', { includeSmall: true });

  await app.pressButton('Draw on the map');
  await saveMapScreenshot(app, 'draw-start');
  await mouse.click(60, 330);
  await mouse.click(190, 230);
  await mouse.click(330, 300);
  await mouse.click(320, 520);
  await mouse.click(250, 205);
  await app.expectText('The red edges cross.');
  await saveMapScreenshot(app, 'draw-crossing');

  await mouse.down();
  await mouse.move(110, 540, { steps: 5 });
  await mouse.up();
  await expect(app.getButton('Continue')).toBeEnabled();
  await saveMapScreenshot(app, 'draw', true);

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
  await app.pressButton('Walk the boundary');
  await app.expectText('Location access is off');
  await saveMapScreenshot(app, 'walk-denied');

  await app.pressTab('Pin');
  await app.expectText('Search for your land, or tap to zoom in.');
  await app.pressButton('Go to my location');
  await app.saveScreenshot('fields/location-denied');
  await app.pressButton('Close');
  await submitSearch(app, 'nowhere at all');
  await app.expectText('No place found');
  await submitSearch(app, 'story county');
  await app.expectText('Story City');
  await app.saveScreenshot('fields/search', { includeSmall: true });

  await app.pressButton(/^Nevada/);
  await waitForMap(app);
  await app.page.mouse.click(195, 380);
  await app.expectText('19.6 ha');
  await app.pressButton('Smaller radius');
  await app.expectText('12.6 ha');
  await saveMapScreenshot(app, 'pin', true);
});

test('uploads, edits, renames and deletes a field', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressButton('Upload a file');
  await chooseKmlFile(app, [POINT_PLACEMARK]);
  await app.expectText('No boundary found in file');
  await saveMapScreenshot(app, 'upload-refused');

  await chooseKmlFile(app, [
    formatPlacemark(SEED_FIELDS.homeEighty.polygon, 'Creek Bottom'),
    formatPlacemark(buildPolygon(TEST_CENTER, buildShorelineOffsets(14, 300)), 'Marsh'),
    formatPlacemark(SEED_FIELDS.oakRidge.polygon),
  ]);
  await app.expectText('35.1 ha');
  await saveMapScreenshot(app, 'upload', true);
  await app.pressButton('Skip to the next boundary');
  await app.expectText('Boundary 2');
  await app.pressButton('Continue');
  await app.pressButton('Save field');
  await app.expectText('Add another field?');
  await app.saveScreenshot('fields/upload-next');
  await app.pressButton('Done');

  await app.pressButton('Field actions');
  await app.saveScreenshot('fields/actions');
  await app.pressButton('Edit boundary');
  await app.pressButton('Corner 12');
  await saveMapScreenshot(app, 'edit');
  await app.pressButton('Remove corner 12');
  await app.pressButton('Continue');
  await app.saveScreenshot('fields/edit-confirmation');
  await app.pressButton('Save boundary');

  await app.pressButton('Field actions');
  await app.pressButton('Rename');
  await app.typeText('Field name', 'Heron Marsh');
  await app.pressButton('Save name');
  await app.expectText('Heron Marsh');

  await app.pressButton('Field actions');
  await app.pressButton('Delete field');
  await app.saveScreenshot('fields/delete');
  await app.pressButton('Delete field');
  await app.expectText('Map your first field');
});

test('walks a boundary', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.pressButton('Walk the boundary');
  await app.expectText('GPS ±');
  await saveMapScreenshot(app, 'walk-start');

  await app.pressButton('Start walking');
  const path = closePath(buildSquareOffsets(200, [100, 100]));
  const fixes = simulateWalk(path, { noiseMeters: 3, jumpCount: 3, startMs: Date.now() });
  await app.page.evaluate(
    values => values.forEach(window.previewApi.setLocation),
    fixes.slice(0, -40),
  );
  await app.expectText('Recording');
  await saveMapScreenshot(app, 'walk', true);

  await app.pressButton('Finish');
  await app.expectText('4.0 ha');
  await saveMapScreenshot(app, 'walk-finished');
});
