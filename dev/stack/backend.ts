import { generateKeyPairSync } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';

import type { Environment } from '@functions/core/settings';

import { LOOPBACK_HOST, readDevAddresses, type DevAddresses } from '../addresses';
import { getFakeServiceSettings, startFakeServices } from '../services/server';
import { buildDevFunctions, startEmulators } from './emulators';
import { getStateDirectory } from './paths';
import { requireEmulatorPrerequisites, requireFreePorts } from './prerequisites';

/** Each command has its own ports, so tests can run while `npm run dev` does. */
const PORT_OFFSETS = { dev: 0, live: 0, test: 100, e2e: 200, bench: 300 };

/** Points this process and its children at the emulators, and gives the functions `settings`. */
export function exportStackEnvironment({ host, ports }: DevAddresses, settings: Environment): void {
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
  process.env.FIREBASE_STORAGE_EMULATOR_HOST = `${host}:${ports.services}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.DEV_FUNCTION_SETTINGS = JSON.stringify(settings);
  process.env.DEV_SIGNING_KEY ??= generateKeyPairSync('rsa', { modulusLength: 2048 })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();
}

/** Starts the emulators and the fake outside services. Only `dev` and `live` keep their data. */
export async function startBackend(
  stackName: keyof typeof PORT_OFFSETS,
  getSettings: (addresses: DevAddresses) => Environment = getFakeServiceSettings,
) {
  requireEmulatorPrerequisites();
  const portOffset = Number(process.env.DEV_PORT_OFFSET ?? 0) + PORT_OFFSETS[stackName];
  process.env.DEV_PORT_OFFSET = String(portOffset);
  const addresses = readDevAddresses();
  await requireFreePorts(addresses.host, Object.values(addresses.ports));

  const isInteractive = stackName === 'dev' || stackName === 'live';
  const stateDirectory = getStateDirectory(stackName);
  if (!isInteractive) rmSync(stateDirectory, { recursive: true, force: true });
  mkdirSync(stateDirectory, { recursive: true });

  // Optimizing the Firestore emulator's bytecode takes more CPU time than it saves in a test run.
  if (stackName === 'test' || stackName === 'e2e') {
    process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
  }
  exportStackEnvironment(addresses, getSettings(addresses));
  await startFakeServices(addresses, stateDirectory);
  await buildDevFunctions(stateDirectory, isInteractive);
  // A single process opens an inspector port, which must not be reachable from the network.
  const isSingleProcess = stackName === 'test' && addresses.host === LOOPBACK_HOST;
  await startEmulators(stateDirectory, addresses, { isPersistent: isInteractive, isSingleProcess });
  return { addresses, stateDirectory };
}
