const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

function loadServerApi() {
  const unregister = tsx.register();
  try {
    return {
      ...require('../../dev/functions/createDevDependencies.ts'),
      ...require('../../dev/functions/invokeCallable.ts'),
    };
  } finally {
    unregister();
  }
}

/**
 * Server libraries do not load under React Native's export conditions, so this environment loads
 * the server's test entry points with Node's own resolver. serverBridge.js exposes them to tests.
 */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.loadServerApi = loadServerApi;
  }
};
