import type { Patient, UnitSystem } from '@coachfit/core';
import type { RootState } from '../createStore';

export const selectUser = (state: RootState) => state.session.user;

export const selectIsCoach = (state: RootState): boolean => state.session.user?.role === 'coach';

/** Whose records the screens show: the member's own, or the client whom a coach has open. */
export const selectPatient = (state: RootState): Patient | null =>
  selectIsCoach(state) ? state.session.client : state.session.user;

export const selectPatientId = (state: RootState): string | null =>
  selectPatient(state)?.id ?? null;

/** Always the viewer's own units, also when a coach looks at a client. */
export const selectUnitSystem = (state: RootState): UnitSystem =>
  state.session.user?.unitSystem ?? 'metric';
