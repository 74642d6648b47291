import { existsSync } from 'node:fs';
import path from 'node:path';

import { REFRESH_SNAPSHOT_CONTRACTS } from '@domain/snapshots/contracts';

import { seedDatabase } from '../seed/seedDatabase';
import { SEED_PASSWORD, SEED_USERS } from '../seed/seedUsers';
import { getLiveSettings } from '../services/liveSettings';
import { startBackend } from '../stack/backend';
import { startPreview } from '../stack/preview';
import { runCommand } from '../stack/processes';

/** Each function gets a process at its first request, and a new field requests eleven at once. */
async function warmUpSnapshotFunctions(functionsUrl: string): Promise<void> {
  for (const { name } of Object.values(REFRESH_SNAPSHOT_CONTRACTS)) {
    await fetch(`${functionsUrl}/${name}`, { method: 'OPTIONS' });
  }
}

runCommand(async () => {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const isLive = process.argv.includes('--live');

  console.log('Starting the Firebase emulators…');
  const { addresses, stateDirectory } = await (isLive
    ? startBackend('live', getLiveSettings)
    : startBackend('dev'));

  console.log('Seeding sample data and bundling the app. The first run takes a few minutes…');
  const mapboxAccessToken = (isLive && process.env.MAPBOX_ACCESS_TOKEN) || null;
  await Promise.all([
    seedDatabase({ isAccountsOnly: isLive }),
    startPreview(stateDirectory, { addresses, isLive, mapboxAccessToken }),
  ]);

  console.log(`
Wildacre is ready at http://localhost:${addresses.ports.preview}

  Sign up with any address; the code appears as a notification.
  Sample login: ${SEED_USERS.maya.email}, password ${SEED_PASSWORD}
  Logs and data: ${path.relative('.', stateDirectory)}
  Ctrl-C saves the data and stops everything.`);
  await warmUpSnapshotFunctions(addresses.functionsUrl);
  return new Promise<never>(() => undefined);
});
