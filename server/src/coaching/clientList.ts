import {
  compareText,
  DAY_MS,
  dayAt,
  RECENT_BESTS_DAYS,
  RECENT_PAIN_DAYS,
  type Client,
} from '@coachfit/core';
import { sql } from 'kysely';
import { liveMembers } from '../auth/members';
import type { Context } from '../context';

type Activity = NonNullable<Client['lastActivity']>;

function latestOf(dates: [Activity['kind'], string | null][]): Activity | null {
  const activities = dates.flatMap(([kind, date]) => (date ? { kind, date } : []));
  return activities.sort((a, b) => compareText(b.date, a.date))[0] ?? null;
}

/** Each figure is a look-up at the recent end of an index, so old history costs nothing. */
export async function readClients({ db, now }: Context, coachId: string): Promise<Client[]> {
  const daysAgo = (days: number) => new Date(now().getTime() - days * DAY_MS).toISOString();
  // Meals can be entered ahead, and that is no sign of life on the day.
  const latestDay = dayAt(daysAgo(-1), 'UTC');

  const rows = await liveMembers(db)
    .where('coachId', '=', coachId)
    .selectAll('users')
    .select(({ selectFrom }) => {
      const workouts = selectFrom('workoutLogs')
        .whereRef('patientId', '=', 'users.id')
        .orderBy('startedAt', 'desc')
        .limit(1);
      const painful = workouts
        .where('startedAt', '>=', daysAgo(RECENT_PAIN_DAYS))
        .where('hadPain', '=', true);
      return [
        workouts.select('date').as('workoutDate'),
        painful.select('date').as('painDate'),
        painful.select('painNote').as('painNote'),
        selectFrom('foodEntries')
          .select(({ fn }) => fn.max('date').as('date'))
          .whereRef('patientId', '=', 'users.id')
          .where('date', '<=', latestDay)
          .as('foodDate'),
        selectFrom('measurements')
          .select(({ fn }) => fn.max('date').as('date'))
          .whereRef('patientId', '=', 'users.id')
          .where('source', '=', 'manual')
          .as('measurementDate'),
        selectFrom('setLogs')
          .select(({ fn }) => fn.countAll().as('count'))
          .whereRef('patientId', '=', 'users.id')
          // Written as in the partial index, or SQLite would not use it.
          .where(sql<boolean>`${sql.ref('isPersonalBest')}`)
          .where('loggedAt', '>=', daysAgo(RECENT_BESTS_DAYS))
          .as('bests'),
      ];
    })
    .execute();

  return rows
    .map(row => ({
      ...row,
      recentBests: Number(row.bests),
      pain: row.painDate ? { date: row.painDate, note: row.painNote } : null,
      lastActivity: latestOf([
        ['workout', row.workoutDate],
        ['food', row.foodDate],
        ['measurement', row.measurementDate],
      ]),
    }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName, 'en') || compareText(a.id, b.id));
}
