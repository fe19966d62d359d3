import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@coachfit/core';
import type { Updateable } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../errors';
import { findMemberByEmail, type Member } from './members';
import type { SignInStatesTable } from './tables';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const WRONG_GUESSES_PER_DAY = 20;
const REQUESTS_PER_WINDOW = 5;
const REQUEST_WINDOW_MS = 15 * MINUTE_MS;
const CODE_KEY = 'sign-in-code';

const NO_ACCOUNT = 'No program account for this e-mail – contact your coach';
const NO_LIVE_CODE = 'That code has expired or was already used. Ask for a new one.';
const WRONG_CODE = 'That code is not right. Check the latest e-mail and try again.';
const NO_TRIES_LEFT = 'That code was tried too many times. Ask for a new one.';
const LOCKED = 'Too many wrong codes. Try again tomorrow, or ask your coach to invite you again.';
const TOO_MANY_CODES = 'We have sent several codes. Use the latest, or try again in 15 minutes.';
const MAIL_FAILED = 'We could not send the e-mail just now. Please try again soon.';

/** Reads an account's state and holds it, so that parallel tries cannot outrun the limits. */
async function lockState(tx: Db, userId: string, nowMs: number) {
  const state = await tx
    .insertInto('signInStates')
    .values({ userId, codeRequests: '[]', wrongGuesses: '[]' })
    .onConflict(conflict => conflict.column('userId').doUpdateSet({ userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const wrongGuesses = state.wrongGuesses.filter(time => time > nowMs - DAY_MS);
  if (wrongGuesses.length >= WRONG_GUESSES_PER_DAY) throw new Refusal(429, LOCKED);
  const codeRequests = state.codeRequests.filter(time => time > nowMs - REQUEST_WINDOW_MS);
  return { ...state, wrongGuesses, codeRequests };
}

const updateState = (db: Db, userId: string, change: Updateable<SignInStatesTable>) =>
  db.updateTable('signInStates').set(change).where('userId', '=', userId).execute();

export const clearSignInLimits = (db: Db, userId: string) =>
  updateState(db, userId, { codeRequests: '[]', wrongGuesses: '[]' });

async function mailCode(context: Context, to: string, code: string) {
  try {
    await context.mailer?.send({
      to,
      subject: `${code} is your CoachFit sign-in code`,
      text:
        `Your CoachFit sign-in code is ${code}.\n\n` +
        `It works once, for the next ${CODE_MINUTES} minutes.\n` +
        'If you did not ask for it, you can ignore this e-mail.\n',
    });
  } catch (error) {
    context.reportError(error, 'sending a sign-in code');
    throw new Refusal(503, MAIL_FAILED);
  }
}

export async function sendSignInCode(context: Context, email: string): Promise<string> {
  const member = await findMemberByEmail(context.db, email);
  if (!member) throw new Refusal(404, NO_ACCOUNT);
  const nowMs = context.now().getTime();

  await inTransaction(context.db, async tx => {
    const { codeRequests } = await lockState(tx, member.id, nowMs);
    if (context.isDemo) return;
    if (codeRequests.length >= REQUESTS_PER_WINDOW) throw new Refusal(429, TOO_MANY_CODES);
    await updateState(tx, member.id, { codeRequests: JSON.stringify([...codeRequests, nowMs]) });
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  // Mailed first, so that a mail that fails leaves the previous code working.
  await mailCode(context, member.email, code);
  await updateState(context.db, member.id, {
    codeHash: context.keys.sign(CODE_KEY, `${member.id}.${code}`),
    codeExpiresAt: new Date(nowMs + CODE_MINUTES * MINUTE_MS).toISOString(),
    triesLeft: TRIES_PER_CODE,
  });
  return code;
}

/** Uses up the code and gives its owner. */
export async function redeemSignInCode(
  context: Context,
  email: string,
  code: string,
): Promise<Member> {
  const member = await findMemberByEmail(context.db, email);
  if (!member) throw new Refusal(400, NO_LIVE_CODE);
  const now = context.now();

  // The problem is returned and not thrown, since a wrong guess must be committed.
  const problem = await inTransaction(context.db, async tx => {
    const state = await lockState(tx, member.id, now.getTime());
    if (!state.codeHash || (state.codeExpiresAt ?? '') <= now.toISOString()) return NO_LIVE_CODE;
    if (state.triesLeft === 0) return NO_TRIES_LEFT;
    if (context.keys.verify(CODE_KEY, `${member.id}.${code}`, state.codeHash)) {
      await updateState(tx, member.id, { codeHash: null });
      return null;
    }
    const triesLeft = state.triesLeft - 1;
    const wrongGuesses = JSON.stringify([...state.wrongGuesses, now.getTime()]);
    await updateState(tx, member.id, { triesLeft, wrongGuesses });
    return triesLeft > 0 ? WRONG_CODE : NO_TRIES_LEFT;
  });
  if (problem) throw new Refusal(400, problem);

  const owner = await context.db
    .updateTable('users')
    .set({ hasSignedIn: true })
    // The address may have been corrected while the code was being checked.
    .where(eb => eb.and({ id: member.id, email }))
    .returningAll()
    .executeTakeFirst();
  if (!owner) throw new Refusal(400, NO_LIVE_CODE);
  return owner;
}
