import {
  plannerOf,
  startProblem,
  type ItemMark,
  type ItemPlan,
  type ScheduledItem,
} from '@coachfit/core';
import type { Member } from '../auth/members';
import type { Context } from '../context';
import { inTransaction } from '../db/transactions';
import { NOT_FOUND, Refusal } from '../errors';
import type { Batch } from '../sync/rules';
import { readRecords } from '../sync/store';
import { lockPatient, writeRecords } from '../sync/writer';
import { itemWrite, settle } from './statuses';

/** Who asks, about which item of which patient. */
interface ItemRequest {
  member: Member;
  patient: Member;
  params: { itemId: string };
}

const NOT_THEIRS = {
  patient: 'Your coach arranges appointments. Send them a message to change one.',
  coach: 'A patient arranges their own workouts and activities.',
};

function requirePlanner({ role }: Member, kind: ScheduledItem['kind']): void {
  if (plannerOf(kind) !== role) throw new Refusal(403, NOT_THEIRS[role]);
}

async function requirePlanDay({ tx, patient }: Batch, planDayId: string): Promise<void> {
  const [day] = await readRecords(tx, patient.id, 'planDay', [planDayId]);
  if (!day || day.archived) throw new Refusal(400, 'That workout is no longer in your plan.');
}

const changeItem = (
  context: Context,
  request: ItemRequest,
  change: (stored: ScheduledItem | undefined, batch: Batch) => Promise<ScheduledItem>,
) =>
  inTransaction(context.db, async tx => {
    const patient = await lockPatient(tx, request.patient.id);
    const batch = { context, tx, patient };
    const [stored] = await readRecords(tx, patient.id, 'scheduledItem', [request.params.itemId]);
    if (stored) requirePlanner(request.member, stored.kind);
    const settled = await settle(batch, [await change(stored, batch)]);
    await writeRecords(context, patient.id, settled.map(itemWrite), tx);
    return settled[0] as ScheduledItem;
  });

/** Creates the item or moves it. The device chooses the id, so a retry adds nothing. */
export const planItem = (context: Context, request: ItemRequest, plan: ItemPlan) =>
  changeItem(context, request, async (stored, batch) => {
    requirePlanner(request.member, plan.kind);
    if (stored && (stored.kind !== plan.kind || stored.planDayId !== plan.planDayId)) {
      throw new Refusal(400, 'To schedule something else, cancel this and add a new one.');
    }
    if (!stored && plan.planDayId) await requirePlanDay(batch, plan.planDayId);
    if (plan.startsAt !== stored?.startsAt) {
      if (stored?.status === 'done' || stored?.status === 'cancelled') {
        throw new Refusal(400, `This is already ${stored.status}, so it cannot be moved.`);
      }
      const problem = startProblem(plan.startsAt, context.now().getTime());
      if (problem) throw new Refusal(400, problem);
    }
    return {
      ...plan,
      id: request.params.itemId,
      patientId: batch.patient.id,
      status: stored?.status ?? 'scheduled',
      reminderMin: plan.reminderMin ?? (stored ?? batch.patient).reminderMin,
    };
  });

export const markItem = (context: Context, request: ItemRequest, { status }: ItemMark) =>
  changeItem(context, request, async stored => {
    if (!stored) throw new Refusal(404, NOT_FOUND);
    if (stored.kind === 'workout' && status === 'done') {
      throw new Refusal(400, 'A workout is marked done when you finish logging it.');
    }
    if (stored.status === 'done' && status === 'cancelled') {
      throw new Refusal(400, 'This is already done, so it cannot be cancelled.');
    }
    return { ...stored, status };
  });
