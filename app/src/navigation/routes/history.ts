import { BestsTimelineScreen } from '../../screens/history/BestsTimelineScreen';
import { ExerciseHistoryScreen } from '../../screens/history/ExerciseHistoryScreen';
import { PastWorkoutScreen } from '../../screens/history/PastWorkoutScreen';
import type { ScreenTable } from '../screenTable';

export type HistoryRoutes = {
  PastWorkout: { workoutId: string };
  ExerciseHistory: { exerciseId: string };
  BestsTimeline: undefined;
};

export const historyScreens: ScreenTable<HistoryRoutes> = {
  PastWorkout: { component: PastWorkoutScreen },
  ExerciseHistory: { component: ExerciseHistoryScreen },
  BestsTimeline: { component: BestsTimelineScreen },
};
