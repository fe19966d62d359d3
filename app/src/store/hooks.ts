import type { Patient, RecordType, User } from '@coachfit/core';
import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from './createStore';
import { selectRecord, selectRecords } from './records/selectors';
import { selectIsCoach, selectPatient, selectUnitSystem, selectUser } from './session/selectors';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Keeps the last value through sign-out, while the screen that reads it is on its way out. */
function usePresent<Value>(select: (state: RootState) => Value | null): Value {
  const value = useAppSelector(select);
  const last = useRef(value);
  last.current = value ?? last.current;
  if (last.current === null) throw new Error('This screen needs a member or an open client.');
  return last.current;
}

export const useUser = (): User => usePresent(selectUser);
/** Whose records the screen shows: the member's own, or the client whom a coach has open. */
export const usePatient = (): Patient => usePresent(selectPatient);
export const useIsCoach = () => useAppSelector(selectIsCoach);
export const useUnitSystem = () => useAppSelector(selectUnitSystem);

export const useRecords = <Type extends RecordType>(type: Type) =>
  useAppSelector(state => selectRecords(state, type));

export const useRecord = <Type extends RecordType>(type: Type, id: string | null | undefined) =>
  useAppSelector(state => selectRecord(state, type, id));
