import type { BestsState, PersonalBest } from '@coachfit/core';
import type { ColumnType } from 'kysely';

export interface TrainingTables {
  personalBests: PersonalBest;
  /** Where the bests rule stands for each exercise, so that new sets need no history. */
  bestsStates: {
    patientId: string;
    exerciseId: string;
    state: ColumnType<BestsState, string, string>;
  };
  /** Exercises whose bests are behind their sets until an import or its undo has ended. */
  postponedReplays: { patientId: string; exerciseId: string };
}
