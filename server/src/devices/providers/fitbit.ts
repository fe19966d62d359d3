import { createHash } from 'node:crypto';
import { readEach, shiftDay, type DeviceSample, type DeviceSeries } from '@coachfit/core';
import type { z } from 'zod';
import * as shapes from './fitbitShapes';
import { allPages, callProvider, expectShape, withQuery, type ProviderReply } from './http';
import {
  BACKFILL_DAYS,
  ProviderError,
  type Provider,
  type ProviderSettings,
  type ReadRequest,
} from './provider';

/** The API cannot list what has changed, so each read goes over the week before the last one. */
const REREAD_DAYS = 8;
/** It allows 90, and its clients disagree on whether the last day counts. */
const ROLLUP_DAYS = 89;

function dataOf<Shape>(schema: z.ZodType<Shape>, { status, body }: ProviderReply): Shape {
  if (status === 200) return expectShape(schema, body);
  if (status === 401) throw new ProviderError('refused', '401');
  const isUnlinked = shapes.errorReasons.safeParse(body).data?.includes('ACCOUNT_NOT_LINKED');
  const isWithheld = isUnlinked || status === 403 || status === 412;
  throw new ProviderError(isWithheld ? 'notShared' : 'outage', String(status));
}

function firstDayToRead({ cursor, rereadFrom, today }: ReadRequest): string {
  const oldest = shiftDay(today, -BACKFILL_DAYS);
  const usual = cursor ? shiftDay(cursor, -REREAD_DAYS) : oldest;
  // Two days early, so that the day named is read whole in any time zone.
  const prompted = rereadFrom ? shiftDay(rereadFrom, -2) : usual;
  const wanted = prompted < usual ? prompted : usual;
  return wanted < oldest ? oldest : wanted;
}

async function readSeries(dataTypesUrl: string, request: ReadRequest): Promise<DeviceSeries[]> {
  const { credentials, today, withToken } = request;
  const from = firstDayToRead(request);
  const granted = credentials.scope.split(' ');
  const series: DeviceSeries[] = [];

  const readPage = (url: string, json?: object) =>
    withToken(async accessToken =>
      dataOf(shapes.pointsPage, await callProvider(url, { accessToken, json })),
    );

  function add(
    metricKey: DeviceSeries['metricKey'],
    schema: z.ZodType<DeviceSample>,
    points: unknown[],
  ) {
    const { readable, isWhole } = readEach(schema, points);
    const completeFrom = isWhole ? from : undefined;
    series.push({ metricKey, origin: credentials.accountId, samples: readable, completeFrom });
  }

  if (granted.includes(shapes.BODY_SCOPE)) {
    for (const { metricKey, path, filterFrom, point } of shapes.LISTED_TYPES) {
      const url = `${dataTypesUrl}/${path}/dataPoints`;
      const points = await allPages(pageToken =>
        readPage(withQuery(url, { filter: filterFrom(from), ...(pageToken && { pageToken }) })),
      );
      add(metricKey, point, points);
    }
  }

  if (granted.includes(shapes.ACTIVITY_SCOPE)) {
    const tomorrow = shiftDay(today, 1);
    const totals: unknown[] = [];
    for (let start = from; start < tomorrow; start = shiftDay(start, ROLLUP_DAYS)) {
      const limit = shiftDay(start, ROLLUP_DAYS);
      const range = {
        start: { date: shapes.toCivilDate(start) },
        end: { date: shapes.toCivilDate(limit < tomorrow ? limit : tomorrow) },
      };
      const url = `${dataTypesUrl}/steps/dataPoints:dailyRollUp`;
      totals.push(
        ...(await allPages(pageToken => readPage(url, { range, windowSizeDays: 1, pageToken }))),
      );
    }
    add('steps', shapes.stepsRollup, totals);
  }
  return series;
}

/** Fitbit's data, which Google serves through its Health API. */
export function createFitbit({ clientId, clientSecret, baseUrl }: ProviderSettings): Provider {
  const accountsUrl = baseUrl ?? 'https://accounts.google.com';
  const oauthUrl = baseUrl ?? 'https://oauth2.googleapis.com';
  const userUrl = `${baseUrl ?? 'https://health.googleapis.com'}/v4/users/me`;

  async function requestTokens<Shape>(schema: z.ZodType<Shape>, grant: Record<string, string>) {
    const form = { client_id: clientId, client_secret: clientSecret, ...grant };
    const { status, body } = await callProvider(`${oauthUrl}/token`, { form });
    if (status === 200) return expectShape(schema, body);
    // A wrong client secret is the program's fault, and must not expire everybody's link.
    const isRefused = shapes.grantRefusal.safeParse(body).success;
    throw new ProviderError(isRefused ? 'refused' : 'outage', `token ${status}`);
  }

  return {
    name: 'Fitbit',

    authorizeUrl: (state, { redirectUri, codeVerifier }) =>
      withQuery(`${accountsUrl}/o/oauth2/v2/auth`, {
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: `${shapes.BODY_SCOPE} ${shapes.ACTIVITY_SCOPE}`,
        state,
        access_type: 'offline',
        prompt: 'consent',
        code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
        code_challenge_method: 'S256',
      }),

    async exchangeCode(code, { redirectUri, codeVerifier }) {
      const tokens = await requestTokens(shapes.exchangeReply, {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
        code_verifier: codeVerifier,
      });
      const { access_token: accessToken, refresh_token: refreshToken, scope } = tokens;
      const identity = await callProvider(`${userUrl}/identity`, { accessToken });
      const accountId = dataOf(shapes.identityReply, identity).healthUserId;
      return { accountId, accessToken, refreshToken, scope };
    },

    async refresh(credentials) {
      const tokens = await requestTokens(shapes.refreshReply, {
        grant_type: 'refresh_token',
        refresh_token: credentials.refreshToken,
      });
      const refreshToken = tokens.refresh_token ?? credentials.refreshToken;
      return { ...credentials, accessToken: tokens.access_token, refreshToken };
    },

    async revoke({ refreshToken }) {
      const form = { token: refreshToken };
      const { status, body } = await callProvider(`${oauthUrl}/revoke`, { form });
      const isGone = status === 200 || shapes.grantRefusal.safeParse(body).success;
      if (!isGone) throw new ProviderError('outage', `revoke ${status}`);
    },

    read: async request => ({
      series: await readSeries(`${userUrl}/dataTypes`, request),
      cursor: request.today,
    }),

    promptsIn: body => readEach(shapes.webhookEvent, [body].flat()).readable,
  };
}
