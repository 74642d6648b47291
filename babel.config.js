const { version: runtimeVersion } = require('@babel/runtime/package.json');

const { APP_SETTING_NAMES } = require('./scripts/appSettings');
const { DIRECTORY_BY_ALIAS } = require('./scripts/pathAliases');

module.exports = {
  // Without the runtime's version, Babel inlines its newer helpers into every module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: DIRECTORY_BY_ALIAS }],
    ['transform-inline-environment-variables', { include: APP_SETTING_NAMES }],
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
