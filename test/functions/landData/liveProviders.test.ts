import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readDevAddresses } from '@dev/addresses';
import { landDataService } from '@dev/services/landData';
import { getLiveSettings } from '@dev/services/liveSettings';
import { fetchAirQuality } from '@functions/providers/openMeteo/fetchAirQuality';
import type { ProviderContext } from '@functions/providers/providerContext';
import { createSourceSignal } from '@functions/providers/timeouts';
import {
  createProviderContext,
  KONZA_PARCEL,
  respondWith,
  runAdapter,
} from '@test/support/landProviders';

import { runProviderChecks } from '../../../scripts/providers/providerChecks';
import { createUncachedContext } from '../../../scripts/providers/uncachedContext';

const addresses = readDevAddresses();

describe('the provider check', () => {
  async function listFailures(context: ProviderContext) {
    const failures = [];
    for await (const { provider, isOk, detail } of runProviderChecks(context.getEnvironment())) {
      if (!isOk) failures.push(`${provider}: ${detail}`);
    }
    return failures;
  }

  test('passes when every provider responds', async () => {
    expect(await listFailures(createProviderContext())).toEqual([]);
  });

  test('names the cause of a failure that a fallback would hide', async () => {
    const failures = await runAdapter(listFailures, null, 'NLCD_WCS_URL', respondWith('', 503));

    expect(failures).toEqual(['NLCD: NLCD responded with HTTP 503']);
  });

  test('fails a provider that has no data for the known parcel', async () => {
    const failures = await runAdapter(listFailures, null, 'SOIL_DATA_ACCESS_URL', respondWith({}));

    expect(failures).toEqual(['Soil Data Access: No data for a parcel within its coverage']);
  });
});

describe('the live settings', () => {
  const projectDirectory = process.cwd();
  let temporaryDirectory: string;

  beforeEach(() => {
    temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'wildacre-'));
    process.chdir(temporaryDirectory);
    process.env.OPERATOR_EMAIL = 'operator@wildacre.example';
  });

  afterEach(() => {
    process.chdir(projectDirectory);
    rmSync(temporaryDirectory, { recursive: true });
  });

  test('require a contact address', () => {
    delete process.env.OPERATOR_EMAIL;

    expect(() => getLiveSettings(addresses)).toThrow('OPERATOR_EMAIL');
  });

  test('omit every land data URL, so that the production default applies', () => {
    const settings = getLiveSettings(addresses);

    const settingNames = Object.keys(landDataService.getSettings(addresses));
    expect(settingNames.filter(name => name in settings)).toEqual([]);
  });

  test('ignore SMTP_URL in .env', () => {
    writeFileSync('.env', 'SMTP_URL=smtp://mail.wildacre.example');

    expect(getLiveSettings(addresses).SMTP_URL).toContain(`:${addresses.ports.smtp}`);
  });

  test('pass the provider URL in .env to its adapter', async () => {
    const url = `${addresses.servicesUrl}/open-meteo`;
    writeFileSync('.env', `OPEN_METEO_URL=${url}`);
    const settings = getLiveSettings(addresses);
    // Asserted first, so that a regression cannot send the request to the real provider.
    expect(settings.OPEN_METEO_URL).toBe(url);

    const context = createUncachedContext(settings);
    const { payload } = await fetchAirQuality(context, KONZA_PARCEL, createSourceSignal());

    expect(payload.usAqi).toBe(42);
  });
});
