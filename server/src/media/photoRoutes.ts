import { randomUUID } from 'node:crypto';
import { dayAt, idField, newPhotoSchema } from '@coachfit/core';
import { z } from 'zod';
import type { Context } from '../context';
import { inTransaction } from '../db/transactions';
import { NOT_FOUND, Refusal } from '../errors';
import type { Api } from '../http/api';
import { readRecords, readVersions } from '../sync/store';
import { writeRecords } from '../sync/writer';
import { releaseImage, requireOwnImage } from './images';

const photoId = z.object({ id: idField });

/** Progress photos are added and deleted here, and come down to phones with the other records. */
export function photoRoutes(api: Api, context: Context): void {
  api.post(
    '/photos',
    { config: { access: 'patient' }, schema: { body: newPhotoSchema, response: { 200: photoId } } },
    ({ member, body: { id = randomUUID(), takenAt = context.now().toISOString(), ...photo } }) =>
      inTransaction(context.db, async tx => {
        // A late retry must not bring back a photo that has since been deleted.
        if ((await readVersions(tx, member.id, 'progressPhoto', [id])).has(id)) return { id };
        await requireOwnImage(tx, member, photo.objectKey);
        const data = { ...photo, takenAt, date: photo.date ?? dayAt(takenAt, member.timeZone) };
        await writeRecords(context, member.id, [{ type: 'progressPhoto', id, data }], tx);
        return { id };
      }),
  );

  api.delete(
    '/photos/:id',
    { config: { access: 'patient' }, schema: { params: photoId } },
    async ({ member, params: { id } }, reply) => {
      await inTransaction(context.db, async tx => {
        const [photo] = await readRecords(tx, member.id, 'progressPhoto', [id]);
        if (!photo) throw new Refusal(404, NOT_FOUND);
        await writeRecords(context, member.id, [{ type: 'progressPhoto', id, data: null }], tx);
        await releaseImage(context, tx, photo.objectKey);
      });
      return reply.code(204).send();
    },
  );
}
