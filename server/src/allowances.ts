import { HOUR_MS, MINUTE_MS } from '@coachfit/core';
import type { Member } from './auth/members';
import type { Context } from './context';
import { Refusal } from './errors';

/** How many a member may send in an hour: more than a person does, too few to fill a disk. */
export const HOURLY_ALLOWANCES = {
  photos: 200,
  posts: 60,
  comments: 240,
  reports: 60,
  messages: 1000,
};
type Allowance = keyof typeof HOURLY_ALLOWANCES;
type Counts = Map<string, { used: number; untilMs: number }>;

/** Each server counts for itself, from a member's first use. */
const counts = new WeakMap<Context, Counts>();

/** Counts one use, or refuses with a 429, which the app's queues try again by themselves. */
export function spendAllowance(context: Context, member: Member, what: Allowance): void {
  const nowMs = context.now().getTime();
  const all: Counts = counts.get(context) ?? new Map();
  const key = `${member.id} ${what}`;
  const earlier = all.get(key);
  const count =
    earlier && earlier.untilMs > nowMs ? earlier : { used: 0, untilMs: nowMs + HOUR_MS };
  counts.set(context, all.set(key, count));
  if (++count.used <= HOURLY_ALLOWANCES[what]) return;
  const minutes = Math.ceil((count.untilMs - nowMs) / MINUTE_MS);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  throw new Refusal(429, `That is a lot of ${what} for one hour. Please try again in ${wait}.`);
}
