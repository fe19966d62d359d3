import type { Migration } from 'kysely';

export const accountMigration: Migration = {
  async up() {},
};
