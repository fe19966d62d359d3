import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { ROWS_PER_STATEMENT, type Db } from '../db/database';
import { MIGRATIONS } from '../db/migrations';
import { anyTable, toColumn, type Row } from '../db/rows';
import { tableFile, type Manifest } from './archive';
import type { Engine } from './engines';

/** Tables that have rows before a program has any members. */
const BOOKKEEPING = ['syncEpoch', 'jobLeases'];

const programTables = async (db: Db, engine: Engine) =>
  (await engine.listTables(db)).filter(table => !table.startsWith('kysely_'));

export async function holdsData(db: Db, engine: Engine): Promise<boolean> {
  for (const table of await programTables(db, engine)) {
    const { rows } = await sql`select 1 from ${sql.table(table)} limit 1`.execute(db);
    if (rows.length > 0 && !BOOKKEEPING.includes(table)) return true;
  }
  return false;
}

/** Writes every table that the database has, a row to a line, and gives their names. */
export async function dumpTables(tx: Db, engine: Engine, folder: string): Promise<string[]> {
  const tables = await programTables(tx, engine);
  for (const table of tables) {
    await pipeline(
      async function* () {
        for await (const row of engine.readRows(tx, table)) yield `${JSON.stringify(row)}\n`;
      },
      createWriteStream(tableFile(folder, table), { mode: 0o600 }),
    );
  }
  return tables;
}

async function loadTable(tx: Db, table: string, folder: string): Promise<void> {
  const rows: Row[] = [];
  const insert = () => anyTable(tx).insertInto(table).values(rows.splice(0)).execute();
  for await (const line of createInterface(createReadStream(tableFile(folder, table)))) {
    const fields = Object.entries(JSON.parse(line));
    rows.push(Object.fromEntries(fields.map(([name, value]) => [name, toColumn(value)])));
    if (rows.length === ROWS_PER_STATEMENT) await insert();
  }
  if (rows.length > 0) await insert();
}

async function migrate(tx: Db, names: string[]): Promise<void> {
  for (const name of names.toSorted()) await MIGRATIONS[name]?.up(tx);
}

/**
 * Rebuilds the tables as they were at the backup, then runs the migrations added since.
 * The database's own list of migrations is already complete, and stays.
 */
export async function replaceTables(tx: Db, engine: Engine, folder: string, manifest: Manifest) {
  const later = Object.keys(MIGRATIONS).filter(name => !manifest.migrations.includes(name));
  for (const table of await programTables(tx, engine)) await engine.dropTable(tx, table);
  await migrate(tx, manifest.migrations);
  await engine.inAnyOrder(tx, async () => {
    // A migration may have added rows of its own.
    for (const table of manifest.tables) await anyTable(tx).deleteFrom(table).execute();
    for (const table of manifest.tables) await loadTable(tx, table, folder);
  });
  await migrate(tx, later);
}
