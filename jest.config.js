// Packages that publish ES modules or Flow and must pass through Babel.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  'immer',
  'react-redux',
];

const sharedConfig = {
  testEnvironment: '<rootDir>/test/support/NodeEnvironment.cjs',
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/.cache/'],
  restoreMocks: true,
};
const ignoredPaths = ['/node_modules/', '<rootDir>/test/models/'];
const IOS_TEST_PATH = '<rootDir>/test/production/ios.native.test.js';

function createPhoneProject(platform, testSelection) {
  return {
    ...sharedConfig,
    ...testSelection,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    restoreMocks: false,
  };
}

module.exports = {
  testTimeout: 30000,
  // The default would leave one of two cores idle.
  maxWorkers: 2,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transform: {
        '\\.m?js$': ['babel-jest', { caller: { name: 'metro', platform: 'android' } }],
      },
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: [...ignoredPaths, '\\.native\\.test\\.js$'],
    },
    createPhoneProject('android', {
      testMatch: ['<rootDir>/test/**/*.native.test.js'],
      testPathIgnorePatterns: [...ignoredPaths, IOS_TEST_PATH],
    }),
    createPhoneProject('ios', { testMatch: [IOS_TEST_PATH] }),
  ],
};
