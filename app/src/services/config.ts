import { Platform } from 'react-native';

// The Android emulator reaches its host computer at 10.0.2.2.
const DEVELOPMENT_URL = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;

/** A build setting. A release build refuses to compile without it. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL || DEVELOPMENT_URL).replace(
  /\/+$/,
  '',
);
