import type { Migration } from 'kysely';
import { addIndex, oneOf, ownedByUser, required } from '../db/schema';

export const authMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('users')
      .addColumn('id', 'text', column => column.notNull().primaryKey())
      .addColumn('role', 'text', oneOf('role', ['patient', 'coach']))
      .addColumn('email', 'text', column => column.notNull().unique())
      .addColumn('displayName', 'text', required)
      .addColumn('unitSystem', 'text', oneOf('unitSystem', ['metric', 'imperial']))
      .addColumn('birthYear', 'integer')
      .addColumn('heightCm', 'double precision')
      .addColumn('timeZone', 'text', required)
      .addColumn('hasSignedIn', 'boolean', required)
      .addColumn('onboarded', 'boolean', required)
      .addColumn('reminderMin', 'integer', required)
      .addColumn('notifyWorkouts', 'boolean', required)
      .addColumn('notifyActivities', 'boolean', required)
      .addColumn('notifyAppointments', 'boolean', required)
      .addColumn('notifyMessages', 'boolean', required)
      .addColumn('coachId', 'text', column => column.references('users.id').onDelete('set null'))
      .addColumn('createdAt', 'text', required)
      .addColumn('endedAt', 'text')
      .addColumn('deletedAt', 'text')
      .addColumn('revision', 'bigint', column => column.notNull().defaultTo(0))
      .execute();
    await addIndex(schema, 'users', 'ByCoach', ['coachId']);

    await schema
      .createTable('signInStates')
      .addColumn('userId', 'text', column => ownedByUser(column).primaryKey())
      .addColumn('codeHash', 'text')
      .addColumn('codeExpiresAt', 'text')
      .addColumn('triesLeft', 'integer', column => column.notNull().defaultTo(0))
      .addColumn('codeRequests', 'json', required)
      .addColumn('wrongGuesses', 'json', required)
      .execute();

    await schema
      .createTable('sessions')
      .addColumn('id', 'text', column => column.notNull().primaryKey())
      .addColumn('userId', 'text', ownedByUser)
      .addColumn('generation', 'integer', required)
      .addColumn('expiresAt', 'text', required)
      .execute();
    await addIndex(schema, 'sessions', 'ByUser', ['userId']);
  },
};
