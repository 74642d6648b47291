import { existsSync } from 'node:fs';
import path from 'node:path';

import { startBackend } from '../stack/backend';
import { PrerequisiteError, runCommand, runForegroundProcess } from '../stack/processes';

runCommand(async () => {
  const [directory, ...jestArgs] = process.argv.slice(2);
  if (!directory || !existsSync(directory)) {
    throw new PrerequisiteError('Usage: npm run conformance -- <reference directory> [pattern]');
  }
  process.env.REFERENCE_DIRECTORY = path.resolve(directory);
  await startBackend('test');
  return runForegroundProcess('jest', ['--forceExit', ...jestArgs]);
});
