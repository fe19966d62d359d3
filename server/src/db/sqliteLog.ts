import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@coachfit/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import { SQLITE_FILE, type Db } from './database';
import { BUSY_TIMEOUT_MS } from './sqlite';

// SQLite commits to a log, and later copies the log into the database: a checkpoint.

const CHECKPOINT_EVERY_MS = 250;
const EMPTYING_TRIES = 100;
const EMPTYING_PAUSE_MS = 50;

// Text, because the release is one file. A checkpoint beside a writer needs SQLite 3.51.3 or later.
const CHECKPOINT_THREAD = `
  const { parentPort, workerData: { library, path } } = require('node:worker_threads');
  const file = new (require(library))(path, { fileMustExist: true });
  function checkpoint() {
    try {
      file.pragma('wal_checkpoint(passive)');
      setTimeout(checkpoint, ${CHECKPOINT_EVERY_MS});
    } catch ({ code }) {
      parentPort.postMessage(code);
      setTimeout(checkpoint, ${MINUTE_MS});
    }
  }
  checkpoint();
  parentPort.once('message', () => process.exit());`;

/**
 * Runs checkpoints on a thread of their own, so that no request waits for one. While they
 * fail there, commits run them. Gives the function that stops it.
 */
export function startCheckpoints(context: Context): (() => Promise<unknown>) | undefined {
  if (context.settings.DATABASE_URL) return undefined;
  const path = join(context.settings.DATA_DIR, SQLITE_FILE);
  const library = createRequire(import.meta.url).resolve('better-sqlite3');
  const options = { eval: true, execArgv: [], workerData: { library, path } };
  const thread = new Worker(CHECKPOINT_THREAD, options);
  thread.on('message', code => context.log.warn({ code }, 'A checkpoint failed'));
  const ended = once(thread, 'exit').catch(error => context.reportError(error, 'checkpoints'));
  return () => {
    thread.postMessage('stop');
    return ended;
  };
}

/** Gives up at once if the log is in use, since waiting inside SQLite holds up every request. */
async function tryToEmpty(connection: Db): Promise<boolean> {
  const pragma = (text: string) => sql.raw<{ busy?: number }>(`pragma ${text}`).execute(connection);
  await pragma('busy_timeout = 0');
  try {
    return (await pragma('wal_checkpoint(truncate)')).rows[0]?.busy === 0;
  } finally {
    await pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}

/** Until it is emptied, the log holds earlier copies of deleted rows. */
export async function emptyLog({ db, settings, log }: Context): Promise<void> {
  if (settings.DATABASE_URL) return;
  for (let tries = 0; tries < EMPTYING_TRIES; tries++) {
    if (await db.connection().execute(tryToEmpty)) return;
    await sleep(EMPTYING_PAUSE_MS);
  }
  log.warn("SQLite's log is in use, so deleted rows stay in it for up to another hour");
}
