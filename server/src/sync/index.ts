import { changePageSchema, cursorField, syncReplySchema, syncRequestSchema } from '@coachfit/core';
import { z } from 'zod';
import type { Area } from '../area';
import { patientParams } from '../http/access';
import { exchangeChanges } from './exchange';
import { findPosition, readPage } from './feed';

const MAX_SYNC_BYTES = 10 * 1024 * 1024;

/** Records were checked on their way in, and checking a page of them again is slow. */
const serializerCompiler = () => (reply: unknown) => JSON.stringify(reply);

export const sync: Area = {
  routes(api, context) {
    api.post(
      '/sync',
      {
        config: { access: 'patient' },
        bodyLimit: MAX_SYNC_BYTES,
        schema: { body: syncRequestSchema, response: { 200: syncReplySchema } },
        serializerCompiler,
      },
      ({ member, body }) => exchangeChanges(context, member.id, body),
    );

    api.get(
      '/patients/:id/changes',
      {
        config: { access: 'patientOrTheirCoach' },
        schema: {
          params: patientParams,
          querystring: z.object({ cursor: cursorField.optional() }),
          response: { 200: changePageSchema },
        },
        serializerCompiler,
      },
      async ({ patient, query }) =>
        readPage(context, await findPosition(context.db, patient.id, query.cursor ?? null)),
    );
  },
};
