import type { DeviceSeries } from '@coachfit/core';

/** A member's permission to read their account at a provider. */
export interface Credentials {
  accountId: string;
  accessToken: string;
  refreshToken: string;
  scope: string;
}

export interface ProviderSettings {
  clientId: string;
  clientSecret: string;
  /** Stands in for every one of the provider's hosts. */
  baseUrl?: string;
}

export interface Authorization {
  redirectUri: string;
  /** For PKCE, at the providers that have it. */
  codeVerifier: string;
}

export interface ReadRequest {
  credentials: Credentials;
  /** What the last read returned. Null asks for the backfill. */
  cursor: string | null;
  /** A webhook said that something changed as long ago as this day. */
  rereadFrom: string | null;
  today: string;
  /** Makes one request with a live access token. It throws once the link has ended. */
  withToken<Result>(request: (accessToken: string) => Promise<Result>): Promise<Result>;
}

/** A webhook event. It only says whom to read: values always come from our own request. */
export interface Prompt {
  accountId: string;
  changedFrom: string | null;
}

export interface Provider {
  name: string;
  authorizeUrl(state: string, authorization: Authorization): string;
  exchangeCode(code: string, authorization: Authorization): Promise<Credentials>;
  refresh(credentials: Credentials): Promise<Credentials>;
  revoke(credentials: Credentials): Promise<void>;
  read(request: ReadRequest): Promise<{ series: DeviceSeries[]; cursor: string }>;
  /** For a provider whose webhooks are asked for member by member. */
  subscribe?(accessToken: string, webhookUrl: string): Promise<void>;
  promptsIn(webhookBody: unknown): Prompt[];
}

export const BACKFILL_DAYS = 365;

/**
 * `refused`: the token or code is no good. `notShared`: the account withholds its data.
 * `outage`: anything else that is no fault of the member's.
 */
export type Failure = 'refused' | 'notShared' | 'rateLimited' | 'outage';

export class ProviderError extends Error {
  constructor(
    readonly failure: Failure,
    /** The provider's status code or ours, which is safe to log. */
    readonly code: string,
    readonly retryAfterMs = 0,
  ) {
    super(`The provider call failed: ${failure} (${code})`);
  }
}

export const failedWith = (error: unknown, failure: Failure): boolean =>
  error instanceof ProviderError && error.failure === failure;
