import { randomUUID } from 'node:crypto';
import type { Migration } from 'kysely';
import { addIndex, ownedByUser, required } from '../db/schema';

export const syncMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('recordVersions')
      .addColumn('patientId', 'text', ownedByUser)
      .addColumn('id', 'text', required)
      .addColumn('type', 'text', required)
      .addColumn('changedAt', 'text', required)
      .addColumn('deviceId', 'text', required)
      .addColumn('revision', 'bigint', required)
      // With the type ahead of the id, SQLite would read a feed page through this key.
      .addPrimaryKeyConstraint('recordVersionsKey', ['patientId', 'id', 'type'])
      .execute();
    await addIndex(db.schema, 'recordVersions', 'Feed', ['patientId', 'revision']);

    await db.schema.createTable('syncEpoch').addColumn('epoch', 'text', required).execute();
    await db.insertInto('syncEpoch').values({ epoch: randomUUID() }).execute();
  },
};
