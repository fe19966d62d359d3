import { HOUR_MS, MINUTE_MS } from '@coachfit/core';
import type { Context } from '../context';
import { ProviderError } from './providers/provider';

const LONGEST_WAIT_MS = 6 * HOUR_MS;
const JITTER = 0.25;

export const fromNow = ({ now }: Context, ms: number): string =>
  new Date(now().getTime() + ms).toISOString();

/** Logs a failure, and puts the next try off: a minute at first, then twice as long each time. */
export function backOff(
  context: Context,
  { source, failures }: { source: string; failures: number },
  error: unknown,
) {
  const isProviders = error instanceof ProviderError;
  if (isProviders) {
    context.log.warn({ source, failure: error.failure, code: error.code }, 'Provider call failed');
  } else context.reportError(error, `calling ${source}`);

  const waitMs = Math.max(MINUTE_MS * 2 ** failures, isProviders ? error.retryAfterMs : 0);
  const spreadMs = Math.min(waitMs, LONGEST_WAIT_MS) * (1 + Math.random() * JITTER);
  return { failures: failures + 1, dueAt: fromNow(context, spreadMs) };
}
