const ESM_PACKAGES = [
  '@firebase',
  '@kayahr',
  '@noble',
  '@openspacelabs',
  'but-unzip',
  'concaveman',
  'firebase',
  'flatbush',
  'flatqueue',
  'parsedbf',
  'quickselect',
  'rbush',
  'robust-predicates',
  'shpjs',
  'tinyqueue',
];
const NATIVE_PACKAGES = ['@expo', '@react-native', '@react-navigation', 'expo', 'react-native'];
const NATIVE_TEST_DIRECTORIES = ['adapters', 'components', 'screens'].map(
  (name) => `<rootDir>/app/src/${name}/`,
);
const IGNORED_PATHS = ['/node_modules/', '<rootDir>/output/'];

const ignoreAllPackagesExcept = (names) => [`/node_modules/(?!(${names.join('|')}))`];

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  setupFiles: ['<rootDir>/testing/setUpNode.js'],
  // A global lookup through the Jest sandbox is slow enough to dominate the geometry loops.
  sandboxInjectedGlobals: ['Math'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: ignoreAllPackagesExcept(ESM_PACKAGES),
};

function createNativeProject(platform) {
  const babelTransform = [
    'babel-jest',
    {
      presets: ['expo/internal/babel-preset'],
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    modulePathIgnorePatterns: ['<rootDir>/output/'],
    testMatch: NATIVE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
    setupFiles: ['<rootDir>/testing/setUpNode.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setUpNative.js'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: ignoreAllPackagesExcept([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
  };
}

module.exports = {
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  testTimeout: 60000,
  projects: [
    {
      ...nodeProject,
      displayName: 'core',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: [
        ...IGNORED_PATHS,
        ...NATIVE_TEST_DIRECTORIES,
        '\\.emulator\\.test\\.js$',
      ],
    },
    { ...nodeProject, displayName: 'emulator', testMatch: ['<rootDir>/**/*.emulator.test.js'] },
    { ...nodeProject, displayName: 'samples', testMatch: ['<rootDir>/dev/samples/*.samples.js'] },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
