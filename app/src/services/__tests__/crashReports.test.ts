import * as Sentry from '@sentry/react-native';
import { reportError, startCrashReports } from '../crashReports';
import { ApiError } from '../errors';

const DSN = 'https://key@127.0.0.1/1';
beforeEach(() => jest.clearAllMocks());

test('Sentry stays off without a DSN', () => {
  startCrashReports('');
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('only unexpected errors are reported', () => {
  startCrashReports(DSN);
  const bug = new TypeError('undefined is not a function');
  reportError(new ApiError('You are offline.', 'offline'));
  reportError(bug);
  expect(Sentry.captureException.mock.calls).toEqual([[bug]]);
});

test('a report keeps its stack and nothing personal', () => {
  startCrashReports(DSN);
  const [{ beforeSend, maxBreadcrumbs }] = Sentry.init.mock.calls[0];
  const report = beforeSend({
    message: 'PRIVATE',
    user: { email: 'PRIVATE' },
    request: { url: '/ws?token=PRIVATE' },
    extra: { weight: 'PRIVATE' },
    tags: { who: 'PRIVATE' },
    breadcrumbs: [{ message: 'PRIVATE' }],
    contexts: { device: { name: 'PRIVATE', model: 'Pixel 9' }, state: { records: 'PRIVATE' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'PRIVATE',
          mechanism: { type: 'generic', data: { argument: 'PRIVATE' } },
          stacktrace: { frames: [{ function: 'logSet', lineno: 7, vars: { load: 'PRIVATE' } }] },
        },
      ],
    },
  });
  expect(JSON.stringify(report)).not.toContain('PRIVATE');
  expect(report.exception.values[0]).toMatchObject({
    type: 'TypeError',
    stacktrace: { frames: [{ function: 'logSet', lineno: 7 }] },
  });
  expect(maxBreadcrumbs).toBe(0);
});
