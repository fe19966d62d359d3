import { Readable } from 'node:stream';
import { CSV_EXPORTS } from '@coachfit/core';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import { patientParams } from '../../http/access';
import type { Api } from '../../http/api';
import { everythingOf } from './everything';
import { SHEETS } from './sheets';

const sendFile = (reply: FastifyReply, name: string, type: string, text: AsyncIterable<string>) =>
  reply
    .type(`${type}; charset=utf-8`)
    .header('content-disposition', `attachment; filename="coachfit-${name}"`)
    .send(Readable.from(text, { objectMode: false }));

export function exportRoutes(api: Api, context: Context): void {
  for (const kind of CSV_EXPORTS) {
    api.get(
      `/patients/:id/exports/${kind}.csv`,
      {
        config: { access: 'patientOrTheirCoach' },
        schema: { params: patientParams, produces: ['text/csv'] },
      },
      ({ patient }, reply) =>
        sendFile(reply, `${kind}.csv`, 'text/csv', SHEETS[kind](context.db, patient)),
    );
  }
  api.get(
    '/me/export',
    { config: { access: 'patient' }, schema: { produces: ['application/json'] } },
    ({ member }, reply) =>
      sendFile(reply, 'everything.json', 'application/json', everythingOf(context, member)),
  );
}
