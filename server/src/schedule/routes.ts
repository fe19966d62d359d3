import {
  idField,
  itemMarkSchema,
  itemPlanSchema,
  pushTokenSchema,
  scheduledItemSchema,
} from '@coachfit/core';
import type { Context } from '../context';
import { patientParams } from '../http/access';
import type { Api } from '../http/api';
import { markItem, planItem } from './items';
import { savePushToken } from './pushTokens';

const params = patientParams.extend({ itemId: idField });
const response = { 200: scheduledItemSchema.extend({ id: idField, patientId: idField }) };

export function scheduleRoutes(api: Api, context: Context): void {
  api.put(
    '/patients/:id/scheduled-items/:itemId',
    {
      config: { access: 'patientOrTheirCoach' },
      schema: { params, body: itemPlanSchema, response },
    },
    request => planItem(context, request, request.body),
  );

  api.put(
    '/patients/:id/scheduled-items/:itemId/status',
    {
      config: { access: 'patientOrTheirCoach' },
      schema: { params, body: itemMarkSchema, response },
    },
    request => markItem(context, request, request.body),
  );

  api.put(
    '/push-token',
    { config: { access: 'member' }, schema: { body: pushTokenSchema } },
    async ({ session, body }, reply) => {
      await savePushToken(context, session, body);
      return reply.code(204).send();
    },
  );
}
