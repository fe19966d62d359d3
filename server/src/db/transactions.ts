import type { Db } from './database';

const waitingForCommit = new WeakMap<Db, (() => void)[]>();

/**
 * Runs `work` in a transaction, joining the caller's when `db` is one already.
 * Every query inside must use `tx`: SQLite has one connection, and the transaction holds it.
 */
export async function inTransaction<Result>(
  db: Db,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  if (db.isTransaction) return work(db);
  const actions: (() => void)[] = [];
  const result = await db.transaction().execute(tx => {
    waitingForCommit.set(tx, actions);
    return work(tx);
  });
  for (const action of actions) action();
  return result;
}

/** Holds `action` back until the transaction has committed, and drops it on a rollback. */
export function afterCommit(tx: Db, action: () => void): void {
  const actions = waitingForCommit.get(tx);
  if (!actions) throw new Error('Start the transaction with inTransaction().');
  actions.push(action);
}
