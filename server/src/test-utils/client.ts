import { randomUUID } from 'node:crypto';
import { stampAfter, type Change, type SyncReply, type Tokens, type User } from '@coachfit/core';
import { openSocket } from './socketClient';

export interface Reply {
  status: number;
  /** Parsed when it is JSON, and otherwise text. */
  body: any;
  headers: Headers;
}

type Send = (method: string, path: string, body?: unknown) => Promise<Reply>;

const withVerbs = (request: Send) => ({
  request,
  get: (path: string) => request('GET', path),
  post: (path: string, body?: unknown) => request('POST', path, body),
  put: (path: string, body?: unknown) => request('PUT', path, body),
  patch: (path: string, body?: unknown) => request('PATCH', path, body),
  delete: (path: string, body?: unknown) => request('DELETE', path, body),
});

/** Sends JSON, or a FormData as multipart, with a fixed token or none. */
export const httpClient = (url: string, token?: string) =>
  withVerbs(async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        // A kept-alive connection would not survive a restart.
        connection: 'close',
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const { status, headers } = response;
    const text = await response.text();
    const isJsonReply = text !== '' && headers.get('content-type')?.includes('json');
    return { status, headers, body: isJsonReply ? JSON.parse(text) : text };
  });

export function bodyOf({ status, body }: Reply) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** A change whose `changedAt` may be left to the client's clock. */
export type TestChange = { type: string; id: string; data: object | null; changedAt?: string };

/** One signed-in device. Like the app, it refreshes its tokens once on a 401. */
export function memberClient(url: string, user: User, tokens: Tokens, now: () => Date) {
  const deviceId = randomUUID();
  let cursor: string | null = null;
  let lastStamp: string | undefined;

  const http = withVerbs(async (method, path, body) => {
    const send = () => httpClient(url, tokens.accessToken).request(method, path, body);
    const reply = await send();
    if (reply.status !== 401) return reply;
    const refreshed = await httpClient(url).post('/auth/refresh', tokens);
    if (refreshed.status !== 200) return reply;
    Object.assign(tokens, refreshed.body);
    return send();
  });

  /** One `POST /sync`, from where this device left off. */
  async function push(changes: TestChange[]): Promise<SyncReply> {
    lastStamp = stampAfter(lastStamp, now().getTime());
    const stamped = changes.map(change => ({ changedAt: lastStamp, ...change }));
    const reply = bodyOf(await http.post('/sync', { cursor, deviceId, changes: stamped }));
    cursor = reply.cursor;
    return reply;
  }

  /** A patient's whole feed, tombstones included. */
  async function pullAll(patientId = user.id): Promise<Change[]> {
    const changes: Change[] = [];
    for (let page = { cursor: '', more: true, changes }; page.more;) {
      page = bodyOf(await http.get(`/patients/${patientId}/changes?cursor=${page.cursor}`));
      changes.push(...page.changes);
    }
    return changes;
  }

  return {
    ...http,
    id: user.id,
    email: user.email,
    user,
    tokens,
    deviceId,
    push,
    pullAll,
    /** The data of a patient's live records of one type. */
    async records(type: string, patientId = user.id): Promise<any[]> {
      const changes = await pullAll(patientId);
      return changes.flatMap(change => (change.type === type && change.data) || []);
    },
    async connect() {
      await http.get('/me');
      return openSocket(url, tokens.accessToken);
    },
  };
}
export type TestMember = ReturnType<typeof memberClient>;
