import { POSES } from '@coachfit/core';
import type { Migration } from 'kysely';
import { addIndex, oneOf, outlivesUser, recordTable, required } from '../db/schema';

export const mediaMigration: Migration = {
  async up({ schema }) {
    await recordTable(schema, 'progressPhotos')
      .addColumn('takenAt', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('pose', 'text', oneOf('pose', POSES))
      .addColumn('objectKey', 'text', required)
      .addColumn('uploadState', 'text', oneOf('uploadState', ['pending', 'uploaded', 'failed']))
      .execute();
    await addIndex(schema, 'progressPhotos', 'ByImage', ['objectKey']);

    await schema
      .createTable('images')
      .addColumn('key', 'text', column => column.notNull().primaryKey())
      .addColumn('ownerId', 'text', outlivesUser)
      .addColumn('reviewAt', 'text')
      .execute();
    await addIndex(schema, 'images', 'ByOwner', ['ownerId']);
    await addIndex(schema, 'images', 'ByReview', ['reviewAt']);
  },
};
