import type { Migration } from 'kysely';

export const coachingMigration: Migration = {
  async up() {},
};
