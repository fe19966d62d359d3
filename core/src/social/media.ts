import { z } from 'zod';
import { idField, instantField } from '../common';
import { progressPhotoSchema } from './records';

export const IMAGE_LONG_EDGE = 2048;
export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 50_000_000;

export const uploadReplySchema = z.object({ objectKey: idField });
export type UploadReply = z.infer<typeof uploadReplySchema>;

/** Signed paths on the server, good until `expiresAt`. */
export const imageLinksSchema = z.object({
  url: z.string(),
  thumbnailUrl: z.string(),
  expiresAt: instantField,
});
export type ImageLinks = z.infer<typeof imageLinksSchema>;

/** The body of `POST /photos`. With the phone's own id, a retry adds no second photo. */
export const newPhotoSchema = progressPhotoSchema
  .omit({ uploadState: true })
  .extend({ id: idField })
  .partial({ id: true, takenAt: true, date: true });
export type NewPhoto = z.infer<typeof newPhotoSchema>;
