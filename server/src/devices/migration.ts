import { DEVICE_SOURCES, PROVIDER_SOURCES } from '@coachfit/core';
import type { Migration } from 'kysely';
import { addIndex, oneOf, ownedByUser, recordTable, required, type Schema } from '../db/schema';

const accessTable = (schema: Schema, name: string) =>
  schema
    .createTable(name)
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('source', 'text', oneOf('source', PROVIDER_SOURCES))
    .addColumn('accountKey', 'text', required)
    .addColumn('credentials', 'text', required)
    .addColumn('dueAt', 'text', required)
    .addColumn('failures', 'integer', required);

export const devicesMigration: Migration = {
  async up({ schema }) {
    await recordTable(schema, 'deviceLinks')
      .addColumn('source', 'text', oneOf('source', DEVICE_SOURCES))
      .addColumn('status', 'text', oneOf('status', ['linked', 'expired', 'revoked']))
      .addColumn('lastSyncAt', 'text')
      .execute();

    await schema
      .createTable('deviceLinkAttempts')
      .addColumn('stateHash', 'text', column => column.primaryKey())
      .addColumn('patientId', 'text', ownedByUser)
      .addColumn('source', 'text', oneOf('source', PROVIDER_SOURCES))
      .addColumn('redirectUri', 'text', required)
      .addColumn('expiresAt', 'text', required)
      .execute();

    await accessTable(schema, 'deviceGrants')
      .addColumn('patientId', 'text', ownedByUser)
      .addColumn('cursor', 'text')
      .addColumn('rereadFrom', 'text')
      .addColumn('prompts', 'integer', required)
      .addColumn('isSubscribed', 'boolean', required)
      .addColumn('leasedUntil', 'text', required)
      .addUniqueConstraint('deviceGrantsOnePerSource', ['patientId', 'source'])
      .execute();
    await addIndex(schema, 'deviceGrants', 'ByAccount', ['accountKey']);
    await addIndex(schema, 'deviceGrants', 'ByDueTime', ['source', 'dueAt']);

    await accessTable(schema, 'deviceRevocations').execute();
  },
};
