import type { Migration } from 'kysely';

export const communityMigration: Migration = {
  async up() {},
};
