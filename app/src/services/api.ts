import type { Tokens } from '@coachfit/core';
import axios, { type AxiosAdapter, type AxiosRequestConfig, isAxiosError } from 'axios';
import { ApiError, type Reach } from './errors';

const TIMEOUT_MS = 15_000;

export interface TokenVault {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export interface ApiOptions {
  baseUrl: string;
  vault: TokenVault;
  adapter?: AxiosAdapter;
  onReach(reach: Reach): void;
  /** The server refused to renew the session. */
  onSessionEnded(): void;
}

export type ApiRequest = AxiosRequestConfig & { url: string };

function toApiError(error: unknown): unknown {
  if (!isAxiosError<{ message?: unknown } | null>(error)) return error;
  if (error.response) {
    const { status, data } = error.response;
    // A proxy answering for a server that is down sends no message of ours.
    if (typeof data?.message === 'string') {
      return new ApiError(data.message, 'answered', status, data);
    }
    if (status === 413) return new ApiError('That is too large to send.', 'answered', status);
    return new ApiError('The server is not answering. Please try again soon.', 'offline');
  }
  return error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT'
    ? new ApiError('That took too long. Please try again.', 'slow')
    : new ApiError('You are offline. Try again when you have a signal.', 'offline');
}

const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401;

/** The app's one way to the server: it sends the bearer token and renews it once on a 401. */
export function createApi({ baseUrl, vault, adapter, onReach, onSessionEnded }: ApiOptions) {
  const http = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS, adapter });
  // One object per sign-in, so that a late reply can never act for the next member.
  let session: { tokens: Tokens; renewal?: Promise<void> } | null = null;

  async function send<Reply>(config: ApiRequest, accessToken?: string): Promise<Reply> {
    const headers = accessToken
      ? { ...config.headers, Authorization: `Bearer ${accessToken}` }
      : config.headers;
    try {
      const reply = await http.request<Reply>({ ...config, headers });
      onReach('answered');
      return reply.data;
    } catch (cause) {
      const error = toApiError(cause);
      if (error instanceof ApiError) onReach(error.reach);
      throw error;
    }
  }

  async function renew(renewed: NonNullable<typeof session>): Promise<void> {
    try {
      const { accessToken, refreshToken } = await send<Tokens>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: renewed.tokens.refreshToken },
      });
      renewed.tokens = { accessToken, refreshToken };
      if (session === renewed) await vault.write(renewed.tokens);
    } catch (error) {
      if (isUnauthorized(error) && session === renewed) onSessionEnded();
      throw error;
    } finally {
      renewed.renewal = undefined;
    }
  }

  return {
    /** For the routes that need no session. */
    requestAsGuest: <Reply>(config: ApiRequest) => send<Reply>(config),

    async request<Reply>(config: ApiRequest): Promise<Reply> {
      const current = session;
      if (!current) throw new ApiError('Please sign in again.', 'answered', 401);
      const used = current.tokens;
      try {
        return await send<Reply>(config, used.accessToken);
      } catch (error) {
        if (!isUnauthorized(error) || session !== current) throw error;
        if (current.tokens === used) await (current.renewal ??= renew(current));
        return send<Reply>(config, current.tokens.accessToken);
      }
    },

    socketUrl: () =>
      `${baseUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(
        session?.tokens.accessToken ?? '',
      )}`,

    /** Picks up the tokens of an earlier launch. False when there are none. */
    async resumeSession(): Promise<boolean> {
      const tokens = await vault.read();
      session = tokens && { tokens };
      return session !== null;
    },

    async beginSession(tokens: Tokens): Promise<void> {
      await vault.write(tokens);
      session = { tokens };
    },

    /** Forgets the tokens, and returns them so that they can be revoked. */
    async endSession(): Promise<Tokens | null> {
      const tokens = session?.tokens ?? null;
      session = null;
      await vault.clear();
      return tokens;
    },
  };
}

export type Api = ReturnType<typeof createApi>;
