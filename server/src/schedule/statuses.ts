import {
  chunk,
  completedItemIds,
  groupBy,
  itemStatus,
  MISSED_AFTER_MS,
  type RecordWrite,
  type ScheduledItem,
} from '@coachfit/core';
import { liveMembers } from '../auth/members';
import type { Context } from '../context';
import { ROWS_PER_STATEMENT } from '../db/database';
import { inTransaction } from '../db/transactions';
import type { Batch, WrittenBatch } from '../sync/rules';
import { readRecords } from '../sync/store';
import { lockPatient, writeRecords } from '../sync/writer';

export const itemWrite = (item: ScheduledItem): RecordWrite => ({
  type: 'scheduledItem',
  id: item.id,
  data: item,
});

/** The items, each with the status that the patient's workouts and the clock give it. */
export async function settle({ context, tx, patient }: Batch, items: ScheduledItem[]) {
  const workouts = [];
  for (const some of chunk(items, ROWS_PER_STATEMENT)) {
    const ids = some.map(({ id }) => id);
    const linked = tx
      .selectFrom('workoutLogs')
      .select(['status', 'scheduledItemId'])
      .where('patientId', '=', patient.id)
      .where('scheduledItemId', 'in', ids);
    workouts.push(...(await linked.execute()));
  }
  const completedIds = completedItemIds(workouts);
  const nowMs = context.now().getTime();
  return items.map(item => ({ ...item, status: itemStatus(item, completedIds, nowMs) }));
}

async function settlingWrites(batch: Batch, ids: string[]): Promise<RecordWrite[]> {
  const items = await readRecords(batch.tx, batch.patient.id, 'scheduledItem', ids);
  return (await settle(batch, items)).map(itemWrite);
}

/** Finishing a linked workout makes its item done, and deleting the workout takes that back. */
export async function followWorkouts(batch: WrittenBatch): Promise<void> {
  const workouts = batch
    .changes('workoutLog')
    .flatMap(({ before, after }) => [before ?? [], after ?? []].flat());
  await batch.write(await settlingWrites(batch, [...completedItemIds(workouts)]));
}

export async function markMissedItems(context: Context): Promise<void> {
  const startedBy = new Date(context.now().getTime() - MISSED_AFTER_MS).toISOString();
  const candidates = await liveMembers(context.db)
    .innerJoin('scheduledItems as item', 'item.patientId', 'users.id')
    .select(['item.patientId', 'item.id'])
    .where('item.status', '=', 'scheduled')
    .where('item.startsAt', '<', startedBy)
    .execute();
  for (const [patientId, items] of groupBy(candidates, item => item.patientId)) {
    // Read again under the lock, since the patient may be moving one at this moment.
    await inTransaction(context.db, async tx => {
      const patient = await lockPatient(tx, patientId);
      const ids = items.map(({ id }) => id);
      await writeRecords(
        context,
        patientId,
        await settlingWrites({ context, tx, patient }, ids),
        tx,
      );
    });
  }
}
