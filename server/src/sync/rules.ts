import type { RecordData, RecordOf, RecordType, RecordWrite } from '@coachfit/core';
import type { Member } from '../auth/members';
import type { Context } from '../context';
import type { Db } from '../db/database';

/** One write of one patient's records. No other write of theirs runs beside it. */
export interface Batch {
  context: Context;
  /** The writing transaction. Parents from the same write are already in it. */
  tx: Db;
  patient: Member;
}

/** A change that is later than the stored version, and not yet stored. */
export interface Incoming<Type extends RecordType> {
  readonly id: string;
  readonly changedAt: string;
  /** Null for a deletion. A rule may fill in fields, or replace it. */
  data: RecordData<Type> | null;
  readonly stored: RecordOf<Type> | null;
  /** The stored version is a tombstone. */
  readonly wasDeleted: boolean;
  /** Rejects a pushed change alone. A write by the server fails whole, with a 400. */
  refuse(message: string): void;
  /** Drops the change without a word. A device gets the stored version back. */
  ignore(): void;
}

type Rule<Type extends RecordType> = (
  changes: Incoming<Type>[],
  batch: Batch,
) => void | Promise<void>;

export interface RulesOf<Type extends RecordType> {
  /** What a patient may push. Writes by the server skip it. */
  admit?: Rule<Type>;
  /** Checks and derived fields for every write, after all areas have admitted it. */
  prepare?: Rule<Type>;
}

export type RecordRules = { [Type in RecordType]?: RulesOf<Type> };

export interface Written<Type extends RecordType> {
  id: string;
  before: RecordOf<Type> | null;
  after: RecordOf<Type> | null;
}

export interface WrittenBatch extends Batch {
  /** The changes of that type which this area has not been shown yet. */
  changes<Type extends RecordType>(type: Type): Written<Type>[];
  /** Saves or deletes more records as the server. Rules and hooks run for them too. */
  write(writes: RecordWrite[]): Promise<void>;
  /** Stores new derived fields, and sends the records out again with `changedAt` unchanged. */
  reissue<Type extends RecordType>(type: Type, records: RecordOf<Type>[]): Promise<void>;
}
