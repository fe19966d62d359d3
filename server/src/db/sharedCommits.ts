import { setImmediate as nextTurn } from 'node:timers/promises';
import { SqliteAdapter } from 'kysely';
import type { Db } from './database';
import { inTransaction } from './transactions';

/** Bounds how long one transaction keeps other requests waiting. */
const MOST_IN_GROUP = 16;

interface Waiting {
  /** Gives the function that answers the caller, for once the work is committed. */
  run(tx: Db): Promise<() => void>;
  reject(error: unknown): void;
}

const gathering = new WeakMap<Db, Waiting[]>();

async function commitTogether(db: Db, group: Waiting[]): Promise<void> {
  try {
    const answers: (() => void)[] = [];
    await inTransaction(db, async tx => {
      for (const { run } of group) answers.push(await run(tx));
    });
    for (const answer of answers) answer();
  } catch (error) {
    if (group.length === 1) return group[0]?.reject(error);
    for (const alone of group) await commitTogether(db, [alone]);
  }
}

/** Waits only while every turn of the event loop brings another write, and never on a timer. */
async function gather(db: Db, group: Waiting[]): Promise<void> {
  gathering.set(db, group);
  for (let size = 0; size < group.length; await nextTurn()) size = group.length;
  if (gathering.get(db) === group) gathering.delete(db);
  await commitTogether(db, group);
}

/**
 * Like `inTransaction`, but writes that arrive together wait for the disk once. If one fails,
 * each runs again alone, so `work` must bear repeating. PostgreSQL groups commits by itself.
 */
export function inSharedTransaction<Result>(
  db: Db,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return inTransaction(db, work);
  return new Promise((resolve, reject) => {
    const waiting: Waiting = { run: tx => work(tx).then(result => () => resolve(result)), reject };
    const group = gathering.get(db);
    if (group && group.length < MOST_IN_GROUP) group.push(waiting);
    else void gather(db, [waiting]);
  });
}
