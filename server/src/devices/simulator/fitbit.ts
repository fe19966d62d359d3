import { createHash } from 'node:crypto';
import { daysBetween } from '@coachfit/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { ACTIVITY_SCOPE, BODY_SCOPE, civilDate, toCivilDate } from '../providers/fitbitShapes';
import type { Fields, SimulatedAccount, SimulatedReading } from './account';

const MAX_ROLLUP_DAYS = 90;
const TOKEN_SECONDS = 3599;

const LISTS = {
  weight: { metricKey: 'weight_kg', field: 'weight.sample_time.physical_time' },
  'body-fat': { metricKey: 'body_fat_pct', field: 'body_fat.sample_time.physical_time' },
  'daily-resting-heart-rate': { metricKey: 'resting_hr', field: 'daily_resting_heart_rate.date' },
};

const civilTime = z.object({ date: civilDate });
const rollupRequest = z.object({
  range: z.object({ start: civilTime, end: civilTime }),
  windowSizeDays: z.literal(1),
  pageToken: z.string().optional(),
});

const fail = (reply: FastifyReply, code: number, status: string, reason = status) =>
  reply.code(code).send({ error: { code, status, message: status, details: [{ reason }] } });

function toPoint(account: SimulatedAccount, path: string, reading: SimulatedReading): object {
  const { id, metricKey, value, takenAt } = reading;
  const date = toCivilDate(takenAt.slice(0, 10));
  if (metricKey === 'steps') return { civilStartTime: { date }, steps: { countSum: `${value}` } };
  if (metricKey === 'resting_hr') {
    return { dailyRestingHeartRate: { date, beatsPerMinute: `${value}` } };
  }
  const name = `users/${account.id}/dataTypes/${path}/dataPoints/${id}`;
  const physicalTime = takenAt.replace('Z', '000Z');
  const sampleTime = { physicalTime, utcOffset: `${account.utcOffsetSeconds}s` };
  return metricKey === 'weight_kg'
    ? { name, weight: { sampleTime, weightGrams: Math.round(value * 1000) } }
    : { name, bodyFat: { sampleTime, percentage: value } };
}

function oauthRoutes(server: FastifyInstance, account: SimulatedAccount): void {
  server.post<{ Body: Fields }>('/token', ({ body }, reply) => {
    if (!account.knowsClient(body)) return reply.code(401).send({ error: 'invalid_client' });
    const refuse = () => reply.code(400).send({ error: 'invalid_grant' });
    const access = () => ({
      access_token: account.issueToken('accessTokens'),
      expires_in: TOKEN_SECONDS,
      token_type: 'Bearer',
    });
    if (body.grant_type === 'refresh_token') {
      account.calls.refreshes += 1;
      return account.refreshTokens.has(body.refresh_token ?? '') ? access() : refuse();
    }
    const asked = account.redeem(body);
    const challenge = createHash('sha256').update(body.code_verifier ?? '');
    if (asked?.code_challenge !== challenge.digest('base64url')) return refuse();
    const scopes = asked.scope?.split(' ').filter(each => !account.withheldScopes.includes(each));
    const refreshToken = account.issueToken('refreshTokens');
    return { ...access(), refresh_token: refreshToken, scope: scopes?.join(' ') };
  });

  server.post<{ Body: Fields }>('/revoke', ({ body }, reply) => {
    if (!account.refreshTokens.has(body.token ?? '')) {
      return reply.code(400).send({ error: 'invalid_token' });
    }
    account.revokeAccess();
    return {};
  });
}

function dataRoutes(server: FastifyInstance, account: SimulatedAccount): void {
  const withholds = (scope: string) => account.withheldScopes.includes(scope);
  const pointsOf = (metricKey: string, path: string, from: string, before = '9') =>
    account.readings
      .filter(each => each.metricKey === metricKey && each.takenAt >= from && each.takenAt < before)
      .map(reading => toPoint(account, path, reading));

  async function page(field: string, points: unknown[], pageToken?: string) {
    const { items, next } = await account.readPage(points, pageToken);
    return items.length > 0 ? { [field]: items, nextPageToken: `${next ?? ''}` } : {};
  }

  server.addHook('onRequest', async ({ headers }, reply) => {
    if (!account.accepts(headers.authorization)) return fail(reply, 401, 'UNAUTHENTICATED');
  });

  server.get('/identity', (_request, reply) =>
    withholds(BODY_SCOPE) && withholds(ACTIVITY_SCOPE)
      ? fail(reply, 403, 'PERMISSION_DENIED')
      : { name: 'users/me/identity', healthUserId: account.id },
  );

  for (const [path, { metricKey, field }] of Object.entries(LISTS)) {
    server.get<{ Querystring: Fields }>(`/dataTypes/${path}/dataPoints`, ({ query }, reply) => {
      if (withholds(BODY_SCOPE)) return fail(reply, 403, 'PERMISSION_DENIED');
      const [, filtered, from = ''] = query.filter?.match(/^(\S+) >= "([^"]+?)Z?"$/) ?? [];
      if (filtered !== field) {
        return fail(reply, 400, 'INVALID_ARGUMENT', 'INVALID_DATA_POINT_FILTER');
      }
      const raw = path === 'weight' ? account.rawWeights : [];
      return page('dataPoints', [...raw, ...pointsOf(metricKey, path, from)], query.pageToken);
    });
  }

  server.post('/dataTypes/steps/dataPoints::dailyRollUp', ({ body }, reply) => {
    if (withholds(ACTIVITY_SCOPE)) return fail(reply, 403, 'PERMISSION_DENIED');
    const { range, pageToken } = rollupRequest.parse(body);
    const [from, before] = [range.start.date, range.end.date];
    if (daysBetween(from, before) > MAX_ROLLUP_DAYS) {
      return fail(reply, 400, 'INVALID_ARGUMENT', 'INVALID_ROLLUP_QUERY_DURATION');
    }
    return page('rollupDataPoints', pointsOf('steps', 'steps', from, before), pageToken);
  });
}

/** Google's sign-in and Health API, in the shapes that Google documents. */
export function simulateFitbit(server: FastifyInstance, account: SimulatedAccount): void {
  account.serveConsentPage(server, '/o/oauth2/v2/auth', 'Fitbit');
  server.register(async api => {
    api.addHook('onRequest', async (_request, reply) => {
      if (account.trouble === 'outage') return fail(reply, 503, 'UNAVAILABLE');
      if (account.trouble === 'rateLimit') {
        return fail(reply.header('retry-after', '600'), 429, 'RESOURCE_EXHAUSTED');
      }
    });
    oauthRoutes(api, account);
    api.register(async user => dataRoutes(user, account), { prefix: '/v4/users/me' });
  });
}
