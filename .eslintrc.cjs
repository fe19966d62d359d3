const TESTS = ['**/__tests__/**', '**/test-utils/**', 'e2e/**', 'bench/**'];

const APP_CODE = { group: ['@coachfit/app', '**/app/src/**'], message: 'Share it through core.' };
const SERVER_CODE = {
  group: ['@coachfit/server', '**/server/src/**'],
  message: 'Share it through core.',
};
const DEVICE_LIBRARIES = {
  group: [
    'axios',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@sentry/*',
    'expo-background-task',
    'expo-document-picker',
    'expo-file-system',
    'expo-sharing',
    'expo-task-manager',
    'react-native-haptic-feedback',
    'react-native-health',
    'react-native-health-connect',
    'react-native-image-crop-picker',
    'react-native-keychain',
    'react-native-sound',
  ],
  message: 'Only services/ touches the network or a device library.',
};
const USER_INTERFACE = {
  group: ['**/screens/**', '**/components/**'],
  message: 'The store and the services know nothing of the interface.',
};
const NOT_ON_HERMES = 'A phone runs Hermes, which lacks this.';
const HERMES_GAPS = [
  ...['toSorted', 'formatToParts', 'formatRange', 'randomUUID'].map(property => ({ property })),
  ...Object.entries({
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
    crypto: ['subtle'],
  }).flatMap(([object, names]) => names.map(property => ({ object, property }))),
].map(gap => ({ ...gap, message: NOT_ON_HERMES }));
const NEEDS_FULL_INTL = {
  group: ['@date-fns/tz'],
  message: 'It needs parts of Intl that Hermes lacks.',
};
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['i18next'],
  env: { es2022: true },
  ignorePatterns: [
    'node_modules/',
    'dist/',
    'app/android/',
    'app/ios/',
    'test-results/',
    '*.generated.*',
  ],
  rules: {
    // Prettier decides where lines break.
    curly: 'off',
    'no-empty': 'error',
    'no-void': 'off',
  },
  overrides: [
    {
      files: ['*.mjs', '*.cjs', '*.js'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['core/src/**'],
      excludedFiles: TESTS,
      rules: {
        ...forbidImports(APP_CODE, SERVER_CODE, NEEDS_FULL_INTL, {
          group: ['react', 'react-*', 'node:*'],
          message: 'Core is pure.',
        }),
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Core reads no clock: take the time as an argument.',
          },
        ],
      },
    },
    {
      files: ['app/src/**', 'core/src/**'],
      excludedFiles: [...TESTS, '*.web.*'],
      rules: { 'no-restricted-properties': ['error', ...HERMES_GAPS] },
    },
    { files: ['server/src/**'], rules: forbidImports(APP_CODE) },
    {
      files: ['app/src/**'],
      excludedFiles: TESTS,
      rules: {
        ...forbidImports(SERVER_CODE, NEEDS_FULL_INTL, DEVICE_LIBRARIES),
        'no-restricted-globals': ['error', 'fetch', 'WebSocket', 'XMLHttpRequest'],
        'i18next/no-literal-string': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Take colours from the theme.',
          },
        ],
      },
    },
    { files: ['app/src/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
    {
      files: ['app/src/store/**'],
      excludedFiles: TESTS,
      rules: forbidImports(SERVER_CODE, NEEDS_FULL_INTL, DEVICE_LIBRARIES, USER_INTERFACE),
    },
    {
      files: ['app/src/services/**'],
      excludedFiles: TESTS,
      rules: {
        ...forbidImports(SERVER_CODE, NEEDS_FULL_INTL, USER_INTERFACE),
        'no-restricted-globals': 'off',
      },
    },
  ],
};
