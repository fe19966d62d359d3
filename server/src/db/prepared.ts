import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './database';
import { toColumn, type Row } from './rows';

// Building and compiling a query takes longer than SQLite takes to run it. The queries of every
// sync are therefore built once, around stand-ins for their values: a builder may pass its
// arguments on to the query, but never look into them.

/** Each length of a list has a statement of its own, so this also bounds how many are kept. */
const ITEMS_PER_STATEMENT = 100;

class StandIn {
  constructor(
    readonly at: number,
    readonly field?: string,
  ) {}
}

/** Keeps a query's statements for each database apart, since their SQL differs. */
function statementCache<Result>() {
  const byDatabase = new WeakMap<DialectAdapter, CompiledQuery<Result>[]>();
  return (db: Db, length: number, build: () => Compilable<Result>) => {
    const { adapter } = db.getExecutor();
    const byLength = byDatabase.get(adapter) ?? [];
    byDatabase.set(adapter, byLength);
    return (byLength[length] ??= build().compile());
  };
}

async function run<Result>(db: Db, query: CompiledQuery<Result>, values: unknown[]) {
  const parameters = query.parameters.map(parameter => {
    if (!(parameter instanceof StandIn)) return parameter;
    const value = values[parameter.at];
    return parameter.field ? toColumn((value as Row)[parameter.field]) : value;
  });
  return (await db.executeQuery<Result>({ ...query, parameters })).rows;
}

export function prepared<Values extends (string | number)[], Result>(
  build: (db: Db, ...values: Values) => Compilable<Result>,
): (db: Db, ...values: Values) => Promise<Result[]> {
  const statement = statementCache<Result>();
  return (db, ...values) => {
    const query = statement(db, values.length, () =>
      build(db, ...(values.map((_, at) => new StandIn(at)) as unknown as Values)),
    );
    return run(db, query, values);
  };
}

/** Stands in for a key, or for a row with whatever fields are read from it. */
const standInFor = <Item>(item: Item, at: number) =>
  (typeof item === 'string'
    ? new StandIn(at)
    : new Proxy({}, { get: (_, field: string) => new StandIn(at, field) })) as Item;

/** A query about any number of one patient's keys or rows. With none, nothing is run. */
export function preparedForList<Item extends string | object, Result>(
  build: (db: Db, patientId: string, items: Item[]) => Compilable<Result>,
): (db: Db, patientId: string, items: Iterable<Item>) => Promise<Result[]> {
  const statement = statementCache<Result>();
  return async (db, patientId, items) => {
    const waiting = [...new Set(items)];
    let rows: Result[] = [];
    while (waiting.length > 0) {
      const some = waiting.splice(0, ITEMS_PER_STATEMENT);
      const query = statement(db, some.length, () =>
        build(db, standInFor(patientId, some.length), some.map(standInFor)),
      );
      rows = rows.concat(await run(db, query, [...some, patientId]));
    }
    return rows;
  };
}
