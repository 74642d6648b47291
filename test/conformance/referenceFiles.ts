import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Resolves `relativePath` in the directory given to `npm run conformance`. */
function getReferencePath(relativePath: string): string {
  return path.join(process.env.REFERENCE_DIRECTORY ?? '', relativePath);
}

export function readReferenceFile(relativePath: string): Buffer {
  return readFileSync(getReferencePath(relativePath));
}
