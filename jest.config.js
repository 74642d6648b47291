const { availableParallelism } = require('node:os');

const { DIRECTORY_BY_ALIAS } = require('./scripts/pathAliases');

/** Packages that ship only ES modules, which Jest must transform. */
const ESM_PACKAGES = [
  '@exodus',
  '@petamoriken',
  '@rapideditor',
  'd3-',
  'exifreader',
  'flatbush',
  'flatqueue',
  'internmap',
  'is-network-error',
  'p-',
  'quick-lru',
  'robust-predicates',
  'yocto-queue',
];
const PDFKIT_PACKAGES = ['@noble', 'brotli', 'dfa', 'fontkit', 'linebreak', 'unicode-'];
const REACT_NATIVE_PACKAGES = [
  '@?firebase/',
  '@?react-native',
  '@gorhom',
  '@hookform',
  '@react-navigation',
  '@sayem314',
  '@shopify',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const buildIgnorePatterns = packages => [`node_modules/(?!(${packages.join('|')}))`];

const sharedOptions = {
  // A global lookup is slow in Jest's sandbox, and React, zod and geometry code make many.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Reflect', 'String'],
  // Each stack in .dev/ has a copy of functions/package.json.
  modulePathIgnorePatterns: ['<rootDir>/.dev/'],
};

const nodeProject = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.(m?js|ts)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: buildIgnorePatterns([...ESM_PACKAGES, ...PDFKIT_PACKAGES]),
  moduleNameMapper: Object.fromEntries(
    Object.entries(DIRECTORY_BY_ALIAS).map(([alias, directory]) => [
      `^${alias}/(.*)$`,
      `<rootDir>/${directory}/$1`,
    ]),
  ),
};

const appProject = {
  ...sharedOptions,
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: buildIgnorePatterns([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
  moduleNameMapper: {
    '\\.svg$|^lucide-react-native/icons/': '<rootDir>/test/support/SvgAsset.tsx',
    '/(createDevDependencies|invokeCallable)$': '<rootDir>/test/support/serverBridge.js',
  },
  testEnvironment: '<rootDir>/test/support/appEnvironment.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupApp.ts'],
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)', '<rootDir>/test/**/*.test.tsx'],
};

const serverProject = {
  ...nodeProject,
  displayName: 'server',
  testMatch: ['<rootDir>/test/{functions,rules}/**/*.test.ts'],
};

const unitProject = {
  ...nodeProject,
  displayName: 'unit',
  testMatch: ['<rootDir>/{dev,domain,functions/src,scripts}/**/*.test.ts'],
};

const conformanceProject = {
  ...nodeProject,
  displayName: 'conformance',
  testMatch: ['<rootDir>/test/conformance/**/*.test.ts'],
};

module.exports = {
  testTimeout: 120_000,
  // Most tests wait for the emulators, so the default of one worker on two cores would idle.
  maxWorkers: Math.min(availableParallelism(), 3),
  workerIdleMemoryLimit: '2500MB',
  projects: process.env.REFERENCE_DIRECTORY
    ? [conformanceProject]
    : [serverProject, appProject, unitProject],
};
