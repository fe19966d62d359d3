import type { RootState } from '../createStore';
import { defineKeptValue } from '../keptValues';
import type { EnteredSet } from './workouts';

export type Unlogged = Partial<EnteredSet>;

interface Kept {
  workoutId: string | null;
  byEntry: Record<string, Unlogged | undefined>;
}

/** Values entered for a next set that is not logged yet, in the workout last worked on. */
const unlogged = defineKeptValue<Kept>('unloggedValues', { workoutId: null, byEntry: {} });

const entriesIn = (kept: Kept, workoutId: string) =>
  kept.workoutId === workoutId ? kept.byEntry : {};

export const selectUnlogged = (state: RootState, workoutId: string, entryKey: string) =>
  entriesIn(unlogged.select(state), workoutId)[entryKey];

export const keepUnlogged = (workoutId: string, entryKey: string, values: Unlogged | undefined) =>
  unlogged.update(kept => ({
    workoutId,
    byEntry: { ...entriesIn(kept, workoutId), [entryKey]: values },
  }));
