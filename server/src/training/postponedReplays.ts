import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { WrittenBatch } from '../sync/rules';
import { revisitRecord } from '../sync/writer';

const postponing = new WeakSet<Db>();

/**
 * For a write that is one of many, as in an import: exercises whose history it changes are noted
 * instead of replayed each time. Call `replayPostponed` after the last.
 */
export const postponeReplays = (tx: Db): void => void postponing.add(tx);

/** Which exercises to replay in this write, and which to leave for later. */
export async function scheduleReplays(batch: WrittenBatch, rewritten: Set<string>) {
  const { tx, patient } = batch;
  if (postponing.has(tx)) {
    if (rewritten.size > 0) {
      await tx
        .insertInto('postponedReplays')
        .values([...rewritten].map(exerciseId => ({ patientId: patient.id, exerciseId })))
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    return { now: new Set<string>(), later: rewritten };
  }
  const now = new Set(rewritten);
  const revisited = batch.changes('exercise').map(({ id }) => id);
  if (revisited.length > 0) {
    const due = await tx
      .deleteFrom('postponedReplays')
      .where('patientId', '=', patient.id)
      .where('exerciseId', 'in', revisited)
      .returning('exerciseId')
      .execute();
    for (const { exerciseId } of due) now.add(exerciseId);
  }
  return { now, later: new Set<string>() };
}

/** Replays what was postponed, for one patient or for all, with a transaction for each exercise. */
export async function replayPostponed(context: Context, patientId?: string): Promise<void> {
  const all = context.db.selectFrom('postponedReplays').selectAll();
  for (const due of await (patientId ? all.where('patientId', '=', patientId) : all).execute()) {
    await revisitRecord(context, due.patientId, { type: 'exercise', id: due.exerciseId });
    await nextTurn();
  }
}
