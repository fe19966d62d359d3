import { setImmediate as nextTurn } from 'node:timers/promises';
import { METRIC_KEYS, roundTo } from '@coachfit/core';
import { v7 as timeOrderedId } from 'uuid';
import type { FileReading } from '../reading/readings';
import {
  createDuplicateFinder,
  createTimer,
  inBatches,
  type Addition,
  type Batch,
  type Planner,
} from './plan';

// The same reading, exported in another unit or to one decimal, differs by no more than this.
const ROUNDING = 0.0501;

function toAddition(row: { reading: FileReading; fingerprint: string; takenAt: string }): Addition {
  const { moment, metricKey, value, source, note } = row.reading;
  const data = { takenAt: row.takenAt, date: moment.day, metricKey, value, source, note };
  return {
    type: 'measurement',
    id: timeOrderedId(),
    day: moment.day,
    fingerprint: row.fingerprint,
    data,
  };
}

/** The readings that are new, in batches, oldest first. */
export async function planReadings(planner: Planner, readings: FileReading[]) {
  const findDuplicates = createDuplicateFinder(planner, 'measurement');
  const timeOf = createTimer(planner);
  const seen = new Set<string>();
  const batches: Batch[] = [];

  for (const { items, days } of inBatches(
    readings,
    ({ moment }) => moment,
    () => 1,
  )) {
    const rows = items.flatMap(reading => {
      const { moment, metricKey, value, source } = reading;
      const fingerprint = [moment.written, metricKey, roundTo(value, 2), source].join('|');
      const isRepeat = seen.has(fingerprint);
      seen.add(fingerprint);
      return isRepeat ? [] : [{ moment, subject: metricKey, reading, fingerprint }];
    });
    const stored = await planner.db
      .selectFrom('measurements')
      .select(['id', 'metricKey as subject', 'value', 'date', 'takenAt'])
      .where('patientId', '=', planner.patient.id)
      // Naming the metrics lets the index serve the range of days.
      .where('metricKey', 'in', METRIC_KEYS)
      .where('date', '>=', days.from)
      .where('date', '<=', days.to)
      .execute();
    const duplicates = await findDuplicates(
      rows,
      days,
      stored.map(record => ({
        ...record,
        moment: { day: record.date ?? '', instant: record.takenAt },
      })),
      row => row.fingerprint,
      (row, record) => Math.abs(row.reading.value - record.value) < ROUNDING,
    );

    const fresh = rows.filter(row => !duplicates.has(row));
    const timed = fresh.map(({ reading, fingerprint }) => {
      return { reading, fingerprint, takenAt: timeOf(reading.moment) };
    });
    batches.push({ count: timed.length, additions: () => timed.map(toAddition) });
    await nextTurn();
  }
  return batches;
}
