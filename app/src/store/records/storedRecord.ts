import { RECORD_KINDS, type RecordKind, type RecordOf, type RecordType } from '@coachfit/core';

/** A record on the phone. Its `unsent` mark is its outbox entry, so the two are saved together. */
export interface StoredRecord<Type extends RecordType = RecordType> {
  id: string;
  changedAt: string;
  /** Null once deleted. The deletion is kept so that an undo is stamped after it. */
  value: RecordOf<Type> | null;
  unsent?: true;
}

/** One month of one type: the unit in which records are stored, loaded and indexed. */
export type Shard<Type extends RecordType = RecordType> = readonly StoredRecord<Type>[];

/** An edit that the server refused, kept with what was typed until the patient deals with it. */
export interface RefusedEdit<Type extends RecordType = RecordType> {
  type: Type;
  id: string;
  message: string;
  typed: RecordOf<Type> | null;
}

/** Puts a record in place, or forgets it altogether when `stored` is null. */
export interface RecordUpdate {
  type: RecordType;
  id: string;
  stored: StoredRecord | null;
}

export const UNDATED = 'undated';

export const recordKey = (type: string, id: string) => `${type}/${id}`;

export function monthOf(type: RecordType, value: RecordOf<RecordType>): string {
  const kind: RecordKind = RECORD_KINDS[type];
  return kind.filedUnder?.(value)?.slice(0, 7) ?? UNDATED;
}

export const shardKey = (type: RecordType, month: string) => `${type}/${month}`;

export function parseShardKey(key: string): { type: RecordType; month: string } {
  const [type, month = UNDATED] = key.split('/');
  return { type: type as RecordType, month };
}
