import type { RecordOf, RecordType, Version } from '@coachfit/core';
import type { ColumnType } from 'kysely';

/** A record type's table is its plural: `setLogs`, `foodEntries`. */
export type TableOf<Type extends RecordType> = Type extends `${infer Stem}ry`
  ? `${Stem}ries`
  : `${Type}s`;

export const tableOf = (type: RecordType): string => `${type.replace(/ry$/, 'rie')}s`;

/** Records are read like any table, but written only through `writeRecords`. */
type ReadOnlyTable<Row> = { [Field in keyof Row]: ColumnType<Row[Field], never, never> };
type RecordTables = { [Type in RecordType as TableOf<Type>]: ReadOnlyTable<RecordOf<Type>> };

export interface SyncTables extends RecordTables {
  /** One row for each record ever written. With no row in the type's table, it is a tombstone. */
  recordVersions: Version & { patientId: string; type: RecordType; id: string; revision: number };
  /** One row. A new epoch makes every device start its feed again. */
  syncEpoch: { epoch: string };
}
