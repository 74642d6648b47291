const { APP_SETTING_NAMES } = require('./scripts/appSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { cwd: __dirname, alias: require('./scripts/pathAliases').DIRECTORY_BY_ALIAS },
    ],
    ['transform-inline-environment-variables', { include: APP_SETTING_NAMES }],
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
