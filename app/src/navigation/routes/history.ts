import type { ScreenTable } from '../screenTable';

export type HistoryRoutes = {
  PastWorkout: { workoutId: string };
  ExerciseHistory: { exerciseId: string };
};

export const historyScreens: ScreenTable<HistoryRoutes> = {
  PastWorkout: { component: () => null }, // SLOT
  ExerciseHistory: { component: () => null }, // SLOT
};
