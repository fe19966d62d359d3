import { DEVICE_SOURCES } from '@coachfit/core';
import type { Migration } from 'kysely';
import { oneOf, recordTable } from '../db/schema';

export const devicesMigration: Migration = {
  async up({ schema }) {
    await recordTable(schema, 'deviceLinks')
      .addColumn('source', 'text', oneOf('source', DEVICE_SOURCES))
      .addColumn('status', 'text', oneOf('status', ['linked', 'expired', 'revoked']))
      .addColumn('lastSyncAt', 'text')
      .execute();
  },
};
