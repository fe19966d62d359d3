/** A failure that is part of normal life, with a message for the member. It is never reported. */
export class ExpectedError extends Error {}

/** Why a call got no answer, or `answered` when the server gave one. */
export type Reach = 'answered' | 'offline' | 'slow';

export class ApiError extends ExpectedError {
  constructor(
    message: string,
    readonly reach: Reach,
    readonly status: number | null = null,
    /** The server's whole reply, for refusals that carry more than a message. */
    readonly body: unknown = null,
  ) {
    super(message);
  }

  /** The server read the request and said no, so sending it again would not help. */
  get isRefusal(): boolean {
    return this.status !== null && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

export class StorageError extends Error {
  constructor(cause: unknown) {
    super('This could not be saved on your phone. Free up some space and try again.', { cause });
  }
}

/** The sentence to show for a failure, still to be passed through `translateMessage`. */
export const messageOf = (error: unknown): string =>
  error instanceof ExpectedError || error instanceof StorageError
    ? error.message
    : 'Something went wrong. Please try again.';
