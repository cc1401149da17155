const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'stores',
  'context',
  'theme',
  'backup',
  'csv',
  'operations',
  'photos',
  'database',
  'device',
  'services',
  'domain',
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    except: layer === 'screens' ? ['./types.ts'] : [],
  })),
);

const deviceZone = {
  target: ['./App.tsx', './src/!(device)/**/*'],
  from: './src/device',
  message: 'Only index.ts and dev/ import device services. Use PlatformServices.',
};

const toolingZone = {
  target: ['./index.ts', './App.tsx', './src'],
  from: ['./dev', './tests', './e2e', './bench'],
};

const TEST_FILES = ['**/*.test.*', 'tests/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results', 'src/database/migrations']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript performs these checks, and the rules parse all of node_modules to repeat them.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, deviceZone, toolingZone] }],
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'Buffer', 'crypto', 'document'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...[
          ['Intl', 'PluralRules'],
          ['Intl', 'RelativeTimeFormat'],
          ['Intl', 'Segmenter'],
          ['Intl', 'ListFormat'],
          ['Object', 'groupBy'],
          ['Map', 'groupBy'],
        ].map(([object, property]) => ({ object, property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'drizzle*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
