import { ExpectedError } from './errors';

/** The page may contact only its own server, so a browser reports to its console. */
export function startCrashReports(): void {}

export function reportError(error: unknown): void {
  if (!(error instanceof ExpectedError)) console.error(error);
}
