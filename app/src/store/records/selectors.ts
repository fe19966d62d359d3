import { groupBy, type RecordOf, type RecordType } from '@coachfit/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { memoizeList } from '../../utils/memoizeList';
import type { RootState } from '../createStore';
import { selectPatientId } from '../session/selectors';
import type { PatientRecords, ShardsByMonth } from './recordsSlice';
import { recordKey, type RefusedEdit, type Shard } from './storedRecord';

// Everything here reads the patient in view: the member, or the client whom a coach has open.
// Work is memoised per shard, so after a write only the changed month is looked at again.

const NO_SHARDS: ShardsByMonth = {};
const NONE: readonly never[] = Object.freeze([]);

const selectPatientRecords = (state: RootState): PatientRecords | undefined =>
  state.records[selectPatientId(state) ?? ''];

const selectShards = (state: RootState, type: RecordType) =>
  selectPatientRecords(state)?.shards[type] ?? NO_SHARDS;

const valuesOf = weakMapMemoize((shard: Shard): readonly { id: string }[] =>
  shard.map(({ value }) => value).filter(value => value !== null),
);
const indexOf = weakMapMemoize(
  (shard: Shard) => new Map(valuesOf(shard).map(value => [value.id, value])),
);
const oldestFirst = weakMapMemoize((shards: ShardsByMonth) =>
  Object.keys(shards)
    .sort()
    .map(month => shards[month] ?? NONE),
);
const newestFirst = weakMapMemoize((shards: ShardsByMonth) => [...oldestFirst(shards)].reverse());
const allButNewest = memoizeList((shards: ShardsByMonth) => oldestFirst(shards).slice(0, -1));
const allValuesOf = weakMapMemoize((shards: ShardsByMonth): readonly { id: string }[] =>
  Object.values(shards).flatMap(shard => valuesOf(shard)),
);

/** Every record of a type, in no order. The array stays the same until one of them changes. */
export const selectRecords = <Type extends RecordType>(state: RootState, type: Type) =>
  allValuesOf(selectShards(state, type)) as readonly RecordOf<Type>[];

export function selectRecord<Type extends RecordType>(
  state: RootState,
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  if (!id) return undefined;
  for (const shard of newestFirst(selectShards(state, type))) {
    const value = indexOf(shard).get(id);
    if (value) return value as RecordOf<Type>;
  }
  return undefined;
}

/**
 * Makes a selector for the records that share a key, such as one exercise's sets. A group stays
 * the same array until one of its own records changes, and a record of today joins at its end.
 */
export function createRecordIndex<Type extends RecordType>(
  type: Type,
  keyOf: (record: RecordOf<Type>) => string | null,
): (state: RootState, key: string) => readonly RecordOf<Type>[] {
  type Group = readonly RecordOf<Type>[];
  const groupsOf = weakMapMemoize((shard: Shard) =>
    groupBy(valuesOf(shard) as RecordOf<Type>[], keyOf),
  );
  const partIn = (shard: Shard, key: string): Group => groupsOf(shard).get(key) ?? NONE;
  // In two parts, so that a write today costs nothing for the years before.
  const earlierPart = memoizeList((shards: readonly Shard[], key: string) =>
    (NONE as Group).concat(...shards.map(shard => partIn(shard, key))),
  );
  const newestPart = memoizeList(partIn);
  const joined = memoizeList((earlier: Group, newest: Group) => earlier.concat(newest));
  const groupOf = weakMapMemoize((shards: ShardsByMonth, key: string) =>
    joined(earlierPart(allButNewest(shards), key), newestPart(newestFirst(shards)[0] ?? NONE, key)),
  );
  return (state, key) => groupOf(selectShards(state, type), key);
}

/** False until the older months are in memory and the first pull has finished. */
export function selectHistoryReady(state: RootState): boolean {
  const records = selectPatientRecords(state);
  return records !== undefined && records.historyLoaded && records.caughtUp;
}

/** False while the first pull is under way, when an empty list would be a false one. */
export const selectCaughtUp = (state: RootState): boolean =>
  selectPatientRecords(state)?.caughtUp ?? false;

export const selectIsUnsent = (state: RootState, type: RecordType, id: string): boolean =>
  selectPatientRecords(state)?.unsent[recordKey(type, id)] ?? false;

const countOf = weakMapMemoize((marks: object) => Object.keys(marks).length);

export const selectUnsentCount = (state: RootState): number =>
  countOf(selectPatientRecords(state)?.unsent ?? NO_SHARDS);

export const selectRefusedEdits = (state: RootState): readonly RefusedEdit[] =>
  selectPatientRecords(state)?.refused ?? NONE;
