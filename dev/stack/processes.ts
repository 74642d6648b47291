import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';

import { PROJECT_ROOT } from './paths';

const LOG_TAIL_LENGTH = 3000;

const cleanupTasks: (() => Promise<unknown>)[] = [];
let isShuttingDown = false;

async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  await Promise.allSettled(cleanupTasks.map(cleanUp => cleanUp()));
  process.exit(exitCode);
}

/** Runs `main`, then stops every background process and exits with the code that it returned. */
export function runCommand(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void shutDown(130));
  }
  main().then(shutDown, (error: unknown) => {
    if (!isShuttingDown) console.error(error instanceof PrerequisiteError ? error.message : error);
    return shutDown(1);
  });
}

/** A problem with the developer's machine, reported without a stack trace. */
export class PrerequisiteError extends Error {}

/** Starts a process that runs until shutdown. Its early exit ends the command. */
export function startBackgroundProcess(
  command: string,
  args: string[],
  { logPath, ...options }: SpawnOptions & { logPath: string },
): void {
  const logFile = openSync(logPath, 'w');
  // In its own process group the child gets exactly one SIGINT; a second would abort its export.
  const child = spawn(command, args, {
    ...options,
    detached: true,
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(child, 'exit');
  cleanupTasks.push(() => {
    child.kill('SIGINT');
    return exit;
  });
  void exit.then(() => {
    if (isShuttingDown) return;
    console.error(`${command} exited:\n${readFileSync(logPath, 'utf8').slice(-LOG_TAIL_LENGTH)}`);
    return shutDown(1);
  });
}

/** Runs a process on this terminal and returns its exit code. */
export async function runForegroundProcess(command: string, args: string[]): Promise<number> {
  const child = spawn(command, args, { cwd: PROJECT_ROOT, stdio: 'inherit' });
  cleanupTasks.push(() => Promise.resolve(child.kill()));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
