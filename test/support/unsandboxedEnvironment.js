const { TestEnvironment } = require('jest-environment-node');
const tsx = require('tsx/cjs/api');

/**
 * Adds the global `requireUnsandboxed`, which loads a module with Node's own loader. The WebAssembly
 * libraries import ES modules at run time, which Jest's sandbox does not support.
 */
module.exports = class UnsandboxedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.requireUnsandboxed = modulePath => tsx.require(`../../${modulePath}`, __filename);
  }
};
