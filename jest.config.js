const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@kayahr',
  'p-limit',
  'saxen',
  'yocto-queue',
];

// These suites run as iOS and again as Android. A negated glob cannot hold
// `<rootDir>`, which Jest would not expand.
const PLATFORM_SUITES = [
  '**/__tests__/{acceptance,screens}/**/*.test.js',
  '**/__tests__/nfc/realLibrary.test.js',
];
// Screen suites that do not depend on the platform run as iOS only.
const SINGLE_RUN_SUITES = '**/*.once.test.js';

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    // The preset also installs the phone's `TextDecoder` and `URL`.
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/__tests__/support/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/reduceOverhead.js',
      '<rootDir>/__tests__/support/failOnConsole.js',
    ],
    testMatch,
    transform: {'\\.[jt]sx?$': '<rootDir>/__tests__/support/transformer.js'},
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/.*/lib/commonjs/.*\\.js$',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('logic', 'ios', [
      '**/__tests__/**/*.test.js',
      ...PLATFORM_SUITES.map(pattern => `!${pattern}`),
    ]),
    createProject('ios', 'ios', PLATFORM_SUITES),
    createProject('android', 'android', [
      ...PLATFORM_SUITES,
      `!${SINGLE_RUN_SUITES}`,
    ]),
  ],
  maxWorkers: '100%',
  testSequencer: '<rootDir>/__tests__/support/sequencer.js',
  testTimeout: 60000,
};
