import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Holds the generated Firebase config, logs and stored data of the stack named `stackName`. */
export function getStateDirectory(stackName: string): string {
  return path.join(PROJECT_ROOT, '.dev', stackName);
}
