import { randomUUID } from 'node:crypto';
import {
  catalogueExercise,
  planContentSchema,
  type Exercise,
  type RecordInput,
  type RecordWrite,
} from '@coachfit/core';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../errors';
import { readRecords } from '../sync/store';
import { lockPatient, writeRecords } from '../sync/writer';

/** A plan, day or item with no id is given one. */
export interface PlanOutline extends RecordInput<'plan'> {
  id?: string;
  days: (Omit<RecordInput<'planDay'>, 'planId'> & {
    id?: string;
    items: (Omit<RecordInput<'planItem'>, 'planDayId' | 'order'> & { id?: string })[];
  })[];
  /** Those that it uses from outside the catalogue. */
  exercises?: Exercise[];
}

const withId = <Part extends { id?: string }>(part: Part) => ({
  ...part,
  id: part.id ?? randomUUID(),
});

const withIds = (outline: PlanOutline) => ({
  ...withId(outline),
  days: outline.days.map(day => ({ ...withId(day), items: day.items.map(withId) })),
});
type Plan = ReturnType<typeof withIds>;

/** Everything among a patient's records reaches their phone, so a draft is kept apart. */
async function saveDraft(tx: Db, patientId: string, plan: Plan): Promise<void> {
  const [assigned] = await readRecords(tx, patientId, 'plan', [plan.id]);
  if (assigned) throw new Refusal(409, 'That plan is already assigned, so it cannot be a draft.');
  const content = JSON.stringify(planContentSchema.parse(plan));
  await tx.insertInto('planDrafts').values({ patientId, id: plan.id, content }).execute();
}

/** An exercise that the patient already has stays as it is, since their sets depend on it. */
async function missingExercises(tx: Db, patientId: string, { exercises = [], coachId }: Plan) {
  const ids = exercises.map(({ id }) => id);
  const known = new Set((await readRecords(tx, patientId, 'exercise', ids)).map(({ id }) => id));
  return exercises
    .filter(({ id }) => !known.has(id) && !catalogueExercise(id))
    .map((exercise): RecordWrite => ({
      type: 'exercise',
      id: exercise.id,
      data: { ...exercise, createdBy: coachId, archived: false },
    }));
}

/** A dropped day is archived with its items, so that a workout begun on it still finds them. */
async function droppedParts(tx: Db, patientId: string, plan: Plan): Promise<RecordWrite[]> {
  const dayIds = new Set(plan.days.map(({ id }) => id));
  const itemIds = new Set(plan.days.flatMap(day => day.items.map(({ id }) => id)));
  const days = await readRecords(tx, patientId, 'planDay');
  const ownDays = days.filter(day => day.planId === plan.id);
  const ownDayIds = new Set(ownDays.map(({ id }) => id));
  const items = await readRecords(tx, patientId, 'planItem');

  if (
    days.some(day => dayIds.has(day.id) && !ownDayIds.has(day.id)) ||
    items.some(item => itemIds.has(item.id) && !ownDayIds.has(item.planDayId))
  ) {
    throw new Refusal(409, 'Part of that plan belongs to another plan.');
  }
  return [
    ...ownDays
      .filter(day => !dayIds.has(day.id))
      .map((day): RecordWrite => ({
        type: 'planDay',
        id: day.id,
        data: { ...day, archived: true },
      })),
    ...items
      .filter(item => dayIds.has(item.planDayId) && !itemIds.has(item.id))
      .map(({ id }): RecordWrite => ({ type: 'planItem', id, data: null })),
  ];
}

const keptParts = (plan: Plan): RecordWrite[] => [
  { type: 'plan', id: plan.id, data: plan },
  ...plan.days.flatMap((day): RecordWrite[] => [
    { type: 'planDay', id: day.id, data: { ...day, planId: plan.id } },
    ...day.items.map((item, order): RecordWrite => ({
      type: 'planItem',
      id: item.id,
      data: { ...item, planDayId: day.id, order },
    })),
  ]),
];

export const deleteDraft = (db: Db, patientId: string, planId: string) =>
  db.deleteFrom('planDrafts').where('patientId', '=', patientId).where('id', '=', planId).execute();

/** Creates or replaces one of a patient's plans, all or none. The days come back with their ids. */
export async function savePlan(context: Context, patientId: string, outline: PlanOutline) {
  const plan = withIds(outline);
  await inTransaction(context.db, async tx => {
    await lockPatient(tx, patientId);
    await deleteDraft(tx, patientId, plan.id);
    if (plan.status === 'draft') return saveDraft(tx, patientId, plan);
    const writes = [
      ...(await missingExercises(tx, patientId, plan)),
      ...(await droppedParts(tx, patientId, plan)),
      ...keptParts(plan),
    ];
    await writeRecords(context, patientId, writes, tx);
  });
  return { planId: plan.id, days: plan.days };
}
