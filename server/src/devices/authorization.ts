import { randomBytes } from 'node:crypto';
import {
  type Consent,
  consentPath,
  type LinkQuery,
  MINUTE_MS,
  type ProviderSource,
} from '@coachfit/core';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { saveGrant, type LinkOf } from './links';
import { findProvider } from './providers';
import { failedWith, ProviderError } from './providers/provider';
import { fromNow } from './retries';

const ATTEMPT_MS = 10 * MINUTE_MS;
const STATE_BYTES = 32;
const TRY_AGAIN = 'Tap Link to try again.';
const OUT_OF_DATE = `That link is out of date. ${TRY_AGAIN}`;
const NOT_THEIRS = 'That link was started by somebody else, so nothing was linked or shared.';

// Both come from the state, so the database holds nothing that could finish a link.
const stateHashOf = ({ keys }: Context, state: string) => keys.sign('device-state', state);
const verifierOf = ({ keys }: Context, state: string) => keys.sign('device-pkce', state);

/** Gives the address of the provider's consent page. */
export async function beginLink(
  context: Context,
  link: LinkOf<ProviderSource>,
  origin: string,
  { returnTo }: LinkQuery,
) {
  const provider = findProvider(context, link.source);
  if (!provider) throw new Refusal(400, 'Your program has not set up this service.');
  const state = `${returnTo}-${randomBytes(STATE_BYTES).toString('base64url')}`;
  const redirectUri = `${origin}/devices/${link.source}/callback`;
  const { db } = context;
  await db.deleteFrom('deviceLinkAttempts').where('expiresAt', '<=', fromNow(context, 0)).execute();
  await db
    .insertInto('deviceLinkAttempts')
    .values({
      ...link,
      redirectUri,
      stateHash: stateHashOf(context, state),
      expiresAt: fromNow(context, ATTEMPT_MS),
    })
    .execute();
  return provider.authorizeUrl(state, { redirectUri, codeVerifier: verifierOf(context, state) });
}

/** The address that takes the provider's answer to the app on the device that gave consent. */
export function returnAddress(source: ProviderSource, state: string, code?: string) {
  const isWeb = state.startsWith('web-');
  const ticket =
    code && [state, code].map(part => Buffer.from(part).toString('base64url')).join('.');
  // In a fragment, the ticket stays out of proxies' logs.
  return {
    isWeb,
    url: (isWeb ? '/#' : 'coachfit://') + (ticket ? consentPath({ source, ticket }) : ''),
  };
}

/**
 * Takes both the consent and the session of the patient who asked for it. So a consent address
 * that is passed on cannot link its opener's readings to its sender's account.
 */
export async function finishLink(context: Context, patientId: string, { source, ticket }: Consent) {
  const [state = '', code = ''] = ticket
    .split('.')
    .map(part => Buffer.from(part, 'base64url').toString());
  const attempt = await context.db
    .deleteFrom('deviceLinkAttempts')
    .where(eb => eb.and({ source, stateHash: stateHashOf(context, state) }))
    .where('expiresAt', '>', fromNow(context, 0))
    .returningAll()
    .executeTakeFirst();
  const provider = findProvider(context, source);
  if (!attempt || !provider) throw new Refusal(400, OUT_OF_DATE);
  if (attempt.patientId !== patientId) throw new Refusal(403, NOT_THEIRS);

  const { name } = provider;
  const authorization = { ...attempt, codeVerifier: verifierOf(context, state) };
  const credentials = await provider.exchangeCode(code, authorization).catch(error => {
    if (!(error instanceof ProviderError)) throw error;
    context.log.warn({ source, failure: error.failure, code: error.code }, 'Linking failed');
    if (failedWith(error, 'refused')) throw new Refusal(400, OUT_OF_DATE);
    if (failedWith(error, 'notShared')) {
      throw new Refusal(
        400,
        `Finish setting up your account in the ${name} app, and tick the data to share. ${TRY_AGAIN}`,
      );
    }
    throw new Refusal(503, `${name} could not finish that just now. ${TRY_AGAIN}`);
  });
  if (!(await saveGrant(context, attempt, credentials))) throw new Refusal(400, OUT_OF_DATE);
}
