const os = require('node:os');

// Keeps Node's fetch under the native presets, so that screens can reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@iconify-icons',
  '@google/react-native-make-payment',
];

const RETRY_SETUP_PATH = '<rootDir>/test/support/retry-emulator-faults.ts';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev|functions)/(lib|dist)/'],
  setupFiles: ['<rootDir>/test/support/environment.ts'],
};

const defineNodeProject = (displayName, testPattern) => ({
  ...sharedOptions,
  displayName,
  testEnvironment: 'node',
  transform: { '\\.tsx?$': 'babel-jest' },
  testMatch: [`<rootDir>/${testPattern}/**/*.test.ts`],
});

const defineNativeProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The preset's transform, plus React Compiler for the project's files, as in the app.
  transform: {
    '^(?!.*node_modules).*\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: '<rootDir>/test/screens/support/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts', RETRY_SETUP_PATH],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  testMatch: ['<rootDir>/{test/screens,app,components,contexts,hooks,services}/**/*.test.{ts,tsx}'],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(4, Math.max(2, os.availableParallelism() - 1)),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    defineNodeProject('unit', '{domain,utils,constants,functions,scripts,dev}'),
    defineNodeProject('server', 'test/{functions,rules,scripts,dev}'),
    defineNativeProject('ios'),
    defineNativeProject('android'),
    {
      ...defineNodeProject('e2e', 'test/e2e'),
      globalSetup: '<rootDir>/test/e2e/support/global-setup.ts',
      setupFilesAfterEnv: [RETRY_SETUP_PATH],
    },
  ],
};
