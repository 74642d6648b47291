import type { AppDriver } from './fixtures';

/**
 * Saves the loading, offline and error states of the screen that `openScreen` opens, under
 * `screenshotPrefix`, and then retries and waits for `loadedText`.
 */
export async function captureQueryStates(
  app: AppDriver,
  options: { screenshotPrefix: string; openScreen: () => Promise<void>; loadedText: string },
): Promise<void> {
  const { screenshotPrefix, openScreen, loadedText } = options;
  await app.network.stallReads();
  await openScreen();
  await app.expectSkeleton();
  await app.saveScreenshot(`${screenshotPrefix}-loading`);

  await app.setSwitches({ online: false });
  await app.expectText(/^You’re offline$/);
  await app.saveScreenshot(`${screenshotPrefix}-offline`);

  await app.network.failReads();
  await app.setSwitches({ online: true });
  await app.expectText('Couldn’t load this');
  await app.saveScreenshot(`${screenshotPrefix}-error`);

  await app.network.clear();
  await app.pressButton('Retry');
  await app.expectText(loadedText);
}
