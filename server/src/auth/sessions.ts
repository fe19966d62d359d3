import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type Tokens } from '@coachfit/core';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { Refusal } from '../errors';
import { liveMembers, type Member } from './members';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const IDLE_SESSION_MS = 180 * DAY_MS;
const REFRESH_KEY = 'refresh-token';

export const SIGN_IN_AGAIN = 'Please sign in again.';

export interface Session {
  id: string;
  member: Member;
}

const later = (context: Context, ms: number) => new Date(context.now().getTime() + ms);

async function issueTokens(context: Context, id: string, generation: number): Promise<Tokens> {
  const accessToken = await new SignJWT({ sid: id })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(later(context, ACCESS_TOKEN_MS))
    .sign(context.keys.accessToken);
  const claim = `${id}.${generation}`;
  return { accessToken, refreshToken: `${claim}.${context.keys.sign(REFRESH_KEY, claim)}` };
}

function readRefreshToken({ keys }: Context, token: string) {
  const [id = '', generation = '', ...signature] = token.split('.');
  const isGenuine = keys.verify(REFRESH_KEY, `${id}.${generation}`, signature.join('.'));
  return isGenuine ? { id, generation: Number(generation) } : undefined;
}

export const liveSessions = (db: Db) =>
  liveMembers(db).innerJoin('sessions', 'sessions.userId', 'users.id');

const selectMemberOf = prepared((db, sessionId: string) =>
  liveSessions(db).selectAll('users').where('sessions.id', '=', sessionId),
);

export async function findSession(db: Db, id: string): Promise<Session | undefined> {
  const [member] = await selectMemberOf(db, id);
  return member && { id, member };
}

export async function startSession(context: Context, userId: string): Promise<Tokens> {
  const id = randomUUID();
  const expiresAt = later(context, IDLE_SESSION_MS).toISOString();
  await context.db
    .insertInto('sessions')
    .values({ id, userId, generation: 0, expiresAt })
    .execute();
  return issueTokens(context, id, 0);
}

/** The session behind an access token, if the token, the session and its member are all live. */
export async function authenticate(context: Context, token = ''): Promise<Session | undefined> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(token, context.keys.accessToken, {
      algorithms: ['HS256'],
      currentDate: context.now(),
    });
    return await findSession(context.db, payload.sid);
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/**
 * A refresh token works until its successor has been used, so a lost reply signs nobody out.
 * One that is ahead of the database is genuine too: the database was restored from a backup.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const token = readRefreshToken(context, refreshToken);
  if (!token) throw new Refusal(401, SIGN_IN_AGAIN);
  const generation = token.generation + 1;
  const renewed = await context.db
    .updateTable('sessions')
    .set({ generation, expiresAt: later(context, IDLE_SESSION_MS).toISOString() })
    .where('id', '=', token.id)
    .where('generation', '<=', generation)
    .where('expiresAt', '>', context.now().toISOString())
    .returning('id')
    .executeTakeFirst();
  if (!renewed || !(await findSession(context.db, token.id))) throw new Refusal(401, SIGN_IN_AGAIN);
  return issueTokens(context, token.id, generation);
}

export async function endSession(context: Context, refreshToken: string): Promise<void> {
  const token = readRefreshToken(context, refreshToken);
  if (!token) return;
  const ended = await context.db
    .deleteFrom('sessions')
    .where('id', '=', token.id)
    .returning('userId')
    .executeTakeFirst();
  if (ended) context.bus.disconnect(ended.userId, token.id);
}

export async function forgetIdleSessions({ db, now }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now().toISOString()).execute();
}
