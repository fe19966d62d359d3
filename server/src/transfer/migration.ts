import { importKindField } from '@coachfit/core';
import type { Migration } from 'kysely';
import { addIndex, oneOf, ownedByUser, required } from '../db/schema';

export const transferMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('imports')
      .addColumn('id', 'text', column => column.notNull().primaryKey())
      .addColumn('patientId', 'text', ownedByUser)
      .addColumn('kind', 'text', oneOf('kind', importKindField.options))
      .addColumn('fileName', 'text')
      .addColumn('createdAt', 'text', required)
      .addColumn('added', 'integer', required)
      .addColumn('total', 'integer', required)
      .addColumn('matches', 'json', required)
      .execute();
    await addIndex(schema, 'imports', 'ByPatient', ['patientId', 'createdAt']);

    await schema
      .createTable('importedRecords')
      .addColumn('patientId', 'text', ownedByUser)
      .addColumn('recordId', 'text', required)
      .addColumn('type', 'text', oneOf('type', ['exercise', 'workoutLog', 'setLog', 'measurement']))
      .addColumn('importId', 'text', column => column.references('imports.id').onDelete('set null'))
      .addColumn('day', 'text', required)
      .addColumn('fingerprint', 'text')
      .addPrimaryKeyConstraint('importedRecordsKey', ['patientId', 'recordId'])
      .execute();
    await addIndex(schema, 'importedRecords', 'ByDay', ['patientId', 'type', 'day']);
    await addIndex(schema, 'importedRecords', 'ByImport', ['importId']);
  },
};
