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

const project = (platform, testRegex) => ({
  displayName: platform,
  // Names the cache folder.
  id: 'coachfit-app',
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src'],
  testRegex,
  setupFiles: ['react-native-gesture-handler/jestSetup.js', './jest/deviceMocks.js'],
  transform: { '^.+\\.(js|ts|tsx)$': './jest/transformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
});

module.exports = {
  projects: [
    project('ios', '/__tests__/.*\\.test\\.tsx?$'),
    // The other tests switch `Platform.OS` themselves. This one loads every library's Android files.
    project('android', '/__tests__/App\\.test\\.tsx$'),
  ],
  // The first test in a file pays for compiling React Native's lazily loaded components.
  testTimeout: 60_000,
};
