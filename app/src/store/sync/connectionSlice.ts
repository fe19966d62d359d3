import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Reach } from '../../services/errors';

interface ConnectionState {
  /** How the last call to the server went. */
  reach: Reach;
  /** Why the last sync failed although the server could be reached. */
  syncProblem: string | null;
}

const initialState: ConnectionState = { reach: 'answered', syncProblem: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachChanged(state, { payload }: PayloadAction<Reach>) {
      state.reach = payload;
    },
    syncEnded(state, { payload: problem }: PayloadAction<string | null>) {
      state.syncProblem = problem;
    },
  },
  selectors: {
    selectReach: state => state.reach,
    selectIsOffline: state => state.reach !== 'answered',
    selectSyncProblem: state => state.syncProblem,
  },
});

export const { reachChanged, syncEnded } = connectionSlice.actions;
export const { selectReach, selectIsOffline, selectSyncProblem } = connectionSlice.selectors;
