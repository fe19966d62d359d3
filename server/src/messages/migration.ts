import type { Migration } from 'kysely';

export const messagesMigration: Migration = {
  async up() {},
};
