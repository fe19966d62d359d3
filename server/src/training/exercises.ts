import { catalogueExercise, type Exercise, type RecordWrite } from '@coachfit/core';
import type { Batch, WrittenBatch } from '../sync/rules';
import { readRecords } from '../sync/store';

/** Those of `ids` that are in the catalogue or among the patient's own. */
export async function findExercises(
  { tx, patient }: Batch,
  ids: Iterable<string>,
): Promise<Map<string, Exercise>> {
  const wanted = [...new Set(ids)];
  const customIds = wanted.filter(id => !catalogueExercise(id));
  const exercises: Exercise[] = [
    ...wanted.flatMap(id => catalogueExercise(id) ?? []),
    ...(await readRecords(tx, patient.id, 'exercise', customIds)),
  ];
  return new Map(exercises.map(exercise => [exercise.id, exercise]));
}

/** A plan's exercises come down with it, so a client needs no catalogue of its own to read it. */
export async function copyPlannedExercises(batch: WrittenBatch): Promise<void> {
  const ids = new Set(batch.changes('planItem').flatMap(({ after }) => after?.exerciseId ?? []));
  const copies = [...ids].flatMap((id): RecordWrite[] => {
    const data = catalogueExercise(id);
    return data ? [{ type: 'exercise', id, data }] : [];
  });
  await batch.write(copies);
}
