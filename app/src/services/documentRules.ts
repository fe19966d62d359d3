import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES } from '@coachfit/core';
import { ExpectedError } from './errors';

export interface NamedFile {
  name: string;
  bytes: ArrayBuffer;
}

/** Refuses a file before it is read into memory or sent. */
export function checkImportSize(size: number): void {
  if (size > MAX_IMPORT_BYTES) throw new ExpectedError(IMPORT_TOO_LARGE);
}
