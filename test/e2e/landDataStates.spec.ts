import { SNAPSHOT_KIND_TITLES, SNAPSHOT_KINDS } from '@domain/snapshots/kinds';
import type { PayloadByKind } from '@domain/snapshots/payloads';
import { DAY_MS } from '@domain/time';

import {
  buildEcoregion,
  buildFire,
  buildHeatCluster,
  buildIncident,
  buildLandcover,
  buildOccurrences,
  buildSoil,
  buildTerrain,
  buildWater,
} from '../fixtures/parcelPayloads';
import { buildSnapshots, omitKinds, PARCELS } from '../fixtures/parcels';
import { expect, test } from './fixtures';
import { LONG_FIELD_NAME, openCardDetail, scrollToText, signInWithField } from './landDataSteps';

const PRAIRIE = PARCELS.intactPrairie;

/** The payloads with the longest labels and the most rows. */
const LARGEST_PAYLOADS: PayloadByKind = {
  ...PRAIRIE,
  drought: { method: 'drought_monitor', level: 'exceptional' },
  fire: buildFire(
    [
      buildIncident({
        name: 'South Fork Cottonwood Creek Complex',
        position: [-93.53, 42.16],
        distanceMeters: 0,
        areaHa: 41_250,
        containedPercent: 15,
        discoveredAtMs: Date.UTC(2026, 6, 2),
      }),
      buildIncident({ id: '2', name: 'Mile 12', isActive: false, areaHa: 0.004 }),
      buildIncident({
        id: '3',
        name: 'Refuge Unit 4',
        type: 'prescribed_burn',
        position: [-93.78, 41.9],
        bearingDegrees: 225,
      }),
    ],
    [
      buildHeatCluster({ position: [-93.28, 42.1], distanceMeters: 20_000 }),
      buildHeatCluster({
        position: [-93.18, 41.85],
        distanceMeters: 40_000,
        bearingDegrees: 135,
        isRecurring: true,
      }),
    ],
  ),
  occurrences: buildOccurrences(24),
  landcover: buildLandcover(
    { garden: 0.4, grassland: 0.3, crop: 0.15, tree: 0.1, built: 0.048, water: 0.002 },
    'worldcover',
  ),
  air: { usAqi: 148, mainPollutant: 'pm2_5', subIndexes: [{ pollutant: 'pm2_5', usAqi: 148 }] },
  water: PARCELS.creekRowCrops.water,
  terrain: { ...buildTerrain(64), meanElevationMeters: 3120 },
  ecoregion: buildEcoregion({
    ecoregionName: 'Southern Anatolian montane conifer and deciduous forests',
    biome: 'temperate_broadleaf_forest',
  }),
};

const EMPTY_PAYLOADS: PayloadByKind = {
  ...PRAIRIE,
  fire: buildFire([]),
  occurrences: { ...buildOccurrences(0), speciesCount: 0, recordCount: 0, groups: [] },
  soil: buildSoil({ texture: null, ph: null, organicMatterPercent: null }),
  water: buildWater([]),
};

test('the cards of a new field show skeletons until their requests finish', async ({ app }) => {
  await signInWithField(app, [], LONG_FIELD_NAME);
  await app.network.stallCallable('refresh*');

  await app.pressButton(/Grandmother/);

  await expect(app.page.getByText('Loading…')).toHaveCount(11);
  await app.saveScreenshot('landData/field-detail-loading', { includeSmall: true });
});

test('a failed card loads after Retry', async ({ app }) => {
  await signInWithField(app, buildSnapshots(omitKinds(PRAIRIE, ['vegetation'])));
  await app.network.failCallable('refreshVegetation');
  await app.pressButton(/North Meadow/);
  await app.expectText('Couldn’t load vegetation data');
  await app.saveScreenshot('landData/card-failed');
  await app.pressButton('Refresh');
  await app.expectText('1 card couldn’t be updated.');
  await app.saveScreenshot('landData/refresh-failed');
  await app.network.clear();

  await app.pressButton('Retry vegetation data');

  await app.expectText('plant cover');
});

test('a stale card keeps its value during and after a failed refresh', async ({ app }) => {
  await signInWithField(app, [
    ...buildSnapshots(PRAIRIE),
    ...buildSnapshots({ drought: PRAIRIE.drought }, { fetchedAtMs: Date.now() - 40 * DAY_MS }),
  ]);
  await app.network.stallCallable('refreshDrought');
  await app.pressButton(/North Meadow/);
  await scrollToText(app, 'Updating…');
  await app.saveScreenshot('landData/card-updating');
  await openCardDetail(app, 'Drought');
  await app.expectText('Updating…');
  await app.saveScreenshot('landData/card-updating-detail');

  await app.network.failCallable('refreshDrought');
  await app.open();
  await app.pressButton(/North Meadow/);

  await scrollToText(app, /^Last loaded on/);
  await app.expectText('No drought');
  await app.saveScreenshot('landData/card-update-failed', { includeSmall: true });
  await openCardDetail(app, 'Drought');
  await app.expectText('Couldn’t update drought data');
  await app.saveScreenshot('landData/card-update-failed-detail');
});

test('Refresh reports that the land data is already current', async ({ app }) => {
  await signInWithField(app, buildSnapshots(PRAIRIE));
  await app.pressButton(/North Meadow/);
  await app.expectText('plant cover');

  await app.pressButton('Refresh');

  await app.expectText('Land data is already current.');
  await app.saveScreenshot('landData/refresh-already-current');
});

test('Refresh repeats a failed read of the snapshots', async ({ app }) => {
  await signInWithField(app, buildSnapshots(PRAIRIE));
  await app.network.failReads();
  await app.pressButton(/North Meadow/);
  await app.expectText('Couldn’t load this');
  await app.saveScreenshot('landData/field-detail-error');
  await app.network.clear();

  // The Firestore SDK rejects reads until its backoff timer has reconnected it.
  await expect(async () => {
    await app.pressButton('Refresh');
    await expect(app.getText('plant cover')).toBeVisible({ timeout: 3000 });
  }).toPass();
});

test('a field without cached snapshots shows the offline panel', async ({ app }) => {
  await signInWithField(app, buildSnapshots(PRAIRIE));
  await app.setSwitches({ online: false });

  await app.pressButton(/North Meadow/);

  await app.expectText(/It will load when you reconnect/);
  await app.saveScreenshot('landData/field-detail-offline');
});

test('a card without a snapshot shows an offline notice', async ({ app }) => {
  await signInWithField(app, buildSnapshots(omitKinds(PRAIRIE, ['vegetation'])));
  await app.network.stallCallable('refreshVegetation');
  await app.pressButton(/North Meadow/);
  await app.expectText('No drought');

  await app.setSwitches({ online: false });

  await app.expectText('This will load when you reconnect.');
  await app.saveScreenshot('landData/card-offline');
});

test('the cards explain empty payloads', async ({ app }) => {
  await signInWithField(app, buildSnapshots(EMPTY_PAYLOADS));
  await app.pressButton(/North Meadow/);

  await app.expectText('Nobody has published a record here yet.');
  await scrollToText(app, /^Fire$/);
  await app.saveScreenshot('landData/empty-fire-and-species');
  await scrollToText(app, /^Soil$/);
  await app.expectText('None mapped');
  await app.saveScreenshot('landData/empty-soil-and-water');
});

test('the fire card is dated in the local time zone', async ({ app }) => {
  const observedAtMs = Date.parse('2026-07-15T02:30Z');
  await signInWithField(app, [
    ...buildSnapshots(PRAIRIE),
    ...buildSnapshots({ fire: PRAIRIE.fire }, { observedAtMs }),
  ]);

  await app.pressButton(/North Meadow/);

  await app.expectText('14 Jul, 21:30');
});

test.describe('at 320 x 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('every card renders its largest payload', async ({ app }) => {
    await signInWithField(app, buildSnapshots(LARGEST_PAYLOADS), LONG_FIELD_NAME);
    await app.pressButton(/Grandmother/);
    await app.expectText('It is burning on this field.');

    for (const kind of SNAPSHOT_KINDS) {
      await scrollToText(app, new RegExp(`^${SNAPSHOT_KIND_TITLES[kind]}$`));
      await app.saveScreenshot(`landData/card-${kind}.small`);
    }
  });
});

test('the fire detail distinguishes every category of event', async ({ app }) => {
  await signInWithField(app, buildSnapshots(LARGEST_PAYLOADS), LONG_FIELD_NAME);
  await app.pressButton(/Grandmother/);

  await openCardDetail(app, 'Fire');

  await app.saveScreenshot('landData/fire-categories-map', { includeSmall: true });
  await scrollToText(app, 'Fires and hot spots');
  await app.expectText('Likely industrial');
  await app.saveScreenshot('landData/fire-categories-list');
});

test('the fire map describes a pressed pin', async ({ app }) => {
  await signInWithField(app, buildSnapshots(LARGEST_PAYLOADS));
  await app.pressButton(/North Meadow/);
  await openCardDetail(app, 'Fire');

  await app.page.mouse.click(144, 360);

  await expect(app.page.getByText('Refuge Unit 4').filter({ visible: true })).toHaveCount(2);
  await app.saveScreenshot('landData/fire-selected');
});

test('the land cover card explains grassland that is scored as pasture', async ({ app }) => {
  await signInWithField(app, buildSnapshots(LARGEST_PAYLOADS));
  await app.pressButton(/North Meadow/);

  await app.expectText('count it as pasture');
  await scrollToText(app, /^Land cover$/);
  await app.saveScreenshot('landData/pasture-caveat');
});

test('the cards follow the imperial unit setting', async ({ app }) => {
  await signInWithField(app, buildSnapshots(PRAIRIE));
  await app.pressTab('Profile');
  await app.pressButton(/^Units/);
  await app.pressButton(/^Imperial/);

  await app.pressTab('Fields');
  await app.pressButton(/North Meadow/);

  await app.expectText('lb/ac');
  await app.saveScreenshot('landData/field-detail-imperial');
});
