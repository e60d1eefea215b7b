const ES_MODULE_PACKAGES = [
  '@exodus',
  '@expo',
  '@fortawesome',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'ensure-string',
  'expo',
  'gifted-charts-core',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

// Worker processes inherit the time zone. `npm run test:time-zones` passes others in.
process.env.TZ = process.env.TEST_TIME_ZONE ?? 'UTC';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setup/seedPropertyTests.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeViews.ts'],
      transformIgnorePatterns,
    },
  ],
};
