import { IMAGE_LONG_EDGE } from '@coachfit/core';
import { ExpectedError } from './errors';
import type { ImagePick, ImageSource } from './imagePick';

function chooseFile(source: ImageSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export async function pickImage(source: ImageSource): Promise<ImagePick> {
  const file = await chooseFile(source);
  if (!file) return { outcome: 'cancelled' };
  const image = await createImageBitmap(file).catch(cause => {
    throw new ExpectedError('That file is not a photo.', { cause });
  });
  const scale = Math.min(1, IMAGE_LONG_EDGE / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return { outcome: 'picked', uri: canvas.toDataURL('image/jpeg', 0.8) };
}

/** A browser's file chooser needs no permission, so there is never one to change. */
export async function openSystemSettings(): Promise<void> {}

export const toFormPart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
