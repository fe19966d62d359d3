import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { IMAGE_LONG_EDGE, MAX_IMAGE_PIXELS } from '@coachfit/core';
import sharp from 'sharp';
import { Refusal } from '../errors';
import type { Settings } from '../settings';

export const MEDIA_FOLDER = 'media';
export const SIZES = ['full', 'thumbnail'] as const;
export type Size = (typeof SIZES)[number];

const THUMBNAIL_EDGE = 480;
const NOT_A_PHOTO = 'That file is not a photo we can read. Choose a JPEG, PNG or WebP picture.';
// Not SVG, which is a document that can refer to other files.
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

export const imagePath = ({ DATA_DIR }: Settings, key: string, size: Size) =>
  join(DATA_DIR, MEDIA_FOLDER, key.slice(0, 2), `${key}.${size}.jpg`);

function refuseUnreadable(): never {
  throw new Refusal(400, NOT_A_PHOTO);
}

/** Re-encodes an upload upright and within bounds. Location and all other metadata stay behind. */
export async function renderSizes(upload: Buffer): Promise<Record<Size, Buffer>> {
  if (upload.length === 0) refuseUnreadable();
  // Only the header is read here, so a huge picture is refused before it costs anything.
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new Refusal(413, 'That photo is over 50 megapixels. Choose a smaller one.');
  }
  const render = (source: Buffer, edge: number) =>
    sharp(source, { autoOrient: true, failOn: 'error' })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  const full = await render(upload, IMAGE_LONG_EDGE).catch(refuseUnreadable);
  return { full, thumbnail: await render(full, THUMBNAIL_EDGE) };
}

export async function writeSizes(settings: Settings, key: string, sizes: Record<Size, Buffer>) {
  await mkdir(dirname(imagePath(settings, key, 'full')), { recursive: true, mode: 0o700 });
  await Promise.all(
    SIZES.map(size => writeFile(imagePath(settings, key, size), sizes[size], { flush: true })),
  );
}

export const removeSizes = (settings: Settings, key: string) =>
  Promise.all(SIZES.map(size => rm(imagePath(settings, key, size), { force: true })));
