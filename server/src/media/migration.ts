import { POSES } from '@coachfit/core';
import type { Migration } from 'kysely';
import { oneOf, recordTable, required } from '../db/schema';

export const mediaMigration: Migration = {
  async up({ schema }) {
    await recordTable(schema, 'progressPhotos')
      .addColumn('takenAt', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('pose', 'text', oneOf('pose', POSES))
      .addColumn('objectKey', 'text', required)
      .addColumn('uploadState', 'text', oneOf('uploadState', ['pending', 'uploaded', 'failed']))
      .execute();
  },
};
