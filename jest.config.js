const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  'p-limit',
  'saxen',
  'yocto-queue',
];

// These render the app, and so depend on `Platform.OS`.
const PLATFORM_TESTS = [
  '<rootDir>/__tests__/{acceptance,screens}/**/*.test.js',
  '<rootDir>/__tests__/nfc/realLibrary.test.js',
  '<rootDir>/__tests__/billing/storeBilling.test.js',
];
const OTHER_TESTS = [
  '<rootDir>/__tests__/**/*.test.js',
  ...PLATFORM_TESTS.map(pattern => `!${pattern}`),
];

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/__tests__/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsole.js'],
    testMatch,
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('logic', 'ios', OTHER_TESTS),
    createProject('ios', 'ios', PLATFORM_TESTS),
    createProject('android', 'android', PLATFORM_TESTS),
  ],
  testTimeout: 60000,
};
