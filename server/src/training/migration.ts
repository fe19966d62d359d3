import type { Migration } from 'kysely';
import {
  addIndex,
  childOf,
  notNegative,
  oneOf,
  ownedByUser,
  recordTable,
  required,
} from '../db/schema';

export const trainingMigration: Migration = {
  async up({ schema }) {
    await recordTable(schema, 'exercises')
      .addColumn('name', 'text', required)
      .addColumn('metric', 'text', oneOf('metric', ['weight_reps', 'reps', 'duration', 'distance']))
      .addColumn('createdBy', 'text')
      .addColumn('muscleGroup', 'text')
      .addColumn('isAssisted', 'boolean', required)
      .addColumn('usesBarbell', 'boolean', required)
      .addColumn('archived', 'boolean', required)
      .execute();

    await recordTable(schema, 'plans')
      .addColumn('name', 'text', required)
      .addColumn('coachId', 'text', required)
      .addColumn('startDate', 'text', required)
      .addColumn('status', 'text', oneOf('status', ['draft', 'active', 'archived']))
      .execute();

    await recordTable(schema, 'planDays')
      .addColumn('planId', 'text', required)
      .addColumn('weekIndex', 'integer', required)
      .addColumn('dayIndex', 'integer', required)
      .addColumn('title', 'text', required)
      .addColumn('archived', 'boolean', required)
      .$call(childOf('plans', 'planId'))
      .execute();
    await addIndex(schema, 'planDays', 'ByPlan', ['patientId', 'planId']);

    await recordTable(schema, 'planItems')
      .addColumn('planDayId', 'text', required)
      .addColumn('exerciseId', 'text', required)
      .addColumn('order', 'integer', required)
      .addColumn('targetSets', 'integer', required)
      .addColumn('targetReps', 'integer', notNegative('targetReps'))
      .addColumn('targetLoadKg', 'double precision', notNegative('targetLoadKg'))
      .addColumn('targetSeconds', 'double precision', notNegative('targetSeconds'))
      .addColumn('targetDistanceM', 'double precision', notNegative('targetDistanceM'))
      .addColumn('restSeconds', 'integer', notNegative('restSeconds'))
      .addColumn('cue', 'text')
      .$call(childOf('planDays', 'planDayId'))
      .execute();
    await addIndex(schema, 'planItems', 'ByDay', ['patientId', 'planDayId']);

    await recordTable(schema, 'workoutLogs')
      .addColumn('planDayId', 'text')
      .addColumn('scheduledItemId', 'text')
      .addColumn('startedAt', 'text', required)
      .addColumn('endedAt', 'text')
      .addColumn('status', 'text', oneOf('status', ['draft', 'completed']))
      .addColumn('date', 'text')
      .addColumn('title', 'text')
      .addColumn('exercises', 'json', required)
      .addColumn('note', 'text')
      .addColumn('effort', 'integer')
      .addColumn('hadPain', 'boolean', required)
      .addColumn('painNote', 'text')
      .execute();
    await addIndex(schema, 'workoutLogs', 'ByStart', ['patientId', 'startedAt']);

    await recordTable(schema, 'setLogs')
      .addColumn('workoutLogId', 'text', required)
      .addColumn('exerciseId', 'text', required)
      .addColumn('listing', 'integer')
      .addColumn('setIndex', 'integer', required)
      .addColumn('reps', 'integer', notNegative('reps'))
      .addColumn('loadKg', 'double precision', notNegative('loadKg'))
      .addColumn('seconds', 'double precision', notNegative('seconds'))
      .addColumn('distanceM', 'double precision', notNegative('distanceM'))
      .addColumn('isWarmup', 'boolean', required)
      .addColumn('isPersonalBest', 'boolean', required)
      .addColumn('loggedAt', 'text')
      .$call(childOf('workoutLogs', 'workoutLogId'))
      .execute();
    await addIndex(schema, 'setLogs', 'ByWorkout', ['patientId', 'workoutLogId']);
    await addIndex(schema, 'setLogs', 'ByExercise', ['patientId', 'exerciseId']);

    const kinds = ['max_load', 'est_1rm', 'max_reps', 'longest', 'fastest'];
    await schema
      .createTable('personalBests')
      .addColumn('patientId', 'text', ownedByUser)
      .addColumn('exerciseId', 'text', required)
      .addColumn('kind', 'text', oneOf('kind', kinds))
      .addColumn('value', 'double precision', required)
      .addColumn('setLogId', 'text', required)
      .addColumn('achievedAt', 'text', required)
      .addPrimaryKeyConstraint('personalBestsKey', ['patientId', 'exerciseId', 'kind'])
      .execute();

    await schema
      .createTable('bestsStates')
      .addColumn('patientId', 'text', ownedByUser)
      .addColumn('exerciseId', 'text', required)
      .addColumn('state', 'json', required)
      .addPrimaryKeyConstraint('bestsStatesKey', ['patientId', 'exerciseId'])
      .execute();

    await schema
      .createTable('postponedReplays')
      .addColumn('patientId', 'text', ownedByUser)
      .addColumn('exerciseId', 'text', required)
      .addPrimaryKeyConstraint('postponedReplaysKey', ['patientId', 'exerciseId'])
      .execute();
  },
};
