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
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/.cache/'],
  restoreMocks: true,
};
const ignoredPaths = ['/node_modules/', '<rootDir>/test/models/'];

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/support/NodeEnvironment.cjs',
      transform: {
        '\\.m?js$': ['babel-jest', { caller: { name: 'metro', platform: 'android' } }],
      },
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: [...ignoredPaths, '\\.native\\.test\\.js$'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: 'jest-expo',
      restoreMocks: false,
      testMatch: ['<rootDir>/test/**/*.native.test.js'],
      testPathIgnorePatterns: ignoredPaths,
    },
  ],
};
