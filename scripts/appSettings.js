/** Environment variables that Babel inlines into the app bundle. None of them is a secret. */
exports.APP_SETTING_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'FIREBASE_PROJECT_ID',
  'MAPBOX_ACCESS_TOKEN',
  'SENTRY_DSN',
  'DEV_HOST',
];
