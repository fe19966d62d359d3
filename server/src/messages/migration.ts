import type { ColumnDefinitionBuilder, Migration } from 'kysely';
import { addIndex, outlivesUser, required } from '../db/schema';

const counter = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

export const messagesMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('threads')
      .addColumn('id', 'text', column => column.notNull().primaryKey())
      .addColumn('patientId', 'text', outlivesUser)
      .addColumn('coachId', 'text', outlivesUser)
      .addColumn('lastPosition', 'integer', counter)
      .addColumn('patientReadUpTo', 'integer', counter)
      .addColumn('coachReadUpTo', 'integer', counter)
      .addUniqueConstraint('threadsOnePerPair', ['patientId', 'coachId'])
      .execute();
    await addIndex(schema, 'threads', 'ByCoach', ['coachId']);

    await schema
      .createTable('messages')
      .addColumn('id', 'text', column => column.notNull().primaryKey())
      .addColumn('threadId', 'text', column =>
        column.notNull().references('threads.id').onDelete('cascade'),
      )
      .addColumn('position', 'integer', required)
      .addColumn('senderId', 'text', outlivesUser)
      .addColumn('fromPatient', 'boolean', required)
      .addColumn('clientId', 'text', required)
      .addColumn('body', 'text')
      .addColumn('imageKey', 'text')
      .addColumn('sentAt', 'text', required)
      .addUniqueConstraint('messagesInOrder', ['threadId', 'position'])
      .addUniqueConstraint('messagesSentOnce', ['senderId', 'clientId'])
      .execute();
    await addIndex(schema, 'messages', 'ByImage', ['imageKey']);
  },
};
