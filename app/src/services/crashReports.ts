import { ExpectedError } from './errors';

/** Records a failure that nobody planned for. Expected ones, such as no signal, are left out. */
export function reportError(error: unknown): void {
  if (!(error instanceof ExpectedError)) console.error(error);
}
