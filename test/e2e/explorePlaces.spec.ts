import type { Place } from '@domain/explore/places';

import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';
import { LONG_NAME, overrideResult, saveLoadedScreenshot } from './speciesSteps';

async function openPlaces(app: AppDriver) {
  await app.signIn(await createTestUser());
  await app.pressTab('Explore');
  await app.pressTab('Places');
}

async function dragPanel(app: AppDriver, targetY: number) {
  const header = app.page.getByTestId('places-panel-header');
  await expect(header).toBeInViewport({ ratio: 0.9 });
  // `hover` can scroll the sheet's clipping container, which displaces the panel.
  const headerY = await header.evaluate(element => element.getBoundingClientRect().y);
  await app.page.mouse.move(195, headerY + 8);
  await app.page.mouse.down();
  await app.page.mouse.move(195, targetY, { steps: 10 });
  await app.page.mouse.up();
}

test('labels the pin of the selected place', async ({ app }) => {
  await openPlaces(app);
  await app.expectText('Willow Lake Park');
  await saveLoadedScreenshot(app, 'explore/places', { includeSmall: true });

  await app.pressButton('Farms');
  await app.pressButton(/^Larsen Family Farm/);

  await expect(app.getButton(/^Larsen Family Farm/)).toHaveAttribute('aria-selected', 'true');
  await expect(app.page.getByTestId('pin-label')).toHaveText('Larsen Family Farm');
  await saveLoadedScreenshot(app, 'explore/places-selected', { includeSmall: true });
});

test('drags the panel between its snap points', async ({ app }) => {
  await openPlaces(app);
  await app.expectText('Willow Lake Park');
  await expect(app.getButton(/^Three Oaks Orchard/)).not.toBeInViewport();

  await dragPanel(app, 170);
  await expect(app.getButton(/^Three Oaks Orchard/)).toBeInViewport();
  await expect(app.getButton('Show the map')).toBeVisible();
  await saveLoadedScreenshot(app, 'explore/places-expanded');

  await app.pressButton(/^Three Oaks Orchard/);
  await expect(app.getButton('Show the whole list')).toBeVisible();
  await saveLoadedScreenshot(app, 'explore/places-selected-in-list');
  await expect(app.getButton(/^Three Oaks Orchard/)).toBeInViewport({ ratio: 0.9 });

  await dragPanel(app, 700);
  await expect(app.getButton(/^Old Quarry Trailhead/)).not.toBeInViewport();
  await expect(app.getButton(/^Three Oaks Orchard/)).toBeInViewport({ ratio: 0.9 });
  await saveLoadedScreenshot(app, 'explore/places-collapsed', { includeSmall: true });
  await expect(app.page.getByTestId('pin-label')).toHaveText('Three Oaks Orchard');
});

test('expands and lowers the panel without a drag', async ({ app }) => {
  await openPlaces(app);

  await app.pressButton('Show the whole list');
  await expect(app.getButton(/^Three Oaks Orchard/)).toBeInViewport();

  await app.pressButton('Show the map');
  await expect(app.getButton(/^Three Oaks Orchard/)).not.toBeInViewport();
});

test('scrolls to the end of the list at half height', async ({ app }) => {
  await openPlaces(app);
  await app.pressButton('Look up a species');
  await app.pressButton('Back');

  await app.getButton(/^Willow Lake Park/).hover();
  await app.page.mouse.wheel(0, 2000);

  await expect(app.getText('Distances are in a straight line.')).toBeInViewport({ ratio: 0.9 });
});

test('shows the error, loading, offline and empty states of nearby places', async ({ app }) => {
  const place: Place = { id: 'way/1', name: LONG_NAME, category: 'farm', position: [-93.5, 42.1] };
  await overrideResult(app, 'listNearbyPlaces', { places: [place] });
  await app.network.failCallable('listNearbyPlaces');
  await openPlaces(app);
  await app.expectText('Couldn’t load this');
  await app.saveScreenshot('explore/places-failed');

  await app.network.stallCallable('listNearbyPlaces');
  await app.pressButton('Retry');
  await app.expectSkeleton();
  await app.saveScreenshot('explore/places-loading');

  await app.network.clear();
  await app.pressButton(/^The Long Terrace/);
  await saveLoadedScreenshot(app, 'explore/places-long-name');

  await app.setSwitches({ online: false });
  await app.pressButton('Parks');
  await app.expectText('This is what loaded earlier.');
  await app.expectText('Nothing mapped nearby');
  await app.saveScreenshot('explore/places-empty-offline');
});
