import * as Sentry from '@sentry/react-native';
import { ExpectedError } from './errors';

/**
 * Keeps only what says where the app failed and on what kind of phone. Error messages go too,
 * since they can quote a name, an address or a value.
 */
function scrub({ exception, contexts, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, debug_meta } = event;
  return {
    ...{ event_id, timestamp, level, platform, release, dist, environment, debug_meta },
    type: undefined,
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: {
      values: exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: {
          frames: stacktrace?.frames?.map(frame => ({
            filename: frame.filename,
            function: frame.function,
            lineno: frame.lineno,
            colno: frame.colno,
            in_app: frame.in_app,
          })),
        },
      })),
    },
  };
}

let started = false;

/** Does nothing unless the build has a DSN. */
export function startCrashReports(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    beforeSend: scrub,
    // Native crashes do not pass through `scrub`, so nothing is collected for them to carry.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
  });
  started = true;
}

/** Records a failure that nobody planned for. Expected ones, such as no signal, are left out. */
export function reportError(error: unknown): void {
  if (error instanceof ExpectedError) return;
  if (started) Sentry.captureException(error);
  else console.error(error);
}
