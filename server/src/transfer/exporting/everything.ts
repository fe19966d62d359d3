import { readFile } from 'node:fs/promises';
import { catalogueExercise, RECORD_TYPES, userSchema, type RecordType } from '@coachfit/core';
import { toUser, type Member } from '../../auth/members';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { errorCode } from '../../errors';
import { imagePath } from '../../media/files';
import { tableOf } from '../../sync/tables';
import { OWNED_ROWS } from './ownedRows';
import { recordPages } from './pages';

async function* jsonList(name: string, pages: AsyncIterable<object[]> | object[][]) {
  let separator = '\n';
  yield `,\n${JSON.stringify(name)}: [`;
  for await (const page of pages) {
    if (page.length === 0) continue;
    yield separator + page.map(row => JSON.stringify(row)).join(',\n');
    separator = ',\n';
  }
  yield ']';
}

async function* recordsOf(db: Db, patientId: string, type: RecordType) {
  const ids = await db
    .selectFrom('recordVersions')
    .select('id')
    .where('patientId', '=', patientId)
    .where('type', '=', type)
    .orderBy('revision')
    .execute();
  yield* recordPages(db, patientId, type, ids);
}

/** The pictures themselves, one at a time, each as a link that a browser opens. */
async function* imageFilesOf({ db, settings }: Context, ownerId: string) {
  const images = await db
    .selectFrom('images')
    .select('key')
    .where('ownerId', '=', ownerId)
    .execute();
  for (const { key } of images) {
    try {
      const jpeg = await readFile(imagePath(settings, key, 'full'), 'base64');
      yield [{ key, dataUrl: `data:image/jpeg;base64,${jpeg}` }];
    } catch (error) {
      // It is still being uploaded, or has just been deleted.
      if (errorCode(error) !== 'ENOENT') throw error;
    }
  }
}

/** All that is stored about a patient, as one JSON object with a list for each table. */
export async function* everythingOf(context: Context, patient: Member): AsyncGenerator<string> {
  const { db } = context;
  const profile = userSchema.parse(await toUser(db, patient));
  yield `{"exportedAt": "${context.now().toISOString()}",\n"profile": ${JSON.stringify(profile)}`;

  for (const type of RECORD_TYPES) yield* jsonList(tableOf(type), recordsOf(db, patient.id, type));
  for (const [table, rowsOf] of Object.entries(OWNED_ROWS)) {
    if (rowsOf) yield* jsonList(table, [await rowsOf(db, patient.id).execute()]);
  }
  const trained = await db
    .selectFrom('setLogs')
    .select('exerciseId')
    .distinct()
    .where('patientId', '=', patient.id)
    .execute();
  const named = trained.flatMap(({ exerciseId }) => catalogueExercise(exerciseId) ?? []);
  yield* jsonList('catalogueExercises', [named.map(({ id, name }) => ({ id, name }))]);
  yield* jsonList('imageFiles', imageFilesOf(context, patient.id));
  yield '}\n';
}
