import { z } from 'zod';
import { dateField, idField, instantField } from '../common';
import { recordKind } from '../sync/recordKind';

export const POSES = ['front', 'side', 'back'] as const;
export type Pose = (typeof POSES)[number];

export const progressPhotoSchema = z.object({
  takenAt: instantField,
  date: dateField,
  pose: z.enum(POSES, 'Choose front, side or back.'),
  objectKey: idField,
  uploadState: z.enum(['pending', 'uploaded', 'failed']).default('uploaded'),
});

export const PHOTO_RECORDS = {
  progressPhoto: recordKind({
    schema: progressPhotoSchema,
    pushedByPatient: false,
    filedUnder: photo => photo.date,
  }),
};
