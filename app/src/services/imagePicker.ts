import { IMAGE_LONG_EDGE } from '@coachfit/core';
import { Linking } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { ExpectedError } from './errors';
import type { ImageSource, ImagePick } from './imagePick';

const OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: IMAGE_LONG_EDGE,
  compressImageMaxHeight: IMAGE_LONG_EDGE,
  // Below 1, Android re-encodes even a small picture, which drops its location.
  compressImageQuality: 0.8,
} as const;

const NO_CAMERA = ['E_CAMERA_IS_NOT_AVAILABLE', 'E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR'];

export async function pickImage(source: ImageSource): Promise<ImagePick> {
  try {
    const { path } = await (source === 'camera'
      ? ImagePicker.openCamera(OPTIONS)
      : ImagePicker.openPicker(OPTIONS));
    // iOS gives a bare path and Android a URI.
    return { outcome: 'picked', uri: path.startsWith('/') ? `file://${path}` : path };
  } catch (error) {
    const code = error instanceof Object && 'code' in error ? String(error.code) : '';
    if (code === 'E_PICKER_CANCELLED') return { outcome: 'cancelled' };
    if (/^E_NO_(CAMERA|LIBRARY)_PERMISSION$/.test(code)) return { outcome: 'denied' };
    if (NO_CAMERA.includes(code)) throw new ExpectedError('This device has no camera to use.');
    if (code === 'E_NO_IMAGE_DATA_FOUND') throw new ExpectedError('That file is not a photo.');
    throw error;
  }
}

export const openSystemSettings = (): Promise<void> => Linking.openSettings();

/** React Native reads the file itself when a form part names its URI. */
export const toFormPart = async (uri: string) =>
  ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob;
