const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The time zone of the expo-localization mock, for code that reads the device's date from Date.
process.env.TZ = 'Asia/Seoul';

/** Packages that publish only ES modules or JSX, besides those that jest-expo lists. */
const TRANSFORMED_PACKAGES = ['@flyerhq', '@formatjs', '@shopify/flash-list'];

const [packagePattern, ...otherIgnorePatterns] = transformIgnorePatterns;

/** The tests of code that can differ by platform: primitives, sheets, forms, adapters and start-up. */
const PLATFORM_DEPENDENT_TESTS = [
  '{device,notifications,photos,ui,upgrade}/*.test.js',
  'chat/{chat,messageActions}.test.js',
  'forms/{currencyChange,lateResponses}.test.js',
  'account/signIn.test.js',
  '*/*Adapter.test.js',
];

function createProject(platform, testPatterns) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/test/${pattern}`),
    setupFiles: [
      '<rootDir>/test/support/shiftClock.js',
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockNativeModules.js',
    ],
    // Reading a global through Jest's sandbox is slow; these become local variables instead.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'String'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpTests.js'],
    moduleNameMapper: {
      // Tests send real HTTP, and Jest has no XMLHttpRequest.
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.js']),
    createProject('android', PLATFORM_DEPENDENT_TESTS),
  ],
  // The first test of a file also pays for transforming and loading React Native.
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the run time on a two-core machine.
  maxWorkers: '100%',
};
