import type { Migration } from 'kysely';

export const transferMigration: Migration = {
  async up() {},
};
