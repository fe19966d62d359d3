import {
  measurementSourceField,
  rangeProblem,
  roundTo,
  typedReadingProblem,
  type ColumnRole,
  type Measurement,
  type MetricKey,
} from '@coachfit/core';
import type { Moment } from './dates';
import { readHeading } from './headers';
import { cellProblem, RowProblem } from './problems';
import { roleOfName } from './recognise';
import type { Sheet } from './sheet';
import type { Row } from './table';
import { UNITS, type Dimension } from './units';

export interface FileReading extends Pick<Measurement, 'metricKey' | 'value' | 'source' | 'note'> {
  moment: Moment;
}

interface Measure {
  metricKey: MetricKey;
  dimension: Dimension;
  /** On an adult, a number under this can hardly be centimetres, nor one over it inches. */
  inchesBelow?: number;
}

const MEASURES = new Map<ColumnRole | null, Measure>([
  ['weight', { metricKey: 'weight_kg', dimension: 'mass' }],
  ['bodyFat', { metricKey: 'body_fat_pct', dimension: 'percent' }],
  ['fatMass', { metricKey: 'body_fat_pct', dimension: 'mass' }],
  ['waist', { metricKey: 'waist_cm', dimension: 'length', inchesBelow: 55 }],
  ['chest', { metricKey: 'chest_cm', dimension: 'length', inchesBelow: 65 }],
  ['hips', { metricKey: 'hips_cm', dimension: 'length', inchesBelow: 70 }],
  ['arm', { metricKey: 'arm_cm', dimension: 'length', inchesBelow: 21 }],
  ['thigh', { metricKey: 'thigh_cm', dimension: 'length', inchesBelow: 36 }],
  ['restingHr', { metricKey: 'resting_hr', dimension: 'count' }],
  ['steps', { metricKey: 'steps', dimension: 'count' }],
]);

const NOTE_LENGTH = 1000;

const weightUnitOf = (sheet: Sheet, row: Row) =>
  sheet.unit(row, 'weight', sheet.cell(row, 'weightUnit') ? 'weightUnit' : 'unit');

/** The answer about weight covers lengths too, but only where their size bears it out. */
function lengthUnitImplied(sheet: Sheet, row: Row, role: ColumnRole, inchesBelow: number) {
  const { weightUnit, lengthUnit } = sheet.layout.answers;
  if (lengthUnit) return null;
  const inInches = (sheet.amount(row, role, 'length')?.value ?? 0) < inchesBelow;
  if (weightUnit === (inInches ? 'lb' : 'kg')) return inInches ? 'in' : 'cm';
  return null;
}

function fatMassAsPercent(sheet: Sheet, row: Row, role: ColumnRole): number | null {
  const weightUnit = weightUnitOf(sheet, row);
  const fat = sheet.value(row, role, 'mass', sheet.unit(row, role) ?? weightUnit);
  if (fat === null) return null;
  const weight = sheet.value(row, 'weight', 'mass', weightUnit);
  if (weight && !rangeProblem('weight_kg', weight, 'metric')) {
    return roundTo((fat / weight) * 100, 6);
  }
  throw new RowProblem('Fat mass needs a weight beside it to become a percentage.');
}

function readValue(sheet: Sheet, row: Row, role: ColumnRole, measure: Measure): number | null {
  const unit =
    role === 'weight'
      ? weightUnitOf(sheet, row)
      : sheet.unit(row, role, role === 'value' ? 'unit' : undefined);
  if (measure.metricKey === 'body_fat_pct') {
    const isMass = unit ? UNITS.mass.has(unit) : measure.dimension === 'mass';
    return isMass ? fatMassAsPercent(sheet, row, role) : sheet.value(row, role, 'percent', null);
  }
  const { dimension, inchesBelow } = measure;
  const implied = inchesBelow && !unit ? lengthUnitImplied(sheet, row, role, inchesBelow) : null;
  return sheet.value(row, role, dimension, unit ?? implied);
}

/** The row's filled measurement cells: one per column, or the one that the row itself names. */
function measuresIn(sheet: Sheet, row: Row): [ColumnRole, Measure][] {
  const name = sheet.cell(row, 'metric');
  if (name && sheet.cell(row, 'value')) {
    const measure = MEASURES.get(roleOfName('measurements', readHeading(name).name));
    if (!measure) throw cellProblem(name, 'is not a measurement we track.');
    return [['value', measure]];
  }
  return [...MEASURES].flatMap(([role, measure]) =>
    role && sheet.cell(row, role) ? [[role, measure]] : [],
  );
}

export async function readReadings(sheet: Sheet): Promise<FileReading[]> {
  const readings: FileReading[] = [];

  await sheet.eachRow(row => {
    const moment = sheet.moment(row);
    const sourceCell = sheet.cell(row, 'source');
    const source = (sourceCell && measurementSourceField.safeParse(sourceCell).data) || 'manual';
    const found = new Set<MetricKey>();

    for (const [role, measure] of measuresIn(sheet, row)) {
      const { metricKey } = measure;
      // A row may give fat both ways. The percentage comes first.
      if (found.has(metricKey)) continue;
      // One bad cell does not cost the row its other readings.
      sheet.attempt(row, () => {
        const value = readValue(sheet, row, role, measure);
        if (value === null) return;
        const problem = typedReadingProblem(metricKey, value, sheet.reader.unitSystem);
        if (problem) throw cellProblem(sheet.cell(row, role), `is out of range. ${problem}`);
        const note = found.size === 0 ? sheet.text(row, 'note', NOTE_LENGTH) : null;
        readings.push({ moment, metricKey, value, source, note });
        found.add(metricKey);
      });
    }
  });
  return readings;
}
