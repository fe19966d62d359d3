import { bestsReplySchema, MINUTE_MS } from '@coachfit/core';
import type { Area } from '../area';
import { patientParams } from '../http/access';
import type { WrittenBatch } from '../sync/rules';
import { seedTraining } from './demo/seed';
import { copyPlannedExercises } from './exercises';
import { keepBests } from './keepBests';
import { replayPostponed } from './postponedReplays';
import { readBests, readSetsOfWorkouts } from './queries';
import { trainingRules } from './rules';

async function deleteOrphanedSets(batch: WrittenBatch): Promise<void> {
  const deletedIds = batch.changes('workoutLog').flatMap(({ id, after }) => (after ? [] : id));
  const sets = await readSetsOfWorkouts(batch.tx, batch.patient.id, deletedIds);
  await batch.write(sets.map(({ id }) => ({ type: 'setLog', id, data: null })));
}

export const training: Area = {
  rules: trainingRules,
  async afterWrite(batch) {
    await copyPlannedExercises(batch);
    await deleteOrphanedSets(batch);
    await keepBests(batch);
  },
  routes(api, { db }) {
    api.get(
      '/patients/:id/bests',
      {
        config: { access: 'patientOrTheirCoach' },
        schema: { params: patientParams, response: { 200: bestsReplySchema } },
      },
      async ({ patient }) => ({ bests: await readBests(db, patient.id) }),
    );
  },
  // An import finishes its own replays. This is for one whose server stopped first.
  jobs: [{ name: 'replay-bests', everyMs: MINUTE_MS, run: context => replayPostponed(context) }],
  seedDemo: seedTraining,
};
