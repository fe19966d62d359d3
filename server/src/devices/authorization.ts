import { randomBytes } from 'node:crypto';
import { MINUTE_MS, type ProviderSource } from '@coachfit/core';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { saveGrant, type LinkOf } from './links';
import type { Page } from './page';
import { findProvider } from './providers';
import { failedWith, ProviderError } from './providers/provider';
import { fromNow } from './retries';

const ATTEMPT_MS = 10 * MINUTE_MS;
const STATE_BYTES = 32;
const TRY_AGAIN = 'Go back to CoachFit and tap Link to try again.';

// Both come from the state, so the database holds nothing that could finish a link.
const stateHashOf = ({ keys }: Context, state: string) => keys.sign('device-state', state);
const verifierOf = ({ keys }: Context, state: string) => keys.sign('device-pkce', state);

/** Gives the address of the provider's consent page. */
export async function beginLink(context: Context, link: LinkOf<ProviderSource>, origin: string) {
  const provider = findProvider(context, link.source);
  if (!provider) throw new Refusal(400, 'Your program has not set up this service.');
  const state = randomBytes(STATE_BYTES).toString('base64url');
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

type Outcome = Page & { status: number };

const OUT_OF_DATE: Outcome = { status: 400, title: 'This page is out of date', text: TRY_AGAIN };

/** Takes the provider's answer, and says what to tell the member. */
export async function finishLink(
  context: Context,
  source: ProviderSource,
  { state = '', code }: { state?: string; code?: string },
): Promise<Outcome> {
  const attempt = await context.db
    .deleteFrom('deviceLinkAttempts')
    .where(eb => eb.and({ source, stateHash: stateHashOf(context, state) }))
    .where('expiresAt', '>', fromNow(context, 0))
    .returningAll()
    .executeTakeFirst();
  const provider = findProvider(context, source);
  if (!attempt || !provider) return OUT_OF_DATE;
  const { name } = provider;
  const title = `${name} is not linked`;
  if (!code) {
    return { status: 200, title, text: 'Nothing was shared. You can go back to CoachFit.' };
  }

  try {
    const authorization = { ...attempt, codeVerifier: verifierOf(context, state) };
    const member = await saveGrant(
      context,
      attempt,
      await provider.exchangeCode(code, authorization),
    );
    if (!member) return OUT_OF_DATE;
    return {
      status: 200,
      title: `${name} is linked`,
      text: `Its readings now go to the CoachFit account of ${member.displayName}. You can close this page and go back to the app.`,
    };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    context.log.warn({ source, failure: error.failure, code: error.code }, 'Linking failed');
    if (failedWith(error, 'notShared')) {
      const text = `Finish setting up your account in the ${name} app, and tick the data to share. ${TRY_AGAIN}`;
      return { status: 400, title, text };
    }
    return { status: 502, title, text: `${name} could not finish that just now. ${TRY_AGAIN}` };
  }
}
