import { MEALS } from '@coachfit/core';
import type { Migration } from 'kysely';
import { addIndex, notNegative, oneOf, recordTable, required } from '../db/schema';

export const nutritionMigration: Migration = {
  async up({ schema }) {
    await recordTable(schema, 'nutritionTargets')
      .addColumn('kcal', 'integer', required)
      .addColumn('proteinG', 'integer', required)
      .addColumn('carbsG', 'integer', required)
      .addColumn('fatG', 'integer', required)
      .addColumn('effectiveFrom', 'text', required)
      .addColumn('note', 'text')
      .addColumn('setBy', 'text', required)
      .addColumn('setAt', 'text', required)
      .execute();

    await recordTable(schema, 'customFoods')
      .addColumn('name', 'text', required)
      .addColumn('basis', 'text', oneOf('basis', ['per_100g', 'per_serving']))
      .addColumn('servingGrams', 'double precision', notNegative('servingGrams'))
      .addColumn('kcal', 'double precision', required)
      .addColumn('proteinG', 'double precision', notNegative('proteinG'))
      .addColumn('carbsG', 'double precision', notNegative('carbsG'))
      .addColumn('fatG', 'double precision', notNegative('fatG'))
      .execute();

    await recordTable(schema, 'savedMeals')
      .addColumn('name', 'text', required)
      .addColumn('meal', 'text')
      .addColumn('items', 'json', required)
      .execute();

    await recordTable(schema, 'foodEntries')
      .addColumn('date', 'text', required)
      .addColumn('meal', 'text', oneOf('meal', MEALS))
      .addColumn('name', 'text', required)
      .addColumn('amount', 'double precision', required)
      .addColumn('unit', 'text', required)
      .addColumn('kcal', 'double precision', required)
      .addColumn('proteinG', 'double precision', notNegative('proteinG'))
      .addColumn('carbsG', 'double precision', notNegative('carbsG'))
      .addColumn('fatG', 'double precision', notNegative('fatG'))
      .addColumn('foodId', 'text')
      .addColumn('loggedAt', 'text')
      .execute();
    await addIndex(schema, 'foodEntries', 'ByDate', ['patientId', 'date']);

    await recordTable(schema, 'completeFoodDays').addColumn('date', 'text', required).execute();
  },
};
