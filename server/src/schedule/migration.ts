import type { Migration } from 'kysely';
import { addIndex, oneOf, recordTable, required } from '../db/schema';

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
  },
};
