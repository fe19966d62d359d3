import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy, type HouseholdPortion } from '@coachfit/core';
import Papa from 'papaparse';
import { z } from 'zod';

// Nutrients stay text, so that they reach the table digit for digit.
const decimal = z.string().regex(/^\d+(\.\d+)?$/);
const text = z.string().regex(/^[^|]+$/);

const foodRow = z.object({
  id: text,
  source: z.enum(['fndds', 'sr28']),
  name: text,
  category: text,
  kcal: decimal,
  protein_g: decimal,
  carbs_g: decimal,
  fat_g: decimal,
});
const portionRow = z.object({ food_id: text, label: text, grams: decimal.transform(Number) });

export type SourceFood = z.infer<typeof foodRow> & { portions: HouseholdPortion[] };

function readRows<Row>(path: string, schema: z.ZodType<Row>): Row[] {
  const { data } = Papa.parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true });
  return z.array(schema).parse(data);
}

export function readSource(folder: string): SourceFood[] {
  const portionRows = readRows(join(folder, 'food_portions.csv'), portionRow);
  const portions = groupBy(portionRows, row => row.food_id);
  return readRows(join(folder, 'foods.csv'), foodRow).map(food => ({
    ...food,
    portions: portions.get(food.id) ?? [],
  }));
}
