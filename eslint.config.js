const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Top to bottom: a folder imports only from those after it.
const LAYERS = [
  ['test', 'e2e', 'bench'],
  ['dev'],
  ['scripts'],
  ['server'],
  ['index.ts'],
  ['src/app'],
  ['src/components'],
  ['src/hooks'],
  ['src/services'],
  ['src/repositories'],
  ['src/db'],
  ['src/platform'],
  ['src/lib'],
  ['src/data', 'src/theme', 'src/constants'],
  ['contract'],
];
const DEVICE_ONLY = LAYERS.flat().slice(LAYERS.flat().indexOf('index.ts'), LAYERS.flat().indexOf('src/lib'));
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A folder imports only from those below it; see DEV.md.',
  })),
  { target: 'server', from: DEVICE_ONLY, message: 'The server takes only src/lib and below.' },
];

// The import rules serialise every global at each lookup. TypeScript knows the browser's thousand by itself.
const withoutBrowserGlobals = (config) =>
  'document' in (config.languageOptions?.globals ?? {}) ? { ...config, languageOptions: {} } : config;

const noAlert = { name: 'react-native', importNames: ['Alert'], message: 'It does nothing on the web.' };

module.exports = defineConfig([
  {
    ignores: ['**/dist/', '**/.expo/', 'dev/.data/', 'android/', 'ios/', 'test-results/', '**/expo-env.d.ts'],
  },
  ...expo.map(withoutBrowserGlobals),
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules', '\\.json$'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { paths: [noAlert] }],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['test/phone/**'],
    languageOptions: {
      globals: Object.fromEntries(
        ['jest', 'describe', 'it', 'test', 'expect', 'beforeAll', 'beforeEach', 'afterAll', 'afterEach'].map(
          (name) => [name, 'readonly'],
        ),
      ),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,contract}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['{src/lib,src/db,src/repositories,contract,server}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo)($|[-/])', message: 'This folder runs in plain Node.' }] },
      ],
    },
  },
]);
