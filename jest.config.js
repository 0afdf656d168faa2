// Date rules are tested in the time zone of most users.
process.env.TZ = 'America/Sao_Paulo';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@shopify/flash-list',
  '@wasm-audio-decoders',
  'd3-',
  'lucide-react-native',
  'mpg123-decoder',
  'nativewind',
  'p-timeout',
  'simple-yenc',
  'standard-navigation',
];

/** The tests that render components or wrap a native module. The others need only Node. */
const REACT_NATIVE_TESTS = ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'];

/** The code whose behaviour depends on the platform. Only its tests also run as iOS. */
const PLATFORM_TESTS = [
  '<rootDir>/src/services/**/*.test.ts?(x)',
  '<rootDir>/src/navigation/**/*.test.ts?(x)',
  '<rootDir>/**/*.platform.test.ts?(x)',
  '<rootDir>/src/nativeStyles.test.tsx',
];

/** Omits the NativeWind and worklet plugins, which only the app's components need. */
const PLAIN_BABEL_OPTIONS = {
  configFile: false,
  presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
};

const SHARED_OPTIONS = {
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  // Each read of a global from a test's sandbox is slow, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Reflect', 'String', 'Symbol'],
};

/** Compiles for Hermes, as Metro does. The default target also compiles classes to functions. */
function createTransformer(platform, babelOptions) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return ['babel-jest', { ...babelOptions, caller }];
}

function createPlatformProject(platform, testMatch) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/setupConsole.ts', '<rootDir>/test/setupReactNative.ts'],
    transform: {
      '/node_modules/.+\\.m?[jt]sx?$': createTransformer(platform, PLAIN_BABEL_OPTIONS),
      '\\.[jt]sx?$': createTransformer(platform),
    },
  };
}

const nodeProject = {
  ...SHARED_OPTIONS,
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts', '!**/src/services/**', '!**/*.emulator.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setupConsole.ts'],
  transform: { '\\.m?[jt]sx?$': createTransformer('android', PLAIN_BABEL_OPTIONS) },
};

module.exports = {
  projects: [
    nodeProject,
    createPlatformProject('android', REACT_NATIVE_TESTS),
    createPlatformProject('ios', PLATFORM_TESTS),
  ],
  maxWorkers: '100%',
  // A worker retains memory from each test file, so Jest replaces it above this size.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 60_000,
};
