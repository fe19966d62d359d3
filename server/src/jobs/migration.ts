import type { Migration } from 'kysely';
import { required } from '../db/schema';

export const jobsMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('jobLeases')
      .addColumn('name', 'text', column => column.notNull().primaryKey())
      .addColumn('dueAt', 'text', required)
      .execute();
  },
};
