import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { existsSync, readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const ROOT_DIRECTORY = import.meta.dirname;
const TEST_FILES = ['**/__tests__/**', 'e2e/**/*.spec.ts'];

/** Directories of src/, highest first. Each imports only from the rows below its own. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['features'],
  ['sync', 'realtime'],
  ['api', 'storage', 'components'],
  ['chart', 'platform', 'theme', 'i18n'],
  ['utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap(row => row.map(directory => `src/${directory}`)),
  message: `Imports point down: ${LAYERS.map(row => row.join(', ')).join(' > ')}.`,
}));

const featuresDirectory = `${ROOT_DIRECTORY}/src/features`;
const featureNames = existsSync(featuresDirectory) ? readdirSync(featuresDirectory) : [];
const featureZones = featureNames.map(featureName => ({
  target: `src/features/${featureName}`,
  from: 'src/features',
  except: [featureName, ...featureNames.map(name => `${name}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

const toolingZone = {
  target: ['src', 'index.js'],
  from: ['bench', 'dev', 'e2e', 'scripts'],
  message: 'Only tests import development tooling.',
};

const LUCIDE_INDEX = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: "Metro does not tree-shake: import 'lucide-react-native/icons/<name>'.",
};
const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-audio-api',
    'react-native-ble-manager',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-share',
    'react-native-tcp-socket',
    'react-native-udp',
    'react-native-zeroconf',
    '**/platform/native',
  ],
  message: 'Only src/platform/native imports device libraries. Use a Platform interface.',
};
const REACT_NATIVE = {
  regex: 'react-native|^@react-navigation/|^@shopify/flash-list',
  message: 'This directory also runs in plain Node, so it must not import React Native.',
};

const MISSING_IN_HERMES = 'Hermes does not implement it.';

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'build', 'ios', 'server', 'src/api/generated', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 250],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: ROOT_DIRECTORY, zones: [...layerZones, ...featureZones, toolingZone] },
      ],
      'no-restricted-globals': ['error', { name: 'TextDecoder', message: MISSING_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'PluralRules', message: MISSING_IN_HERMES },
        { object: 'Intl', property: 'Segmenter', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { property: 'toSorted', message: MISSING_IN_HERMES },
      ],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], [LUCIDE_INDEX, DEVICE_LIBRARIES]),
  restrictImports(['src/platform/native/**/*.ts'], [LUCIDE_INDEX]),
  restrictImports(
    ['src/{api,chart,realtime,storage,sync,utils}/**/*.ts'],
    [DEVICE_LIBRARIES, REACT_NATIVE],
  ),
  {
    // Augmenting a library's types requires interfaces that only extend another.
    files: ['**/*.d.ts'],
    rules: { '@typescript-eslint/no-empty-object-type': 'off' },
  },
  {
    files: ['*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
