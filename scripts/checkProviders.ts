import { existsSync } from 'node:fs';

import { runProviderChecks } from './providers/providerChecks';

async function printProviderChecks(): Promise<void> {
  for await (const { provider, isOk, detail, durationMs } of runProviderChecks(process.env)) {
    const duration = `${durationMs} ms`.padStart(8);
    console.log(`${isOk ? 'ok    ' : 'FAILED'} ${provider.padEnd(20)} ${duration}  ${detail}`);
    if (!isOk) process.exitCode = 1;
  }
}

if (existsSync('.env')) process.loadEnvFile('.env');
if (process.env.OPERATOR_EMAIL) {
  void printProviderChecks();
} else {
  console.error('Set OPERATOR_EMAIL in .env: the providers require a contact address.');
  process.exitCode = 1;
}
