import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startProgram } from '../../test-utils';
import { SQLITE_FILE } from '../database';
import { BUSY_TIMEOUT_MS } from '../sqlite';
import { emptyLog } from '../sqliteLog';

async function programWithPatient() {
  const program = await startProgram();
  onTestFinished(() => program.stop());
  const path = join(program.env.DATA_DIR, SQLITE_FILE);
  return { context: program.context, patient: await program.addPatient(), path };
}

describe.skipIf(process.env.TEST_DATABASE_URL)("SQLite's log", () => {
  test('is copied into the database with no further request', async () => {
    const { patient, path } = await programWithPatient();
    await expect
      .poll(() => readFileSync(path).includes(patient.email), { timeout: 10_000 })
      .toBe(true);
  });

  test('is emptied once a backup has finished reading, and requests go on meanwhile', async () => {
    const { context, patient, path } = await programWithPatient();
    const backup = new Sqlite(path);
    backup.exec('begin; select * from users');
    await patient.patch('/me', { displayName: 'During the backup' });

    const emptied = emptyLog(context);
    expect((await patient.patch('/me', { displayName: 'While waiting' })).status).toBe(200);
    expect(statSync(`${path}-wal`).size).toBeGreaterThan(0);
    backup.close();
    await emptied;

    expect(statSync(`${path}-wal`).size).toBe(0);
    const { rows } = await sql`pragma busy_timeout`.execute(context.db);
    expect(rows).toEqual([{ timeout: BUSY_TIMEOUT_MS }]);
  });
});
