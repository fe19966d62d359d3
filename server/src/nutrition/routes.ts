import {
  dateField,
  foodDayReplySchema,
  idField,
  newTargetSchema,
  summariseFoodDay,
  targetOn,
  targetReplySchema,
} from '@coachfit/core';
import type { Context } from '../context';
import { patientParams } from '../http/access';
import type { Api } from '../http/api';
import { readRecords } from '../sync/store';
import { setTarget, withdrawTarget } from './targets';

async function readFoodDay({ db }: Context, patientId: string, date: string) {
  const [entries, targets, marks] = await Promise.all([
    db
      .selectFrom('foodEntries')
      .select(['kcal', 'proteinG', 'carbsG', 'fatG'])
      .where('patientId', '=', patientId)
      .where('date', '=', date)
      .execute(),
    readRecords(db, patientId, 'nutritionTarget'),
    readRecords(db, patientId, 'completeFoodDay', [date]),
  ]);
  const target = targetOn(targets, date);
  return summariseFoodDay({ date, entries, target, markedComplete: marks.length > 0 });
}

export function nutritionRoutes(api: Api, context: Context): void {
  api.get(
    '/patients/:id/nutrition/:date',
    {
      config: { access: 'patientOrTheirCoach' },
      schema: {
        params: patientParams.extend({ date: dateField }),
        response: { 200: foodDayReplySchema },
      },
    },
    ({ patient, params }) => readFoodDay(context, patient.id, params.date),
  );

  api.post(
    '/patients/:id/nutrition-targets',
    {
      config: { access: 'theirCoach' },
      schema: {
        params: patientParams,
        body: newTargetSchema,
        response: { 200: targetReplySchema },
      },
    },
    ({ member, patient, body }) => setTarget(context, patient.id, { ...body, setBy: member.id }),
  );

  api.delete(
    '/patients/:id/nutrition-targets/:targetId',
    {
      config: { access: 'theirCoach' },
      schema: { params: patientParams.extend({ targetId: idField }) },
    },
    async ({ patient, params }, reply) => {
      await withdrawTarget(context, patient.id, params.targetId);
      return reply.code(204).send();
    },
  );
}
