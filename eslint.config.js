const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', '__integration__/**', 'e2e/**', 'jest.setup.js'];

/** From the top layer down. A layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['features'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['helpers', 'lib', 'theme'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).flatMap((target, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    // The generated API types are the vocabulary of every layer.
    .map((from) => ({ target, from, except: from === './src/services' ? ['./api/types.ts'] : [] })),
);

/** Native modules that the development entry replaces with stand-ins. */
const DEVICE_MODULES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-audio',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-task-manager',
  'react-native-maps',
];

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', '**/dist*', '**/.expo', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: [...LAYERS.flat(), './src/navigation', './App.tsx'], from: './src/device' },
            { target: ['./src', './App.tsx', './index.ts'], from: './dev' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['src/device/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_MODULES] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
