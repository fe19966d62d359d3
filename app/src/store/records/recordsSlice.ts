import type { RecordType } from '@coachfit/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { ReplicaSnapshot } from './Replica';
import { parseShardKey, type Shard } from './storedRecord';

export type ShardsByMonth = Readonly<Record<string, Shard>>;

export interface PatientRecords extends Omit<ReplicaSnapshot, 'changedShards'> {
  shards: Partial<Record<RecordType, ShardsByMonth>>;
}

/** By patient id: a patient's own records, or those of the clients a coach has opened. */
type RecordsState = Readonly<Record<string, PatientRecords>>;

const initialState: RecordsState = {};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged(state, action: PayloadAction<ReplicaSnapshot & { patientId: string }>) {
      const { patientId, changedShards, ...status } = action.payload;
      // Built from the plain state, since a draft would wrap every month that it copies.
      const before = original(state) as RecordsState;
      const shards = { ...before[patientId]?.shards };
      for (const [key, shard] of changedShards) {
        const { type, month } = parseShardKey(key);
        shards[type] = { ...shards[type], [month]: shard };
      }
      return { ...before, [patientId]: { ...status, shards } };
    },
    recordsDropped(state, { payload: patientId }: PayloadAction<string>) {
      delete state[patientId];
    },
  },
});

export const { recordsChanged, recordsDropped } = recordsSlice.actions;
