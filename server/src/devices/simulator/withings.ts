import { createHmac } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import {
  SIMULATED_CLIENT,
  type Fields,
  type SimulatedAccount,
  type SimulatedReading,
} from './account';

const TOKEN_SECONDS = 10_800;
const NONCE = 'simulated-nonce';
const MEASURE_TYPES: Record<string, number> = { weight_kg: 1, body_fat_pct: 6 };

const seconds = (instant: string) => Math.floor(Date.parse(instant) / 1000);
const succeed = (body: object = {}) => ({ status: 0, body });
const invalid = (what: string) => ({ status: 503, error: `Invalid Params: invalid ${what}` });

const isSigned = ({ action, client_id: id, timestamp, nonce, signature }: Fields) =>
  createHmac('sha256', SIMULATED_CLIENT.clientSecret)
    .update(`${action},${id},${timestamp ?? nonce}`)
    .digest('hex') === signature;

const toGroup = ({ id, metricKey, value, takenAt, modifiedAt }: SimulatedReading) => ({
  grpid: id,
  attrib: 0,
  date: seconds(takenAt),
  modified: seconds(modifiedAt),
  category: 1,
  measures: [{ type: MEASURE_TYPES[metricKey], value: Math.round(value * 1000), unit: -3 }],
});

function answerOauth(account: SimulatedAccount, form: Fields) {
  if (form.action === 'revoke') {
    if (!isSigned(form) || form.userid !== account.id) return invalid('signature');
    account.revokeAccess();
    account.webhookUrls.clear();
    return succeed();
  }
  if (!account.knowsClient(form)) return invalid('client id/secret');
  if (form.grant_type === 'refresh_token') {
    account.calls.refreshes += 1;
    // Every refresh rotates the token.
    if (!account.refreshTokens.delete(form.refresh_token ?? '')) return invalid('refresh_token');
  } else if (!account.redeem(form)) return invalid('code');
  return succeed({
    userid: Number(account.id),
    access_token: account.issueToken('accessTokens'),
    refresh_token: account.issueToken('refreshTokens'),
    expires_in: TOKEN_SECONDS,
    scope: 'user.info,user.metrics,user.activity',
    token_type: 'Bearer',
  });
}

/** The Withings API, in the shapes that Withings documents: every answer is an HTTP 200. */
export function simulateWithings(server: FastifyInstance, account: SimulatedAccount): void {
  account.serveConsentPage(server, '/oauth2_user/authorize2', 'Withings');

  function route(path: string, needs: 'token' | 'nothing', answer: (form: Fields) => unknown) {
    server.post<{ Body: Fields }>(path, async ({ body, headers }) => {
      if (account.trouble === 'outage') return { status: 522, error: 'Timeout' };
      if (account.trouble === 'rateLimit') return { status: 601, error: 'Too Many Requests' };
      if (needs === 'token' && !account.accepts(headers.authorization)) {
        return { status: 401, error: 'XRequestID: Not provided invalid_token' };
      }
      return answer(body);
    });
  }
  const changedSince = ({ lastupdate }: Fields) =>
    account.readings.filter(({ modifiedAt }) => seconds(modifiedAt) >= Number(lastupdate));

  route('/v2/oauth2', 'nothing', form => answerOauth(account, form));
  route('/v2/signature', 'nothing', form =>
    isSigned(form) ? succeed({ nonce: NONCE }) : invalid('signature'),
  );

  route('/notify', 'token', ({ callbackurl = '' }) => {
    account.webhookUrls.add(callbackurl);
    return succeed();
  });

  route('/measure', 'token', async form => {
    const updatetime = seconds(account.now().toISOString());
    const groups = changedSince(form)
      .filter(({ metricKey }) => metricKey in MEASURE_TYPES)
      .map(toGroup);
    const { items, next } = await account.readPage([...account.rawWeights, ...groups], form.offset);
    const paging = next && { more: 1, offset: next };
    return succeed({ updatetime, timezone: 'UTC', measuregrps: items, ...paging });
  });

  route('/v2/measure', 'token', async form => {
    const days = changedSince(form)
      .filter(({ metricKey }) => metricKey === 'steps')
      .map(({ takenAt, value }) => ({ date: takenAt.slice(0, 10), timezone: 'UTC', steps: value }));
    const { items, next } = await account.readPage(days, form.offset);
    return succeed({ activities: items, more: Boolean(next), offset: next ?? 0 });
  });
}
