const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Layers of src/, highest first. A layer imports values only from the layers after it. */
const APP_LAYERS = [
  'app',
  'navigation',
  'features',
  'components',
  'hooks',
  'offline',
  'api',
  'platform',
  'config',
  'theme',
];

const TOOLING_IMPORTS = {
  regex: '^(@|(\\.\\.?/)+)(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const APP_IMPORT_RESTRICTIONS = [
  TOOLING_IMPORTS,
  { regex: '^(@functions/|node:|firebase-admin)', message: 'The app must not import server code.' },
  {
    regex: '^(lucide-react-native|date-fns)$',
    allowTypeImports: true,
    message: 'Import one module, such as lucide-react-native/icons/leaf: Metro keeps the barrel.',
  },
];

const HERMES_MESSAGE = 'Neither Hermes nor React Native implements this API.';
const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'ReadableStream',
  'TextDecoder',
  'TextDecoderStream',
  'WebAssembly',
  'crypto',
  'structuredClone',
];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['abort', 'any', 'timeout'].map(property => ({ object: 'AbortSignal', property })),
  { object: 'signal', property: 'reason' },
  { property: 'throwIfAborted' },
  { property: 'getReader' },
  ...['canParse', 'parse'].map(property => ({ object: 'URL', property })),
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayerImports(layer, index) {
  const higherLayers = {
    regex: `^@/(${APP_LAYERS.slice(0, index).join('|')})/`,
    allowTypeImports: true,
    message: `src/${layer} must not import a higher layer.`,
  };
  return restrictImports([`src/${layer}/**/*.ts?(x)`], [...APP_IMPORT_RESTRICTIONS, higherLayers]);
}

module.exports = defineConfig(
  globalIgnores(['android', 'ios', '**/build', '.dev', 'functions/lib', 'vendor']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/internal-regex': '^@(assets|dev|domain|functions|test)?/' },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts?(x)'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['src/**/*.ts?(x)', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.ts?(x)', 'domain/**/*.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/**/*.ts?(x)'],
    ignores: ['src/theme/**', '**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/]',
          message: 'Use a color from @/theme.',
        },
        {
          selector: 'Property[key.name=/^font(Family|Weight)$/][value.type="Literal"]',
          message: 'Use a text variant or a font from @/theme.',
        },
      ],
    },
  },
  APP_LAYERS.map(restrictLayerImports),
  restrictImports(
    ['domain/**/*.ts'],
    [
      TOOLING_IMPORTS,
      {
        regex: '^(@/|@functions/|node:|react|firebase|axios)',
        message: 'domain/ is pure: no React, Firebase or I/O.',
      },
    ],
  ),
  restrictImports(
    ['functions/src/**/*.ts'],
    [TOOLING_IMPORTS, { regex: '^@/', message: 'Functions must not import the app.' }],
  ),
);
