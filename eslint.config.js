const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of app/src from the lowest layer to the highest; imports only point down. */
const LAYERS = [
  ['domain'],
  ['formats', 'isobus', 'storage'],
  ['services'],
  ['stores'],
  ['i18n', 'theme'],
  ['components'],
  ['screens'],
];
const toSourcePath = (directory) => `./app/src/${directory}`;

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(index + 1)
    .flat()
    .map(toSourcePath),
  message: 'Imports must point to a lower layer (docs/architecture.md).',
}));

const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'Iterator',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'window',
  '__DEV__',
];
const METHODS_MISSING_ON_HERMES = [
  'fromBase64',
  'fromHex',
  'groupBy',
  'toBase64',
  'toHex',
  'toSorted',
];
const TIMER_GLOBALS = ['performance', 'setImmediate', 'setInterval', 'setTimeout'];
const HEADLESS_FILES = ['app/src/{domain,formats,isobus,services,storage}/**/*.js'];
const TEST_FILES = ['**/*.test.js', '**/*.samples.js', 'testing/**/*.js'];
// `import/no-restricted-paths` does not follow the symbolic links of workspace packages.
const WORKSPACE_IMPORT_PATTERN = {
  regex: '^@drawbar/(dev|functions|testing)',
  message: 'The release must build from app/ alone.',
};
const TEST_IMPORT_PATTERN = {
  regex: '^(@drawbar/dev|(\\.\\./)+(bench|dev|e2e))/',
  message: 'A test under app/ takes its support from @drawbar/testing.',
};

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'output/', '{app,dev}/{android,ios}/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // These three parse every imported package, which triples the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: [
      '*.js',
      'app/*.config.js',
      'app/{config,plugins}/**',
      '{bench,dev,e2e,functions}/**/*.js',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    // Playwright names a fixture's callback `use`, which is not the React hook.
    files: ['e2e/**/*.js'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['app/index.js', 'app/src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_ON_HERMES.map((property) => ({
          property,
          message: 'Absent on Hermes.',
        })),
      ],
      'no-restricted-imports': ['error', { patterns: [WORKSPACE_IMPORT_PATTERN] }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './app', from: ['./bench', './dev', './e2e', './functions', './testing'] },
            {
              target: LAYERS.flat().map(toSourcePath),
              from: toSourcePath('adapters'),
              message: 'Only an entry point imports adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [TEST_IMPORT_PATTERN] }] },
  },
  {
    files: HEADLESS_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES, ...TIMER_GLOBALS],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            WORKSPACE_IMPORT_PATTERN,
            {
              regex: '^(react|expo|@expo|@react-native)',
              message: 'Receive device modules as adapters.',
            },
          ],
        },
      ],
    },
  },
]);
