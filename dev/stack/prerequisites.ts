import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { PrerequisiteError } from './processes';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function requireCommand(commands: string[], description: string): string {
  const commandPath = commands.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!commandPath) throw new PrerequisiteError(`Missing prerequisite: ${description}`);
  return commandPath;
}

export function requireEmulatorPrerequisites(): void {
  requireCommand(['java'], 'Java 17 or later, which runs the Firestore emulator');
  requireCommand(['firebase'], 'the Firebase CLI (npm install --global firebase-tools@14)');
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ||
    requireCommand(CHROMIUM_COMMANDS, 'Chromium, on PATH or in CHROMIUM_PATH')
  );
}

export async function requireFreePorts(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new PrerequisiteError(
        `Cannot listen on ${host}:${port}. Stop the process that uses it, or set DEV_PORT_OFFSET.`,
      );
    });
    await once(server.close(), 'close');
  }
}
