import type { Patient, User } from '@coachfit/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { recordsDropped } from '../records/recordsSlice';

export type SignOutReason = 'asked' | 'sessionEnded' | 'accountDeleted';

interface SessionState {
  status: 'starting' | 'ready' | 'unreadable' | 'replaced';
  user: User | null;
  /** The client whose records a coach has open. */
  client: Patient | null;
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = {
  status: 'starting',
  user: null,
  client: null,
  signOutReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (_state, { payload: user }: PayloadAction<User | null>) => ({
      ...initialState,
      status: 'ready' as const,
      user,
    }),
    sessionHalted(state, { payload }: PayloadAction<'unreadable' | 'replaced'>) {
      state.status = payload;
    },
    profileChanged(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    clientOpened(state, { payload: client }: PayloadAction<Patient>) {
      state.client = client;
    },
    clientsListed(state, { payload: clients }: PayloadAction<Patient[]>) {
      state.client = clients.find(({ id }) => id === state.client?.id) ?? state.client;
    },
    signedOut: (_state, { payload: signOutReason }: PayloadAction<SignOutReason>) => ({
      ...initialState,
      status: 'ready' as const,
      signOutReason,
    }),
  },
  extraReducers: builder =>
    builder.addCase(recordsDropped, (state, { payload: patientId }) => {
      if (state.client?.id === patientId) state.client = null;
    }),
});

export const {
  sessionOpened,
  sessionHalted,
  profileChanged,
  clientOpened,
  clientsListed,
  signedOut,
} = sessionSlice.actions;
