import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  catalogueExercise,
  chunk,
  sumBy,
  type ImportOptions,
  type ImportResult,
} from '@coachfit/core';
import type { Member } from '../../auth/members';
import type { Context } from '../../context';
import { ROWS_PER_STATEMENT } from '../../db/database';
import { inTransaction } from '../../db/transactions';
import { readRecords } from '../../sync/store';
import { writeRecords } from '../../sync/writer';
import { postponeReplays, replayPostponed } from '../../training/postponedReplays';
import { readFile, type ReadFile } from '../reading/readFile';
import { matchExercises, type Matched } from './matching';
import type { Addition, Batch, Planner } from './plan';
import { planReadings } from './planReadings';
import { planWorkouts } from './planWorkouts';

const LATEST_SHOWN = 4;

const isCounted = ({ type }: Addition) => type === 'setLog' || type === 'measurement';

async function planFile(planner: Planner, file: ReadFile, choices: ImportOptions['exercises']) {
  if (file.kind === 'measurements') {
    const batches = await planReadings(planner, file.readings);
    return { batches, matches: [], inFile: file.readings.length };
  }
  const { db, patient } = planner;
  const earlier = await db
    .selectFrom('imports')
    .select('matches')
    .where('patientId', '=', patient.id)
    .orderBy('createdAt')
    .execute();
  const stored = await readRecords(db, patient.id, 'exercise');
  const matches = await matchExercises(file.exercises, {
    own: stored.filter(({ id }) => !catalogueExercise(id)),
    chosen: new Map(Object.entries(choices ?? {})),
    earlier: new Map(earlier.flatMap(row => row.matches)),
  });
  const batches = await planWorkouts(planner, file.workouts, matches);
  return { batches, matches, inFile: sumBy(matches, ({ sets }) => sets) };
}

function describeAdditions(batches: Batch[], matches: Matched[]) {
  const ends = batches.filter((_, at) => at === 0 || at >= batches.length - LATEST_SHOWN);
  const counted = ends.flatMap(batch => batch.additions().filter(isCounted));
  const [first, last] = [counted[0], counted.at(-1)];
  const latest = counted.slice(-LATEST_SHOWN);
  return {
    days: first && last ? { from: first.day, to: last.day } : null,
    latestSets: latest.flatMap(({ type, data, day }) => {
      if (type !== 'setLog' || !data) return [];
      const { reps = null, loadKg = null, seconds = null, distanceM = null } = data;
      const exercise = matches.find(match => match.exercise.id === data.exerciseId)?.exercise;
      return exercise ? { date: day, exercise, reps, loadKg, seconds, distanceM } : [];
    }),
    latestReadings: latest.flatMap(({ type, data, day }) =>
      type === 'measurement' && data
        ? { date: day, metricKey: data.metricKey, value: data.value }
        : [],
    ),
  };
}

/** A batch is stored together with the note of it, so a stopped import can be undone or resumed. */
function saveBatch(context: Context, patientId: string, importId: string, batch: Addition[]) {
  return inTransaction(context.db, async tx => {
    postponeReplays(tx);
    await writeRecords(context, patientId, batch, tx);
    for (const some of chunk(batch, ROWS_PER_STATEMENT)) {
      const notes = some.map(({ id: recordId, type, day, fingerprint }) => {
        return { patientId, importId, recordId, type, day, fingerprint };
      });
      await tx
        .insertInto('importedRecords')
        .values(notes)
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    await tx
      .updateTable('imports')
      .set(eb => ({ added: eb('added', '+', batch.filter(isCounted).length) }))
      .where('id', '=', importId)
      .execute();
  });
}

/** Reads a file and works out what is new in it. Unless it is a preview, it then saves that. */
export async function importFile(
  context: Context,
  patient: Member,
  bytes: Uint8Array,
  options: ImportOptions,
  onSaving: (importId: string) => void,
): Promise<ImportResult> {
  const { db } = context;
  const now = context.now();
  const file = await readFile(bytes, options, { ...patient, now: now.getTime() });
  const plan = await planFile({ db, patient, now }, file, options.exercises);
  const { matches, inFile } = plan;
  const batches = plan.batches.filter(({ count }) => count > 0);
  const added = sumBy(batches, ({ count }) => count);
  const { kind, app, columns, skipped } = file;
  const id = options.preview ? null : randomUUID();

  if (id) {
    onSaving(id);
    const names = matches.map(({ name, exercise }) => [name.toLowerCase(), exercise.id]);
    await db
      .insertInto('imports')
      .values({
        id,
        patientId: patient.id,
        kind,
        fileName: options.fileName ?? null,
        createdAt: now.toISOString(),
        added: 0,
        total: added,
        matches: JSON.stringify(added > 0 ? names : []),
      })
      .execute();
    for (const batch of batches) {
      await saveBatch(context, patient.id, id, batch.additions());
      await nextTurn();
    }
    await replayPostponed(context, patient.id);
  }
  return {
    id,
    added,
    duplicates: inFile - added,
    skipped,
    kind,
    app,
    columns,
    exercises: matches,
    ...describeAdditions(batches, matches),
  };
}
