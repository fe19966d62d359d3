import {
  idField,
  IMPORT_TOO_LARGE,
  importNeedsSchema,
  importQuerySchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
  pastImportsSchema,
  type PastImport,
} from '@coachfit/core';
import { z } from 'zod';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import type { Api } from '../../http/api';
import { AnswersNeeded } from '../reading/problems';
import { importFile } from './importFile';
import { undoImport } from './undo';

// Phones, browsers and curl each have their own name for a CSV file.
const FILE_TYPES = [
  'text/csv',
  'text/plain',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
  'application/x-www-form-urlencoded',
];
const MAX_WAITING = 3;

/** Runs each patient's imports and undos one at a time, so that a retry finds the first one's rows. */
function createQueues() {
  const queues = new Map<string, { last: Promise<unknown>; length: number }>();
  return async <Result>(patientId: string, work: () => Promise<Result>): Promise<Result> => {
    const queue = queues.get(patientId) ?? { last: Promise.resolve(), length: 0 };
    if (queue.length > MAX_WAITING) {
      throw new Refusal(429, 'Your other imports are still running. Try again in a moment.');
    }
    const result = queue.last.then(work, work);
    queues.set(patientId, Object.assign(queue, { last: result, length: queue.length + 1 }));
    try {
      return await result;
    } finally {
      if (--queue.length === 0) queues.delete(patientId);
    }
  };
}

export function importRoutes(api: Api, context: Context): void {
  const inTurn = createQueues();
  /** Each patient's import that is being saved or undone. */
  const running = new Map<string, string>();
  const tracked = <Result>(patientId: string, work: () => Promise<Result>) =>
    inTurn(patientId, () => work().finally(() => running.delete(patientId)));

  api.addContentTypeParser(FILE_TYPES, { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });

  api.post(
    '/imports',
    {
      config: { access: 'patient' },
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        description: 'Takes a CSV file of workouts or measurements as a text/csv body.',
        consumes: ['text/csv'],
        querystring: importQuerySchema,
        response: { 200: importResultSchema, 422: importNeedsSchema },
      },
      errorHandler(error, _request, reply) {
        if (error instanceof AnswersNeeded) return reply.code(422).send(error.reply);
        throw error.statusCode === 413 ? new Refusal(413, IMPORT_TOO_LARGE) : error;
      },
    },
    ({ member, body, query }) => {
      if (!(body instanceof Buffer) || body.length === 0) {
        throw new Refusal(400, 'That file is empty. Pick a CSV export.');
      }
      return tracked(member.id, () =>
        importFile(context, member, body, query, id => running.set(member.id, id)),
      );
    },
  );

  api.get(
    '/imports',
    { config: { access: 'patient' }, schema: { response: { 200: pastImportsSchema } } },
    async ({ member }) => {
      const runningBefore = running.get(member.id);
      const rows = await context.db
        .selectFrom('imports')
        .select(['id', 'kind', 'fileName', 'createdAt', 'added', 'total'])
        .where('patientId', '=', member.id)
        .where('total', '>', 0)
        .orderBy('createdAt', 'desc')
        .execute();
      const imports = rows.map((row): PastImport => {
        if ([runningBefore, running.get(member.id)].includes(row.id)) {
          return { ...row, status: 'running' };
        }
        return { ...row, status: row.added === row.total ? 'done' : 'interrupted' };
      });
      return { imports };
    },
  );

  api.delete(
    '/imports/:id',
    { config: { access: 'patient' }, schema: { params: z.object({ id: idField }) } },
    async ({ member, params }, reply) => {
      await tracked(member.id, () => {
        running.set(member.id, params.id);
        return undoImport(context, member.id, params.id);
      });
      return reply.code(204).send();
    },
  );
}
