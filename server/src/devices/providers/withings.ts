import { createHmac } from 'node:crypto';
import { readEach, shiftDay, type DeviceSeries } from '@coachfit/core';
import { allPages, callProvider, expectShape, withQuery } from './http';
import {
  BACKFILL_DAYS,
  failedWith,
  ProviderError,
  type Credentials,
  type Failure,
  type Provider,
  type ProviderSettings,
} from './provider';
import * as shapes from './withingsShapes';

const REFUSED_STATUSES = [100, 101, 102, 200, 214, 277, 401, 2553, 2554, 2555];
const RATE_LIMITED = 601;
/** Body measures, activity, and changes to the account. */
const NOTIFIED_CATEGORIES = ['1', '16', '46'];
const REAL_MEASURES = '1';

function failureOf(status: number, error = ''): Failure {
  if (status === RATE_LIMITED) return 'rateLimited';
  const isRefused =
    REFUSED_STATUSES.includes(status) || /invalid (refresh_token|code)/i.test(error);
  return isRefused ? 'refused' : 'outage';
}

function bodySeries(origin: string, rawGroups: unknown[]): DeviceSeries[] {
  const groups = readEach(shapes.measureGroup, rawGroups).readable;
  return shapes.MEASURE_TYPES.map(({ metricKey, type }) => ({
    metricKey,
    origin,
    samples: groups.flatMap(({ grpid, date, measures }) =>
      readEach(shapes.measure, measures)
        .readable.filter(measure => measure.type === type)
        .map(({ value }) => ({ id: grpid, takenAt: date, value })),
    ),
  }));
}

export function createWithings(settings: ProviderSettings, now: () => Date): Provider {
  const { clientId, clientSecret, baseUrl } = settings;
  const accountUrl = baseUrl ?? 'https://account.withings.com';
  const apiUrl = baseUrl ?? 'https://wbsapi.withings.net';

  /** Withings answers HTTP 200 whatever happened, with the real status inside. */
  async function call(path: string, form: Record<string, string>, accessToken?: string) {
    const reply = await callProvider(apiUrl + path, { form, accessToken });
    if (reply.status === 401) throw new ProviderError('refused', '401');
    const { status, error, body } = expectShape(shapes.envelope, reply.body);
    if (status !== 0) throw new ProviderError(failureOf(status, error), `status ${status}`);
    return body;
  }

  async function requestTokens(grant: Record<string, string>): Promise<Credentials> {
    const client = { action: 'requesttoken', client_id: clientId, client_secret: clientSecret };
    const tokens = expectShape(
      shapes.tokenReply,
      await call('/v2/oauth2', { ...client, ...grant }),
    );
    const { userid, access_token: accessToken, refresh_token: refreshToken, scope } = tokens;
    return { accountId: userid, accessToken, refreshToken, scope };
  }

  const signed = (action: string, field: 'timestamp' | 'nonce', value: string) => ({
    action,
    client_id: clientId,
    [field]: value,
    signature: createHmac('sha256', clientSecret)
      .update([action, clientId, value].join(','))
      .digest('hex'),
  });

  return {
    name: 'Withings',

    authorizeUrl: (state, { redirectUri }) =>
      withQuery(`${accountUrl}/oauth2_user/authorize2`, {
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        state,
        scope: 'user.info,user.metrics,user.activity',
      }),

    exchangeCode: (code, { redirectUri }) =>
      requestTokens({ grant_type: 'authorization_code', code, redirect_uri: redirectUri }),

    refresh: ({ refreshToken }) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    async revoke({ accountId }) {
      const timestamp = String(Math.floor(now().getTime() / 1000));
      const reply = await call('/v2/signature', signed('getnonce', 'timestamp', timestamp));
      const { nonce } = expectShape(shapes.nonceReply, reply);
      try {
        await call('/v2/oauth2', { ...signed('revoke', 'nonce', nonce), userid: accountId });
      } catch (error) {
        // The member has already ended it from their side.
        if (!failedWith(error, 'refused')) throw error;
      }
    },

    async read({ credentials, cursor, today, withToken }) {
      const lastupdate = cursor ?? String(Date.parse(shiftDay(today, -BACKFILL_DAYS)) / 1000);
      // The first page's time, so that whatever changes during the read is read again.
      let nextCursor: string | undefined;

      const readAll = (path: string, query: Record<string, string>) =>
        allPages(async offset => {
          const form = { ...query, lastupdate, ...(offset && { offset }) };
          const page = expectShape(shapes.page, await withToken(token => call(path, form, token)));
          nextCursor ??= page.updatetime;
          const items = [...page.measuregrps, ...page.activities];
          return { items, next: page.more ? page.offset : undefined };
        });

      const groups = await readAll('/measure', {
        action: 'getmeas',
        meastypes: shapes.MEASURE_TYPES.map(({ type }) => type).join(','),
        category: REAL_MEASURES,
      });
      const days = await readAll('/v2/measure', { action: 'getactivity', data_fields: 'steps' });
      const origin = credentials.accountId;
      const steps = readEach(shapes.activity, days).readable;
      return {
        series: [...bodySeries(origin, groups), { metricKey: 'steps', origin, samples: steps }],
        cursor: nextCursor ?? lastupdate,
      };
    },

    async subscribe(accessToken, callbackurl) {
      for (const appli of NOTIFIED_CATEGORIES) {
        await call('/notify', { action: 'subscribe', callbackurl, appli }, accessToken);
      }
    },

    promptsIn: body => readEach(shapes.webhookEvent, [body]).readable,
  };
}
