import { randomUUID } from 'node:crypto';
import type { DeviceMetric } from '@coachfit/core';
import type { FastifyInstance } from 'fastify';
import { sendPage } from '../page';
import { withQuery } from '../providers/http';

export const SIMULATED_CLIENT = { clientId: 'simulated-client', clientSecret: 'simulated-secret' };

export type Fields = Record<string, string | undefined>;

export interface SimulatedReading {
  id: number;
  metricKey: DeviceMetric;
  value: number;
  /** UTC. A daily figure belongs to this instant's day. */
  takenAt: string;
  modifiedAt: string;
}

/** The one account at a simulated provider, with the knobs that tests turn. */
export class SimulatedAccount {
  readonly id = '4815162342';
  readings: SimulatedReading[] = [];
  /** Served as they are, among the weights. */
  rawWeights: unknown[] = [];
  pageSize = 100;
  utcOffsetSeconds = 0;
  /** Scopes that the member leaves unticked. */
  withheldScopes: string[] = [];
  /** How every request fails for now. */
  trouble: 'outage' | 'rateLimit' | 'wrongSecret' | null = null;
  /** Holds up each request for data. */
  beforeRead?: () => Promise<unknown>;
  readonly calls = { reads: 0, refreshes: 0 };
  readonly webhookUrls = new Set<string>();
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();
  private readonly codes = new Map<string, Fields>();
  private lastId = 0;

  constructor(readonly now: () => Date) {}

  add(metricKey: DeviceMetric, value: number, takenAt = this.now().toISOString()) {
    const modifiedAt = this.now().toISOString();
    const reading = { id: ++this.lastId, metricKey, value, takenAt, modifiedAt };
    this.readings.push(reading);
    return reading;
  }

  issueToken(kind: 'accessTokens' | 'refreshTokens'): string {
    const token = `simulated-${randomUUID()}`;
    this[kind].add(token);
    return token;
  }

  revokeAccess(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  accepts(authorization = ''): boolean {
    return this.accessTokens.has(authorization.replace('Bearer ', ''));
  }

  knowsClient({ client_id: id, client_secret: secret }: Fields): boolean {
    const { clientId, clientSecret } = SIMULATED_CLIENT;
    return this.trouble !== 'wrongSecret' && id === clientId && secret === clientSecret;
  }

  /** The request that a code was given for. A code works once, at the same address. */
  redeem({ code = '', redirect_uri: redirectUri }: Fields): Fields | undefined {
    const asked = this.codes.get(code);
    this.codes.delete(code);
    return asked?.redirect_uri === redirectUri ? asked : undefined;
  }

  async readPage<Item>(items: Item[], offset = '0') {
    this.calls.reads += 1;
    await this.beforeRead?.();
    const end = Number(offset) + this.pageSize;
    return { items: items.slice(Number(offset), end), next: end < items.length ? end : undefined };
  }

  serveConsentPage(server: FastifyInstance, path: string, name: string): void {
    server.get<{ Querystring: Fields }>(path, ({ query }, reply) => {
      const { redirect_uri: back = '', state = '' } = query;
      const code = randomUUID();
      this.codes.set(code, query);
      return sendPage(reply, {
        title: `Simulated ${name}`,
        text: `This page stands in for ${name}. Its readings are made up, and nothing leaves this machine.`,
        links: {
          Allow: withQuery(back, { code, state }),
          Deny: withQuery(back, { error: 'access_denied', state }),
        },
      });
    });
  }
}
