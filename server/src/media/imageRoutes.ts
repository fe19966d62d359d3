import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import {
  idField,
  imageLinksSchema,
  MAX_IMAGE_BYTES,
  MINUTE_MS,
  uploadReplySchema,
} from '@coachfit/core';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { spendAllowance } from '../allowances';
import type { Context } from '../context';
import { errorCode, NOT_FOUND, Refusal } from '../errors';
import type { Api } from '../http/api';
import { imagePath, type Size, SIZES } from './files';
import { maySeeImage, storeImage } from './images';

const SIGNING_PURPOSE = 'image links';
/** A link lasts between one and two of these, and stays the same within one, so it is drawn once. */
const LINK_STEP_MS = 5 * MINUTE_MS;
/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

const tooLarge = () => new Refusal(413, 'That photo is over 15 MB. Choose a smaller one.');

function refuseBroken(): never {
  throw new Refusal(400, 'Send one photo as a multipart file.');
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_IMAGE_BYTES + ENVELOPE_BYTES)
    throw tooLarge();
  // Nothing but the request is read here, so any failure is a broken request.
  const part = await request.file().catch(refuseBroken);
  if (!part) refuseBroken();
  const upload = await buffer(part.file).catch(refuseBroken);
  if (part.file.truncated) throw tooLarge();
  return upload;
}

const signedText = (key: string, size: string, expires: string | number) =>
  `${key}/${size}/${expires}`;

export async function imageRoutes(api: Api, context: Context): Promise<void> {
  await api.register(multipart, { limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10 } });

  api.post(
    '/media',
    {
      config: { access: 'member' },
      schema: { consumes: ['multipart/form-data'], response: { 200: uploadReplySchema } },
    },
    async request => {
      spendAllowance(context, request.member, 'photos');
      return { objectKey: await storeImage(context, request.member.id, await readUpload(request)) };
    },
  );

  api.get(
    '/media/:key',
    {
      config: { access: 'member' },
      schema: { params: z.object({ key: idField }), response: { 200: imageLinksSchema } },
    },
    async ({ member, params: { key } }) => {
      if (!(await maySeeImage(context.db, member, key))) throw new Refusal(404, NOT_FOUND);
      const expires = (Math.floor(context.now().getTime() / LINK_STEP_MS) + 2) * LINK_STEP_MS;
      const linkTo = (size: Size) => {
        const signature = context.keys.sign(SIGNING_PURPOSE, signedText(key, size, expires));
        return `/media/${key}/${size}?expires=${expires}&signature=${signature}`;
      };
      const expiresAt = new Date(expires).toISOString();
      return { url: linkTo('full'), thumbnailUrl: linkTo('thumbnail'), expiresAt };
    },
  );

  api.get(
    '/media/:key/:size',
    {
      config: { access: 'public' },
      schema: {
        params: z.object({ key: idField, size: z.enum(SIZES) }),
        produces: ['image/jpeg'],
        querystring: z.object({
          expires: z.string().default(''),
          signature: z.string().default(''),
        }),
      },
    },
    async ({ params: { key, size }, query: { expires, signature } }, reply) => {
      if (!context.keys.verify(SIGNING_PURPOSE, signedText(key, size, expires), signature)) {
        throw new Refusal(403, 'That photo link is not valid.');
      }
      if (Number(expires) <= context.now().getTime()) {
        throw new Refusal(403, 'That photo link has expired. Open the photo again.');
      }
      const image = await readFile(imagePath(context.settings, key, size)).catch(error => {
        throw errorCode(error) === 'ENOENT' ? new Refusal(404, NOT_FOUND) : error;
      });
      return reply.type('image/jpeg').send(image);
    },
  );
}
