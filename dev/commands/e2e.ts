import { seedDatabase } from '../seed/seedDatabase';
import { startBackend } from '../stack/backend';
import { findChromium } from '../stack/prerequisites';
import { startPreview } from '../stack/preview';
import { runCommand, runForegroundProcess } from '../stack/processes';

runCommand(async () => {
  findChromium();
  const { addresses, stateDirectory } = await startBackend('e2e');
  await Promise.all([
    seedDatabase(),
    startPreview(stateDirectory, { addresses, isLive: false, mapboxAccessToken: null }),
  ]);
  return runForegroundProcess('playwright', ['test', ...process.argv.slice(2)]);
});
