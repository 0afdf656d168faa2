// Date rules are tested in the time zone of most users.
process.env.TZ = 'America/Sao_Paulo';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@shopify/flash-list',
  'd3-',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  testTimeout: 60_000,
};
