import { sql, type Migration } from 'kysely';
import { addIndex, recordTable, required } from '../db/schema';

export const coachingMigration: Migration = {
  async up({ schema }) {
    await recordTable(schema, 'planDrafts').addColumn('content', 'json', required).execute();

    // With these, the client list reads only the end of each history.
    await addIndex(schema, 'measurements', 'BySource', ['patientId', 'source', 'date']);
    await schema
      .createIndex('setLogsBests')
      .on('setLogs')
      .columns(['patientId', 'loggedAt'])
      .where(sql<boolean>`${sql.ref('isPersonalBest')}`)
      .execute();
  },
};
