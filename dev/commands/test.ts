import { startBackend } from '../stack/backend';
import { clearFirestore } from '../stack/emulators';
import { runCommand, runForegroundProcess } from '../stack/processes';

function runJest(jestArgs: string[]): Promise<number> {
  // The Firebase SDK keeps sockets open for about a minute after it is terminated.
  return runForegroundProcess('jest', ['--forceExit', ...jestArgs]);
}

async function runAllProjects(): Promise<number> {
  const [unitExitCode, { addresses }] = await Promise.all([
    runJest(['--selectProjects=unit', '--maxWorkers=1']),
    startBackend('test'),
  ]);
  const serverExitCode = await runJest(['--selectProjects=server']);
  // After each write the emulator scans the database for every listener, and the app has many.
  await clearFirestore(addresses);
  const appExitCode = await runJest(['--selectProjects=app']);

  const exitCode = Math.max(unitExitCode, serverExitCode, appExitCode);
  console.log(exitCode === 0 ? '\nAll three projects passed.' : '\nA project failed; see above.');
  return exitCode;
}

runCommand(async () => {
  const jestArgs = process.argv.slice(2);
  if (jestArgs.length === 0) return runAllProjects();
  await startBackend('test');
  return runJest(jestArgs);
});
