const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'contexts'],
  ['stores'],
  ['forms'],
  ['services'],
  ['documents'],
  ['explanation'],
  ['engine'],
];
const TEST_FILES = ['test/**', '**/*.test.ts', '**/*.test.tsx'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  })),
  { target: './src/engine', from: toSourcePaths(['constants', 'locales']) },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/public', 'android', 'ios', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import by subpath: Metro bundles the whole index.' },
        { name: '@expo/vector-icons', message: 'Import by subpath: the index bundles every font.' },
      ],
    },
  },
]);
