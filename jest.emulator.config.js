/** Tests that need the Firebase emulators. Run them inside `firebase emulators:exec`. */
module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/functions', '<rootDir>/dev'],
  testMatch: ['**/*.emulator.test.ts'],
  transform: {
    '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
  },
  transformIgnorePatterns: ['/node_modules/(?!p-timeout)'],
  // The files share one emulator, and some of them inspect the whole database.
  maxWorkers: 1,
  testTimeout: 90_000,
};
