import { sql, type Migration } from 'kysely';
import { addIndex } from '../db/schema';

export const coachingMigration: Migration = {
  async up({ schema }) {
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
