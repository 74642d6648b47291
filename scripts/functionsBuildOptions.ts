import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsManifest from '../functions/package.json';

/** Bundles everything except the packages that functions/package.json installs on deployment. */
export function getFunctionsBuildOptions(
  entryPath: string,
  packageDirectory: string,
): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: path.join(packageDirectory, functionsManifest.main),
    external: Object.keys(functionsManifest.dependencies),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    logLevel: 'warning',
  };
}
