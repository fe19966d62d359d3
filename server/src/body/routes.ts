import {
  coachReadingsSchema,
  dayValuesReplySchema,
  goalsReplySchema,
  idField,
  metricKeyField,
  type RecordWrite,
} from '@coachfit/core';
import type { Context } from '../context';
import { inTransaction } from '../db/transactions';
import { Refusal } from '../errors';
import { patientParams } from '../http/access';
import type { Api } from '../http/api';
import { readRecords } from '../sync/store';
import { lockPatient, writeRecords } from '../sync/writer';
import { readGoals } from './goals';
import { readDayValues } from './queries';

const writeAsCoach = (context: Context, patientId: string, writes: RecordWrite[]) =>
  inTransaction(context.db, async tx => {
    await lockPatient(tx, patientId);
    const stored = await readRecords(
      tx,
      patientId,
      'measurement',
      writes.map(({ id }) => id),
    );
    if (stored.some(reading => reading.recordedBy === null)) {
      throw new Refusal(403, 'A coach can change only the readings that a coach took.');
    }
    await writeRecords(context, patientId, writes, tx);
  });

export function bodyRoutes(api: Api, context: Context): void {
  api.get(
    '/patients/:id/measurements/:metricKey',
    {
      config: { access: 'patientOrTheirCoach' },
      schema: {
        params: patientParams.extend({ metricKey: metricKeyField }),
        response: { 200: dayValuesReplySchema },
      },
    },
    async ({ patient, params }) => ({
      points: await readDayValues(context.db, patient, params.metricKey),
    }),
  );

  api.get(
    '/patients/:id/goals',
    {
      config: { access: 'patientOrTheirCoach' },
      schema: { params: patientParams, response: { 200: goalsReplySchema } },
    },
    async ({ patient }) => ({ goals: await readGoals({ context, tx: context.db, patient }) }),
  );

  api.post(
    '/patients/:id/readings',
    {
      config: { access: 'theirCoach' },
      schema: { params: patientParams, body: coachReadingsSchema },
    },
    async ({ member, patient, body }, reply) => {
      const writes = body.readings.map(({ id, ...reading }): RecordWrite => ({
        type: 'measurement',
        id,
        data: { ...reading, source: 'manual', externalId: null, recordedBy: member.id },
      }));
      await writeAsCoach(context, patient.id, writes);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/patients/:id/readings/:readingId',
    {
      config: { access: 'theirCoach' },
      schema: { params: patientParams.extend({ readingId: idField }) },
    },
    async ({ patient, params }, reply) => {
      await writeAsCoach(context, patient.id, [
        { type: 'measurement', id: params.readingId, data: null },
      ]);
      return reply.code(204).send();
    },
  );
}
