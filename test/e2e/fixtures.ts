import { test as base, expect, type FileChooser, type Locator, type Page } from '@playwright/test';

import type { Switches } from '@dev/preview/switches';
import { SEED_PASSWORD } from '@dev/seed/seedUsers';

import { NetworkFaults } from './NetworkFaults';

export const CONNECTION_ERROR_TEXT = 'We couldn’t reach Wildacre.';

const SCREENSHOT_DIRECTORY = 'build/screenshots';
const SMALL_VIEWPORT = { width: 320, height: 568 };
const ANIMATION_DURATION_MS = 600;

// The browser logs every failed request, refusals included, and Firestore every lost connection.
const NETWORK_LOG_PATTERNS = [/^Failed to load resource/, /Could not reach Cloud Firestore/];

/** Drives the preview as a user would. Locators match only visible elements, topmost last. */
export class AppDriver {
  readonly network: NetworkFaults;
  /** Console errors that do not fail the test. A test that causes one adds its pattern. */
  readonly expectedErrorPatterns = [...NETWORK_LOG_PATTERNS];
  private readonly root: Locator;

  constructor(readonly page: Page) {
    this.network = new NetworkFaults(page);
    this.root = page.locator('#app');
  }

  async open(): Promise<void> {
    await this.page.goto('/');
  }

  async close(): Promise<void> {
    await this.network.clear();
    await this.page.evaluate(() => window.previewApi.closeApp());
  }

  async signIn({ email, password = SEED_PASSWORD }: { email: string; password?: string }) {
    await this.open();
    await this.page.evaluate(
      credentials => window.previewApi.signIn(credentials.email, credentials.password),
      { email, password },
    );
    await expect(this.getTab('Fields')).toBeVisible();
  }

  getText(text: string | RegExp): Locator {
    return this.root.getByText(text).filter({ visible: true }).last();
  }

  getButton(name: string | RegExp): Locator {
    return this.root.getByRole('button', { name, exact: true }).last();
  }

  getTab(name: string): Locator {
    return this.root.getByRole('tab', { name: new RegExp(`^${name}`) }).last();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressTab(name: string): Promise<void> {
    await this.getTab(name).click();
  }

  async typeText(label: string, text: string): Promise<void> {
    await this.root.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  /** Presses the button that opens a file picker, and picks `file`. */
  async chooseFile(buttonName: string | RegExp, file: Parameters<FileChooser['setFiles']>[0]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  async expectSkeleton(): Promise<void> {
    await expect(this.root.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  }

  async setSwitches(changes: Partial<Switches>): Promise<void> {
    await this.page.evaluate(values => window.previewApi.setSwitches(values), changes);
  }

  /** Restarts the app offline, without the persisted queries whose key contains `keyPart`. */
  async restartOfflineWithoutCache(keyPart = ''): Promise<void> {
    await this.setSwitches({ online: false });
    // The first restart ends the pending reads, which would write their keys again.
    await this.open();
    await this.page.evaluate(async part => {
      const { storage } = window.previewApi;
      const cacheKeys = (await storage.getAllKeys()).filter(key => key.startsWith('queryCache/'));
      await storage.removeMany(cacheKeys.filter(key => key.includes(part)));
    }, keyPart);
    await this.open();
  }

  /** Waits for the pictures and map tiles that are loading. */
  async waitForImages(): Promise<void> {
    await this.page.waitForFunction(() => [...document.images].every(image => image.complete));
    await expect(this.page.locator('.maplibregl-map[aria-busy=true]')).toHaveCount(0);
  }

  /** Writes `name`.png and, with `includeSmall`, `name`.small.png at 320 x 568. */
  async saveScreenshot(name: string, { includeSmall = false } = {}): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.png` });

    const viewport = this.page.viewportSize();
    if (!includeSmall || !viewport) return;
    await this.page.setViewportSize(SMALL_VIEWPORT);
    await this.saveScreenshot(`${name}.small`);
    await this.page.setViewportSize(viewport);
  }
}

/** The mail notifications of other tests would cover the app's header. */
function hidePreviewControls(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('#controls { display: none }');
  document.adoptedStyleSheets = [styleSheet];
}

/** Adds the `app` fixture, which fails its test on a console error. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.addInitScript(hidePreviewControls);
    const app = new AppDriver(page);
    await runTest(app);
    const isExpected = (error: string) =>
      app.expectedErrorPatterns.some(pattern => pattern.test(error));
    expect(errors.filter(error => !isExpected(error))).toEqual([]);
    await app.close();
  },
});

export { expect };
