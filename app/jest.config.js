const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src'],
  testRegex: '/__tests__/.*\\.test\\.tsx?$',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', './jest/deviceMocks.js'],
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
  // The first test in a file pays for compiling React Native's lazily loaded components.
  testTimeout: 60_000,
};
