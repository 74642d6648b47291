import { cpSync, existsSync, mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { context as createBuildContext } from 'esbuild';
import waitOn from 'wait-on';

import { MINUTE_MS } from '@domain/time';

import functionsManifest from '../../functions/package.json';
import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';
import { DEV_PROJECT_ID, type DevAddresses } from '../addresses';
import { PROJECT_ROOT } from './paths';
import { startBackgroundProcess } from './processes';

const STARTUP_TIMEOUT_MS = 5 * MINUTE_MS;

function writeJson(filePath: string, value: unknown): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value));
}

/** Bundles the dev entry outside functions/, so that it can never be deployed. */
export async function buildDevFunctions(
  stateDirectory: string,
  isWatching: boolean,
): Promise<void> {
  const outputDirectory = path.join(stateDirectory, 'functions');
  rmSync(outputDirectory, { recursive: true, force: true });
  writeJson(path.join(outputDirectory, 'package.json'), functionsManifest);
  // npm keeps a package that it cannot hoist to the root in the workspace's own directory.
  const packagesDirectory = path.join(PROJECT_ROOT, 'functions/node_modules');
  symlinkSync(packagesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
  const entryPath = path.join(PROJECT_ROOT, 'dev/functions/index.ts');
  const build = await createBuildContext({
    ...getFunctionsBuildOptions(entryPath, outputDirectory),
    // The emulator first loads the entry without this process's environment.
    define: {
      'process.env.DEV_FUNCTION_SETTINGS': JSON.stringify(process.env.DEV_FUNCTION_SETTINGS),
      'process.env.DEV_SIGNING_KEY': JSON.stringify(process.env.DEV_SIGNING_KEY),
    },
  });
  await build.rebuild();
  await (isWatching ? build.watch() : build.dispose());

  // Without a local value for each declared secret, the emulator would contact Secret Manager.
  await import('@functions/createFunctions');
  const { declaredParams } = await import('firebase-functions/params');
  const secretLines = declaredParams.map(({ name }) => `${name}=unused`);
  writeFileSync(path.join(outputDirectory, '.secret.local'), secretLines.join('\n'));
}

function writeFirebaseConfig(stateDirectory: string, { host, ports }: DevAddresses): void {
  cpSync(path.join(PROJECT_ROOT, 'firestore.rules'), path.join(stateDirectory, 'firestore.rules'));
  writeJson(path.join(stateDirectory, 'firebase.json'), {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
}

/** Settings that stop the Firebase CLI from contacting the network. */
function createOfflineEnvironment(stateDirectory: string): NodeJS.ProcessEnv {
  const configDirectory = path.join(stateDirectory, 'config');
  writeJson(path.join(configDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  return {
    XDG_CONFIG_HOME: configDirectory,
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    npm_config_offline: 'true',
  };
}

/** Starts the emulators with the data that the previous run exported, if any. */
export async function startEmulators(
  stateDirectory: string,
  addresses: DevAddresses,
  { isPersistent, isSingleProcess }: { isPersistent: boolean; isSingleProcess: boolean },
): Promise<void> {
  const { host, ports } = addresses;
  writeFirebaseConfig(stateDirectory, addresses);
  // The CLI finds its hub through a file in TMPDIR that is named after the project alone.
  const temporaryDirectory = path.join(tmpdir(), `wildacre-${ports.hub}`);
  mkdirSync(temporaryDirectory, { recursive: true });

  const args = [
    'emulators:start',
    `--project=${DEV_PROJECT_ID}`,
    '--only=auth,firestore,functions',
  ];
  // Only in debug mode do the functions share a process, which saves a cold start for each.
  if (isSingleProcess) args.push(`--inspect-functions=${ports.inspector}`);
  if (existsSync(path.join(stateDirectory, 'data'))) args.push('--import=data');
  if (isPersistent) args.push('--export-on-exit=data');
  startBackgroundProcess('firebase', args, {
    cwd: stateDirectory,
    logPath: path.join(stateDirectory, 'emulators.log'),
    env: {
      ...process.env,
      ...createOfflineEnvironment(stateDirectory),
      TMPDIR: temporaryDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });

  await waitOn({
    resources: [
      `http-get://${host}:${ports.auth}`,
      `http-get://${host}:${ports.firestore}`,
      `${addresses.functionsUrl.replace('http', 'http-get')}/requestSignInCode`,
    ],
    // A loaded callable answers a GET request with 400.
    validateStatus: status => status === 200 || status === 400,
    simultaneous: 1,
    timeout: STARTUP_TIMEOUT_MS,
  });
}

export async function clearFirestore({ host, ports }: DevAddresses): Promise<void> {
  const documentsPath = `projects/${DEV_PROJECT_ID}/databases/(default)/documents`;
  await fetch(`http://${host}:${ports.firestore}/emulator/v1/${documentsPath}`, {
    method: 'DELETE',
  });
}
