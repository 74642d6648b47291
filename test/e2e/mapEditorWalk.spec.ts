import { buildSquareOffsets } from '@dev/samples/samplePolygons';
import type { TrackFix } from '@domain/walk/track';

import { closePath, displaceFixes, simulateWalk, type WalkOptions } from '../support/simulatedWalk';
import { createTestUser } from '../support/testUsers';
import { expect, test, type AppDriver } from './fixtures';
import { openEditor, saveMapScreenshot } from './mapEditorSteps';

/** The square starts at the preview's initial position. */
function simulateSquareWalk(sideMeters: number, options?: WalkOptions): TrackFix[] {
  const path = closePath(buildSquareOffsets(sideMeters, [sideMeters / 2, sideMeters / 2]));
  return simulateWalk(path, { noiseMeters: 3, startMs: Date.now(), ...options });
}

/** The preview repeats its last fix with the real time. An inaccurate fix keeps that off the track. */
function appendInaccurateFix(fixes: TrackFix[]): TrackFix[] {
  return fixes.concat(fixes.slice(-1).map(fix => ({ ...fix, accuracyMeters: 35 })));
}

async function recordFixes(app: AppDriver, fixes: TrackFix[]) {
  await app.pressButton('Start walking');
  await app.page.evaluate(values => values.forEach(window.previewApi.setLocation), fixes);
}

test('walks a boundary', async ({ app }) => {
  await openEditor(app, 'Walk the boundary');
  await app.expectText('GPS ±');
  await app.saveScreenshot('fields/walk-start');

  await recordFixes(app, simulateSquareWalk(200, { jumpCount: 3 }).slice(0, -40));
  await app.expectText('Recording');
  await saveMapScreenshot(app, 'fields/walk', { includeSmall: true });

  await app.pressButton('Finish');
  await app.expectText('4.0 ha');
  await saveMapScreenshot(app, 'fields/walk-finished');
});

test('hides the area of a walk with a gap until the user confirms it', async ({ app }) => {
  await openEditor(app, 'Walk the boundary');
  await recordFixes(app, appendInaccurateFix(simulateSquareWalk(200).toSpliced(400, 120)));
  await app.expectText('Weak GPS');
  await saveMapScreenshot(app, 'fields/walk-weak-signal', { includeSmall: true });

  await app.pressButton('Finish');
  await app.expectText('GPS missed part of the edge');
  await expect(app.getText(/\d ha$/)).toBeHidden();
  await saveMapScreenshot(app, 'fields/walk-gap', { includeSmall: true });

  await app.pressButton('Looks right');
  await app.expectText(/^3\.[67] ha$/);
});

test('warns of a jump that remains in the track', async ({ app }) => {
  await openEditor(app, 'Walk the boundary');
  await recordFixes(app, appendInaccurateFix(displaceFixes(simulateSquareWalk(200), [60, 0], 230)));
  await app.pressButton('Finish');
  await app.expectText('GPS jumped on this walk');
  await saveMapScreenshot(app, 'fields/walk-jump');
});

test('finishes a stored walk with location denied', async ({ app }) => {
  await openEditor(app, 'Walk the boundary');
  await recordFixes(app, simulateSquareWalk(60));
  await app.pressButton('Pause');
  await app.expectText('Paused');
  await saveMapScreenshot(app, 'fields/walk-paused');
  await app.pressButton('Back');
  await app.expectText(/^Draft$/);
  await app.saveScreenshot('fields/draft');

  await app.setSwitches({ location: false });
  await app.pressButton(/^New field/);
  await app.expectText('Location access is off');
  await saveMapScreenshot(app, 'fields/walk-denied', { includeSmall: true });
  await app.pressButton('Finish');
  await app.expectText('This plot is small for GPS');
  await saveMapScreenshot(app, 'fields/walk-small-area');
});

test('reports a missing GPS signal', async ({ app }) => {
  await app.signIn(await createTestUser());
  await app.setSwitches({ gps: false });
  await app.pressButton('Walk the boundary');
  await app.pressButton('Start walking');
  await app.expectText('Waiting for GPS');
  await saveMapScreenshot(app, 'fields/walk-no-signal');

  await app.pressButton('Go to my location');
  await app.expectText('No GPS signal yet');
  await app.saveScreenshot('fields/location-unavailable');
});

test('reports a track that has reached its point limit', async ({ app }) => {
  await openEditor(app, 'Walk the boundary');
  await recordFixes(app, simulateSquareWalk(8200, { intervalSeconds: 5, noiseMeters: 0 }));
  await app.expectText('This walk can’t get any longer.');
  await saveMapScreenshot(app, 'fields/walk-limit');
});
