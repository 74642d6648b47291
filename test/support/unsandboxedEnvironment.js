const path = require('node:path');

const { buildSync } = require('esbuild');
const { TestEnvironment } = require('jest-environment-node');
const tsx = require('tsx/cjs/api');

/** Bundles `entryPath` as a deployment does, and loads the bundle with Node's own loader. */
function requireUnsandboxed(entryPath) {
  const { getFunctionsBuildOptions } = tsx.require(
    '../../scripts/functionsBuildOptions.ts',
    __filename,
  );
  const outputDirectory = path.resolve('build/unsandboxed', path.parse(entryPath).name);
  const buildOptions = getFunctionsBuildOptions(entryPath, outputDirectory);
  buildSync(buildOptions);
  return require(buildOptions.outfile);
}

/** The WebAssembly libraries import ES modules at run time, which Jest's sandbox cannot do. */
module.exports = class UnsandboxedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.requireUnsandboxed = requireUnsandboxed;
  }
};
