import { MINUTE_MS } from '@coachfit/core';
import type { Context } from '../context';

const CHECK_EVERY_MS = 5000;
/** How long a job stays with a server that has died. */
const LEASE_MS = 2 * MINUTE_MS;
const RETRY_MS = 5 * MINUTE_MS;

/** Background work. It must be safe to repeat, since a server can die halfway through. */
export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<void>;
}

export const jobsOf = (context: Context): Job[] => context.areas.flatMap(area => area.jobs ?? []);

async function runIfDue(context: Context, { name, everyMs, run }: Job): Promise<void> {
  const { db } = context;
  const inMs = (ms: number) => new Date(context.now().getTime() + ms).toISOString();
  const postpone = (ms: number) =>
    db
      .updateTable('jobLeases')
      .set({ dueAt: inMs(ms) })
      .where('name', '=', name)
      .execute();

  const lease = { name, dueAt: inMs(LEASE_MS) };
  const claimed = await db
    .insertInto('jobLeases')
    .values(lease)
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet(lease).where('jobLeases.dueAt', '<=', inMs(0)),
    )
    .returning('name')
    .executeTakeFirst();
  if (!claimed) return;
  context.log.debug({ job: name }, 'Running a job');

  const renewal = setInterval(() => {
    postpone(LEASE_MS).catch(error => context.reportError(error, `renewing job ${name}`));
  }, LEASE_MS / 4);
  let nextInMs = Math.min(everyMs, RETRY_MS);
  try {
    await run(context);
    nextInMs = everyMs;
  } finally {
    clearInterval(renewal);
    await postpone(nextInMs);
  }
}

/** Runs each job whose time has come, unless this server or another is already on it. */
export async function runDueJobs(context: Context): Promise<void> {
  await Promise.all(
    jobsOf(context).map(job =>
      runIfDue(context, job).catch(error => context.reportError(error, `job ${job.name}`)),
    ),
  );
}

/** Keeps running jobs until the returned function is called, which waits for those under way. */
export function startJobs(context: Context): () => Promise<void> {
  const rounds = new Set<Promise<unknown>>();
  function check() {
    const round: Promise<unknown> = runDueJobs(context).then(() => rounds.delete(round));
    rounds.add(round);
  }
  const timer = setInterval(check, CHECK_EVERY_MS);
  check();
  return async () => {
    clearInterval(timer);
    await Promise.all(rounds);
  };
}
