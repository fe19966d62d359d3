import { catalogueExercise, dayAt, exerciseSchema, setProblem } from '@coachfit/core';
import type { Batch, RecordRules } from '../sync/rules';
import { findExercises } from './exercises';
import { readStarts } from './queries';

const UNKNOWN_EXERCISE = 'We could not find that exercise.';

const hasSets = async ({ tx, patient }: Batch, exerciseId: string): Promise<boolean> =>
  Boolean(
    await tx
      .selectFrom('setLogs')
      .select('id')
      .where('patientId', '=', patient.id)
      .where('exerciseId', '=', exerciseId)
      .limit(1)
      .executeTakeFirst(),
  );

export const trainingRules: RecordRules = {
  exercise: {
    async admit(changes, batch) {
      for (const { id, data, stored, refuse } of changes) {
        if (catalogueExercise(id) || (stored && stored.createdBy !== batch.patient.id)) {
          refuse('Only exercises that you added can be changed.');
        } else if (data && stored && data.metric !== stored.metric && (await hasSets(batch, id))) {
          refuse('That exercise has sets logged, so how it is measured cannot change.');
        } else if (data) {
          data.createdBy = batch.patient.id;
        }
      }
    },
    prepare(changes) {
      // A workout on a phone with no signal may still use it.
      for (const change of changes) {
        if (!change.data && change.stored) {
          change.data = { ...exerciseSchema.parse(change.stored), archived: true };
        }
      }
    },
  },

  planItem: {
    async prepare(changes, batch) {
      const ids = changes.flatMap(({ data }) => data?.exerciseId ?? []);
      const exercises = await findExercises(batch, ids);
      for (const { data, refuse } of changes) {
        if (data && !exercises.has(data.exerciseId)) refuse(UNKNOWN_EXERCISE);
      }
    },
  },

  workoutLog: {
    prepare(changes, { patient }) {
      for (const { data, stored } of changes) {
        if (!data) continue;
        const keptDate = stored?.startedAt === data.startedAt ? stored.date : null;
        data.date ??= keptDate ?? dayAt(data.startedAt, patient.timeZone);
      }
    },
  },

  setLog: {
    async prepare(changes, batch) {
      const sets = changes.flatMap(({ data }) => data ?? []);
      const exerciseIds = sets.map(set => set.exerciseId);
      const exercises = await findExercises(batch, exerciseIds);
      const starts = await readStarts(batch.tx, batch.patient.id, sets);

      for (const { data, stored, refuse } of changes) {
        if (!data) continue;
        const exercise = exercises.get(data.exerciseId);
        const startedAt = starts.get(data.workoutLogId);
        const problem = exercise ? setProblem(exercise, data) : UNKNOWN_EXERCISE;
        if (!startedAt) {
          refuse('We could not find the workout for that set. It may have been deleted.');
        } else if (problem) {
          refuse(problem);
        } else {
          data.loggedAt ??= stored?.loggedAt ?? startedAt;
          // Judged once the whole write is stored.
          data.isPersonalBest = stored?.isPersonalBest ?? false;
        }
      }
    },
  },
};
