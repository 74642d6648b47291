import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST, readDevAddresses } from './dev/addresses';
import { findChromium } from './dev/stack/prerequisites';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  reporter: 'list',
  workers: '50%',
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${readDevAddresses().ports.preview}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
});
