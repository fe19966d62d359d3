/* eslint-env jest */
// Stand-ins for every library that needs a phone. A test may replace one with its own jest.mock.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keychain', () => require('./keychain'));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('react-native-get-random-values', () => ({}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  Path: 'Path',
  DashPathEffect: 'DashPathEffect',
  LinearGradient: 'LinearGradient',
}));

jest.mock('expo-image', () => ({
  Image: Object.assign(props => require('react').createElement('Image', props), {
    clearDiskCache: jest.fn(async () => true),
    clearMemoryCache: jest.fn(async () => true),
  }),
}));

jest.mock('react-native-haptic-feedback', () => {
  const trigger = jest.fn();
  const {
    HapticFeedbackTypes,
  } = require('../../node_modules/react-native-haptic-feedback/src/types');
  return { __esModule: true, default: { trigger }, trigger, HapticFeedbackTypes };
});

jest.mock('react-native-sound', () => {
  const Sound = jest.fn((_file, _folder, onLoad) => {
    Promise.resolve(null).then(onLoad);
  });
  Object.assign(Sound, { MAIN_BUNDLE: '', setCategory: jest.fn() });
  Object.assign(Sound.prototype, {
    isLoaded: () => true,
    play: jest.fn(onEnd => onEnd?.(true)),
    stop: jest.fn(onStop => onStop?.()),
    release: jest.fn(),
  });
  return { __esModule: true, default: Sound };
});

jest.mock('react-native-image-crop-picker', () => {
  const cancel = async () => {
    throw Object.assign(new Error('User cancelled'), { code: 'E_PICKER_CANCELLED' });
  };
  const picker = {
    openCamera: jest.fn(cancel),
    openPicker: jest.fn(cancel),
    clean: jest.fn(async () => {}),
    cleanSingle: jest.fn(async () => {}),
  };
  return { __esModule: true, default: picker, ...picker };
});

jest.mock('react-native-health-connect', () => ({
  ...require('../../node_modules/react-native-health-connect/src/constants'),
  getSdkStatus: jest.fn(async () => 3),
  initialize: jest.fn(async () => true),
  requestPermission: jest.fn(async permissions => permissions),
  getGrantedPermissions: jest.fn(async () => []),
  revokeAllPermissions: jest.fn(async () => {}),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(async () => ({ records: [] })),
  aggregateGroupByPeriod: jest.fn(async () => []),
}));

jest.mock('expo-sharing', () => ({
  isAvailableAsync: jest.fn(async () => true),
  shareAsync: jest.fn(async () => {}),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => false),
}));

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
  wrap: component => component,
}));
