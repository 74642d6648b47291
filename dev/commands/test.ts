import { startBackend } from '../stack/backend';
import { runCommand, runForegroundProcess } from '../stack/processes';

runCommand(async () => {
  await startBackend('test');
  // The Firebase SDK keeps sockets open for about a minute after it is terminated.
  return runForegroundProcess('jest', ['--forceExit', ...process.argv.slice(2)]);
});
