import type { ImageLinks, UploadReply } from '@coachfit/core';
import { ApiError, StorageError } from '../../services/errors';
import { toFormPart } from '../../services/imagePicker';
import { waitingImages } from '../../services/waitingImages';
import type { AppThunk } from '../createStore';
import { serverApi } from '../serverApi';

/** A photo on a weak signal takes longer than any other call. */
const UPLOAD_TIMEOUT_MS = 120_000;

export const { useImageLinksQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    imageLinks: build.query<ImageLinks, string>({ query: key => ({ url: `/media/${key}` }) }),
  }),
});

/** Uploads an image, and resolves to its object key. */
export const uploadImage =
  (uri: string): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, { api }) => {
    const data = new FormData();
    data.append('file', await toFormPart(uri));
    const { objectKey } = await api.request<UploadReply>({
      method: 'POST',
      url: '/media',
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
    return objectKey;
  };

export const keepImage =
  (name: string, pickedUri: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { account }) =>
    waitingImages.keep(account.userId, name, pickedUri).catch(cause => {
      throw new StorageError(cause);
    });

export const uploadKeptImage =
  (name: string): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { account }) => {
    const uri = await waitingImages.uriOf(account.userId, name);
    // Treated as a refusal, since trying again cannot help.
    if (!uri) throw new ApiError('That photo is no longer on this device.', 'answered', 410);
    return dispatch(uploadImage(uri));
  };

export const dropKeptImage =
  (name: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { account }) =>
    waitingImages.remove(account.userId, name);
