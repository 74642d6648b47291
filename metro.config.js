const { existsSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const babelConfig = require('./babel.config');
const { APP_SETTING_NAMES } = require('./scripts/appSettings');

const environmentFile = path.join(__dirname, '.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

const WEB_MODULES = new Map([
  ['react-native', 'react-native-web'],
  ['react-native/Libraries/Image/AssetRegistry', 'react-native-web/dist/modules/AssetRegistry'],
]);
const WEB_CONTEXT = {
  preferNativePlatform: false,
  mainFields: ['browser', 'module', 'main'],
  unstable_conditionNames: ['browser'],
};

function resolveRequest(context, moduleName, platform) {
  return platform === 'web'
    ? context.resolveRequest(
        { ...context, ...WEB_CONTEXT },
        WEB_MODULES.get(moduleName) ?? moduleName,
        platform,
      )
    : context.resolveRequest(context, moduleName, platform);
}

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  // Metro's cache key covers neither the Babel configuration nor the settings that it inlines.
  cacheVersion: JSON.stringify([babelConfig, APP_SETTING_NAMES.map(name => process.env[name])]),
  transformer: {
    babelTransformerPath: require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    platforms: ['android', 'ios', 'web'],
    assetExts: defaultConfig.resolver.assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...defaultConfig.resolver.sourceExts, 'svg'],
    resolveRequest,
  },
});

// Adds the debug ids that match crash reports to source maps, and leaves out Sentry's browser code.
module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
  enableSourceContextInDevelopment: false,
  optionsFile: false,
});
