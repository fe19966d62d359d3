import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely } from 'kysely';

// The building blocks of migrations. Days and instants are `text`, real numbers are
// `double precision`, and `boolean` and `json` columns read back alike on both databases.

export type Schema = Kysely<unknown>['schema'];

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

/** A row that goes when the member it names is erased. */
export const ownedByUser = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');

/** A row that stays, without the name, when that member is erased. */
export const outlivesUser = (column: ColumnDefinitionBuilder) =>
  column.references('users.id').onDelete('set null');

/** A required column that holds one of `values`. */
export const oneOf =
  (name: string, values: readonly string[]) => (column: ColumnDefinitionBuilder) =>
    column.notNull().check(sql`${sql.ref(name)} in (${sql.join(values.map(sql.lit))})`);

export const notNegative = (name: string) => (column: ColumnDefinitionBuilder) =>
  column.check(sql`${sql.ref(name)} >= 0`);

/** The table of a synced record type. Add one column for each field of the type's schema. */
export const recordTable = (schema: Schema, name: string): CreateTableBuilder<string, string> =>
  schema
    .createTable(name)
    .addColumn('patientId', 'text', ownedByUser)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint(`${name}Key`, ['patientId', 'id']);

/** Ties a record to its parent. Checked at commit, so a hook can still delete the children. */
export const childOf =
  (parent: string, column: string) => (table: CreateTableBuilder<string, string>) =>
    table.addForeignKeyConstraint(
      `${column}Exists`,
      ['patientId', column],
      parent,
      ['patientId', 'id'],
      key => key.deferrable().initiallyDeferred(),
    );

export const addIndex = (schema: Schema, table: string, name: string, columns: string[]) =>
  schema.createIndex(`${table}${name}`).on(table).columns(columns).execute();
