/** Build settings, which Babel writes into the bundle. */
declare const process: {
  env: { EXPO_PUBLIC_SERVER_URL?: string; EXPO_PUBLIC_SENTRY_DSN?: string };
};
