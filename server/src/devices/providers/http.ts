import type { z } from 'zod';
import { ProviderError } from './provider';

const TIMEOUT_MS = 20_000;

export interface ProviderReply {
  status: number;
  body: unknown;
}

interface ProviderCall {
  accessToken?: string;
  form?: Record<string, string>;
  json?: object;
}

export const withQuery = (url: string, query: Record<string, string>) =>
  `${url}?${new URLSearchParams(query)}`;

async function send(url: string, { accessToken, form, json }: ProviderCall) {
  const response = await fetch(url, {
    method: form || json ? 'POST' : 'GET',
    body: form ? new URLSearchParams(form) : JSON.stringify(json),
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(json && { 'content-type': 'application/json' }),
    },
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { status, headers } = response;
  const isJson = headers.get('content-type')?.includes('json');
  return { status, headers, body: await (isJson ? response.json() : response.text()) };
}

/** One request. What is left for the caller to judge is a success or a refusal. */
export async function callProvider(url: string, call: ProviderCall): Promise<ProviderReply> {
  const { status, headers, body } = await send(url, call).catch(() => {
    throw new ProviderError('outage', 'no reply');
  });
  const retryAfterMs = Number(headers.get('retry-after')) * 1000 || 0;
  if (status === 429) throw new ProviderError('rateLimited', '429', retryAfterMs);
  if (status >= 500) throw new ProviderError('outage', String(status), retryAfterMs);
  return { status, body };
}

export function expectShape<Shape>(schema: z.ZodType<Shape>, body: unknown): Shape {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new ProviderError('outage', 'unexpected reply');
  return parsed.data;
}

/** Follows a provider's paging to its end. */
export async function allPages(
  readPage: (token?: string) => Promise<{ items: unknown[]; next?: string }>,
): Promise<unknown[]> {
  const pages: unknown[][] = [];
  const seen = new Set<string | undefined>();
  let token: string | undefined;
  do {
    if (seen.has(token)) throw new ProviderError('outage', 'repeated page');
    seen.add(token);
    const { items, next } = await readPage(token);
    pages.push(items);
    token = next;
  } while (token);
  return pages.flat();
}
