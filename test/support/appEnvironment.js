const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

let serverApi;

/**
 * Server libraries do not load under React Native's export conditions, so this environment loads
 * the server's test entry points with Node's own resolver. serverBridge.js exposes them to tests.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.loadServerApi = () =>
      (serverApi ??= {
        ...tsx.require('../../dev/functions/createDevDependencies.ts', __filename),
        ...tsx.require('../../dev/functions/invokeCallable.ts', __filename),
      });
  }
};
