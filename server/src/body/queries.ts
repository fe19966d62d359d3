import { dayValues, type DayValue, type MetricKey } from '@coachfit/core';
import type { Member } from '../auth/members';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

/** A metric's value on each day. With `since`, only from then on, but always the latest day's. */
export async function readDayValues(
  db: Db,
  patient: Member,
  metricKey: MetricKey,
  since?: string,
): Promise<DayValue[]> {
  const ofMetric = db
    .selectFrom('measurements')
    .where('patientId', '=', patient.id)
    .where('metricKey', '=', metricKey);
  let readings = ofMetric.select(['id', 'date', 'takenAt', 'value', 'source']);
  if (since) {
    const latest = await ofMetric
      .select('date')
      .orderBy('date', 'desc')
      .limit(1)
      .executeTakeFirst();
    readings = readings.where(
      'date',
      '>=',
      latest?.date && latest.date < since ? latest.date : since,
    );
  }
  return dayValues(await readings.execute(), patient.timeZone);
}

const selectWorkoutDays = prepared((db, patientId: string, since: string) =>
  db
    .selectFrom('workoutLogs')
    .select('date')
    .where('patientId', '=', patientId)
    .where('status', '=', 'completed')
    .where('date', '>=', since),
);

export async function readWorkoutDays(db: Db, patientId: string, since: string): Promise<string[]> {
  const workouts = await selectWorkoutDays(db, patientId, since);
  return workouts.flatMap(({ date }) => date ?? []);
}
