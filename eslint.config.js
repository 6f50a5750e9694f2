const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const restrictDirectories = (directories) => ({
  regex: `^(@/|(\\.\\./)+|\\./(?=dev/|test/))(${directories.join('|')})/`,
  message: 'A layer imports only from lower layers, and production code never from dev/ or test/.',
});

const SERVICE_PACKAGES = {
  regex:
    '^(firebase|@react-native-async-storage|expo-location|expo-notifications|@google/react-native-make-payment)(/|$)',
  message: 'Only services/ imports Firebase, storage, location, payments or notifications.',
};
const FRAMEWORK_PACKAGES = {
  regex: '^(react|expo|firebase)',
  message: 'domain/ is pure TypeScript and imports no React, Expo or Firebase.',
};
const BARREL_PACKAGES = {
  regex: '^(date-fns|date-fns-tz|@expo-google-fonts/manrope)$',
  message: 'Import by path, because Metro does not tree-shake.',
};

const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'services'];

const defineLayer = (files, higherLayers, packagePatterns = []) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          restrictDirectories([...higherLayers, 'dev', 'test']),
          BARREL_PACKAGES,
          ...packagePatterns,
        ],
      },
    ],
    'no-restricted-globals': ['error', '__DEV__'],
  },
});

const HERMES_MISSING_APIS = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto', property: 'randomUUID' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.cache/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-empty': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-nested-ternary': 'error',
      // tsc checks these, and each rule parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  defineLayer(['index.ts', 'components/adapters/**'], ['functions']),
  defineLayer(['app/**'], ['functions'], [SERVICE_PACKAGES]),
  {
    ...defineLayer(['components/**'], ['app', 'functions'], [SERVICE_PACKAGES]),
    ignores: ['**/*.test.*', 'components/adapters/**'],
  },
  defineLayer(['{hooks,contexts}/**'], ['app', 'components', 'functions'], [SERVICE_PACKAGES]),
  defineLayer(['services/**'], ['app', 'components', 'hooks', 'contexts', 'functions']),
  defineLayer(['{constants,utils}/**'], [...APP_LAYERS, 'functions'], [SERVICE_PACKAGES]),
  defineLayer(['{functions,scripts}/**'], APP_LAYERS),
  defineLayer(
    ['domain/**'],
    [...APP_LAYERS, 'constants', 'utils', 'functions'],
    [FRAMEWORK_PACKAGES],
  ),
  {
    files: ['{app,components,hooks,contexts,services,constants,utils,domain}/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_APIS.map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
      ],
    },
  },
]);
