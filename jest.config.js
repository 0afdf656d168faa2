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

/** The code whose behaviour depends on the platform. Only its tests also run as iOS. */
const PLATFORM_TESTS = [
  '<rootDir>/src/services/**/*.test.ts?(x)',
  '<rootDir>/src/navigation/**/*.test.ts?(x)',
  '<rootDir>/**/*.platform.test.ts?(x)',
  '<rootDir>/src/nativeStyles.test.tsx',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [
    createProject('android', ['<rootDir>/**/*.test.ts?(x)']),
    createProject('ios', PLATFORM_TESTS),
  ],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
