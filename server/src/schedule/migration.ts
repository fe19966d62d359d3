import type { Migration } from 'kysely';
import { addIndex, oneOf, ownedByUser, recordTable, required } from '../db/schema';

export const scheduleMigration: Migration = {
  async up({ schema }) {
    await recordTable(schema, 'scheduledItems')
      .addColumn('kind', 'text', oneOf('kind', ['workout', 'activity', 'appointment']))
      .addColumn('planDayId', 'text')
      .addColumn('title', 'text', required)
      .addColumn('startsAt', 'text', required)
      .addColumn('durationMin', 'integer', required)
      .addColumn('status', 'text', oneOf('status', ['scheduled', 'done', 'missed', 'cancelled']))
      .addColumn('reminderMin', 'integer', required)
      .execute();
    await addIndex(schema, 'scheduledItems', 'ByStart', ['patientId', 'startsAt']);
    await addIndex(schema, 'workoutLogs', 'ByScheduledItem', ['patientId', 'scheduledItemId']);
    await addIndex(schema, 'scheduledItems', 'ByStatus', ['status', 'startsAt']);

    await schema
      .createTable('pushTokens')
      .addColumn('token', 'text', column => column.notNull().primaryKey())
      .addColumn('sessionId', 'text', column =>
        column.notNull().references('sessions.id').onDelete('cascade'),
      )
      .addColumn('userId', 'text', ownedByUser)
      .addColumn('platform', 'text')
      .addColumn('updatedAt', 'text', required)
      .execute();
    await addIndex(schema, 'pushTokens', 'BySession', ['sessionId']);
  },
};
