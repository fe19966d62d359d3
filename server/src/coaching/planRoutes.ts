import {
  idField,
  planContentSchema,
  planDraftsReplySchema,
  planStatusChangeSchema,
  unfinishedPart,
} from '@coachfit/core';
import type { Context } from '../context';
import { inTransaction } from '../db/transactions';
import { NOT_FOUND, Refusal } from '../errors';
import { patientParams } from '../http/access';
import type { Api } from '../http/api';
import { readRecords } from '../sync/store';
import { lockPatient, writeRecords } from '../sync/writer';
import { deleteDraft, savePlan } from '../training/savePlan';

const MAX_PLAN_BYTES = 8 * 1024 * 1024;

const config = { access: 'theirCoach' } as const;
const params = patientParams.extend({ planId: idField });

export function planRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.put(
    '/patients/:id/plans/:planId',
    { config, bodyLimit: MAX_PLAN_BYTES, schema: { params, body: planContentSchema } },
    async ({ member, patient, params: { planId }, body }, reply) => {
      const problem = unfinishedPart(body);
      if (problem) throw new Refusal(400, problem);
      await savePlan(context, patient.id, { ...body, id: planId, coachId: member.id });
      return reply.code(204).send();
    },
  );

  api.patch(
    '/patients/:id/plans/:planId',
    { config, schema: { params, body: planStatusChangeSchema } },
    async ({ patient, params: { planId: id }, body: { status } }, reply) => {
      await inTransaction(db, async tx => {
        await lockPatient(tx, patient.id);
        const [plan] = await readRecords(tx, patient.id, 'plan', [id]);
        if (!plan) throw new Refusal(404, NOT_FOUND);
        await writeRecords(
          context,
          patient.id,
          [{ type: 'plan', id, data: { ...plan, status } }],
          tx,
        );
      });
      return reply.code(204).send();
    },
  );

  api.get(
    '/patients/:id/plan-drafts',
    { config, schema: { params: patientParams, response: { 200: planDraftsReplySchema } } },
    async ({ patient }) => ({
      drafts: await db
        .selectFrom('planDrafts')
        .select(['id', 'content'])
        .where('patientId', '=', patient.id)
        .orderBy('id', 'desc')
        .execute(),
    }),
  );

  api.delete(
    '/patients/:id/plan-drafts/:planId',
    { config, schema: { params } },
    async ({ patient, params: { planId } }, reply) => {
      await deleteDraft(db, patient.id, planId);
      return reply.code(204).send();
    },
  );
}
