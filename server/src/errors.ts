import { z } from 'zod';

/** A request that is turned down. Its message is shown to the member as written. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export const NOT_FOUND = 'We could not find that.';
export const UNREADABLE = 'That was not sent in a form we can read.';

export const errorCode = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

const DISK_FULL_CODES = /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/;
const UNAVAILABLE_CODES =
  /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|AI_AGAIN)|08|53|57P|40P01)/;
// The PostgreSQL client gives these no code, or for a missing socket file too general a one.
const UNAVAILABLE_MESSAGES =
  /Connection terminated|not queryable|timeout exceeded when trying|connect ENOENT/;

/** What to tell a member about an error that is no fault of theirs. */
export function refusalForFault(error: unknown): Refusal {
  const code = errorCode(error);
  if (DISK_FULL_CODES.test(code)) {
    return new Refusal(503, 'The server has run out of space. Please try again later.');
  }
  if (UNAVAILABLE_CODES.test(code) || UNAVAILABLE_MESSAGES.test(String(error))) {
    return new Refusal(503, 'The server cannot reach its records just now. Please try again soon.');
  }
  return new Refusal(500, 'Something went wrong on our side. Please try again.');
}

/** Replaces zod's technical wording wherever a schema gives no message of its own. */
export function setPlainValidationMessages(): void {
  z.config({
    customError: ({ path, input }) => {
      const field = path?.findLast(step => typeof step === 'string');
      if (field === undefined) return UNREADABLE;
      return `The value for "${field}" is ${input === undefined ? 'missing' : 'not one we can use'}.`;
    },
  });
}
