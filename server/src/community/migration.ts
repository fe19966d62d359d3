import type { ColumnDefinitionBuilder, Migration } from 'kysely';
import { addIndex, oneOf, ownedByUser, required, type Schema } from '../db/schema';

const ofPost = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('posts.id').onDelete('cascade');

const writingTable = (schema: Schema, name: string) =>
  schema
    .createTable(name)
    .addColumn('id', 'text', column => column.notNull().primaryKey())
    .addColumn('authorId', 'text', ownedByUser)
    .addColumn('clientId', 'text')
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint(`${name}WrittenOnce`, ['authorId', 'clientId']);

export const communityMigration: Migration = {
  async up({ schema }) {
    await writingTable(schema, 'posts')
      .addColumn('imageKey', 'text')
      .addColumn('hidden', 'boolean', required)
      .execute();
    await addIndex(schema, 'posts', 'ByTime', ['createdAt', 'id']);
    await addIndex(schema, 'posts', 'ByImage', ['imageKey']);

    await writingTable(schema, 'comments').addColumn('postId', 'text', ofPost).execute();
    await addIndex(schema, 'comments', 'ByPost', ['postId', 'createdAt']);

    await schema
      .createTable('likes')
      .addColumn('postId', 'text', ofPost)
      .addColumn('userId', 'text', ownedByUser)
      .addPrimaryKeyConstraint('likesKey', ['postId', 'userId'])
      .execute();

    await schema
      .createTable('reports')
      .addColumn('id', 'text', column => column.notNull().primaryKey())
      .addColumn('postId', 'text', ofPost)
      .addColumn('reporterId', 'text', ownedByUser)
      .addColumn('reason', 'text', required)
      .addColumn('status', 'text', oneOf('status', ['open', 'resolved']))
      .addUniqueConstraint('reportsOnePerMember', ['postId', 'reporterId'])
      .execute();
    await addIndex(schema, 'reports', 'ByStatus', ['status']);
  },
};
