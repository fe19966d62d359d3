import { randomUUID } from 'node:crypto';
import type { RecordInput, RecordWrite } from '@coachfit/core';
import type { Context } from '../context';
import { writeRecords } from '../sync/writer';

export interface PlanOutline extends RecordInput<'plan'> {
  days: (Omit<RecordInput<'planDay'>, 'planId'> & {
    items: Omit<RecordInput<'planItem'>, 'planDayId' | 'order'>[];
  })[];
}

/** Gives a patient a new plan with its days and items. The days come back with their ids. */
export async function savePlan(context: Context, patientId: string, outline: PlanOutline) {
  const planId = randomUUID();
  const days = outline.days.map(day => ({ ...day, id: randomUUID(), planId }));
  const writes = days.flatMap((day): RecordWrite[] => [
    { type: 'planDay', id: day.id, data: day },
    ...day.items.map((item, order): RecordWrite => ({
      type: 'planItem',
      id: randomUUID(),
      data: { ...item, planDayId: day.id, order },
    })),
  ]);
  await writeRecords(context, patientId, [{ type: 'plan', id: planId, data: outline }, ...writes]);
  return { planId, days };
}
