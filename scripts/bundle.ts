import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';
import { z } from 'zod';

import { getFunctionsBuildOptions } from './functionsBuildOptions';

const MAX_BYTECODE_BYTES = 9_000_000;
const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runTool(command: string, args: string[]): void {
  execFileSync(command, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function requireNoTooling(bundleName: string, sourcePaths: string[]): void {
  const toolingPaths = sourcePaths.filter(sourcePath =>
    /^(dev|test|benchmarks)\//.test(path.relative('.', sourcePath)),
  );
  if (toolingPaths.length > 0) throw new Error(`${bundleName} contains ${toolingPaths.join(', ')}`);
}

function bundleFunctions(): void {
  const { metafile } = buildSync({
    ...getFunctionsBuildOptions('functions/src/index.ts', 'functions'),
    metafile: true,
  });
  requireNoTooling('The functions bundle', Object.keys(metafile.inputs));
  console.log('functions/lib/index.js');
}

function bundleApp(platform: 'android' | 'ios'): void {
  const bundlePath = `build/${platform}.js`;
  const bytecodePath = `build/${platform}.hbc`;
  mkdirSync('build', { recursive: true });
  runTool('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=build/${platform}-assets`,
  ]);
  const sourceMap = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  requireNoTooling(bundlePath, sourceMap.sources);

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
  runTool(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const sizeBytes = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(sizeBytes / 1e6).toFixed(2)} MB`);
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} must be at most ${MAX_BYTECODE_BYTES} bytes, got ${sizeBytes}`,
    );
  }
}

bundleFunctions();
if (!process.argv.includes('functions')) {
  bundleApp('android');
  bundleApp('ios');
}
