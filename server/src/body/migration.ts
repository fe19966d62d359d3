import { GOAL_TYPES, METRIC_KEYS, measurementSourceField } from '@coachfit/core';
import type { Migration } from 'kysely';
import { addIndex, oneOf, ownedByUser, recordTable, required } from '../db/schema';

export const bodyMigration: Migration = {
  async up({ schema }) {
    await recordTable(schema, 'measurements')
      .addColumn('takenAt', 'text', required)
      .addColumn('date', 'text', required)
      .addColumn('metricKey', 'text', oneOf('metricKey', METRIC_KEYS))
      .addColumn('value', 'double precision', required)
      .addColumn('source', 'text', oneOf('source', measurementSourceField.options))
      .addColumn('externalId', 'text')
      .addColumn('note', 'text')
      .addColumn('recordedBy', 'text')
      .execute();
    await addIndex(schema, 'measurements', 'ByMetric', ['patientId', 'metricKey', 'date']);
    await addIndex(schema, 'measurements', 'ByExternalId', ['patientId', 'externalId']);

    await schema
      .createTable('dismissedReadings')
      .addColumn('patientId', 'text', ownedByUser)
      .addColumn('externalId', 'text', required)
      .addColumn('source', 'text', oneOf('source', measurementSourceField.options))
      .addPrimaryKeyConstraint('dismissedReadingsKey', ['patientId', 'externalId', 'source'])
      .execute();

    await recordTable(schema, 'goals')
      .addColumn('type', 'text', oneOf('type', GOAL_TYPES))
      .addColumn('metricKey', 'text')
      .addColumn('startValue', 'double precision', required)
      .addColumn('targetValue', 'double precision', required)
      .addColumn('unit', 'text', required)
      .addColumn('dueDate', 'text')
      .addColumn('status', 'text', oneOf('status', ['active', 'achieved', 'abandoned']))
      .addColumn('startDate', 'text', required)
      .addColumn('title', 'text')
      .addColumn('currentValue', 'double precision')
      .execute();
  },
};
