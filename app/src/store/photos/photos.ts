import { compareText, type NewPhoto, type Pose } from '@coachfit/core';
import { createSelector } from '@reduxjs/toolkit';
import { ApiError } from '../../services/errors';
import { newId } from '../../utils/ids';
import type { AppThunk, RootState } from '../createStore';
import { defineKeptValue } from '../keptValues';
import { selectRecords } from '../records/selectors';
import { syncNow } from '../sync/syncNow';
import { dropKeptImage, keepImage, uploadKeptImage } from './images';

/** A progress photo as the grid shows it. Until it has an object key, its image is on this phone. */
export interface Photo {
  id: string;
  takenAt: string;
  date: string;
  pose: Pose;
  objectKey?: string;
  /** Why the server refused it. */
  problem?: string;
}

export const waitingPhotos = defineKeptValue<Photo[]>('waitingPhotos', [], {
  outlivesSignOut: true,
});

/** Newest first. */
export const selectPhotos = createSelector(
  (state: RootState) => selectRecords(state, 'progressPhoto'),
  waitingPhotos.select,
  (stored, waiting): Photo[] =>
    [...new Map([...waiting, ...stored].map(photo => [photo.id, photo])).values()].sort(
      (a, b) => compareText(b.date, a.date) || compareText(b.takenAt, a.takenAt),
    ),
);

export const addPhoto =
  (photo: Pick<Photo, 'date' | 'pose'>, pickedUri: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const id = newId();
    await dispatch(keepImage(id, pickedUri));
    const takenAt = new Date().toISOString();
    await dispatch(waitingPhotos.update(all => [...all, { ...photo, id, takenAt }]));
  };

const stopWaiting =
  (id: string): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(waitingPhotos.update(all => all.filter(photo => photo.id !== id)));
    await dispatch(dropKeptImage(id));
  };

export const setPhotoProblem = (id: string, problem: string | undefined) =>
  waitingPhotos.update(all => all.map(photo => (photo.id === id ? { ...photo, problem } : photo)));

const deleteOnServer =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api }) => {
    await api.request({ method: 'DELETE', url: `/photos/${id}` });
    await dispatch(syncNow());
  };

export const deletePhoto =
  ({ id, objectKey }: Photo): AppThunk<Promise<void>> =>
  async dispatch => {
    if (objectKey) await dispatch(deleteOnServer(id));
    await dispatch(stopWaiting(id));
  };

export const uploadWaitingPhotos =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api, account }) => {
    const isWanted = (id: string) => waitingPhotos.select(getState()).some(one => one.id === id);
    for (const { id, takenAt, date, pose, problem } of waitingPhotos.select(getState())) {
      if (problem || !isWanted(id)) continue;
      try {
        const objectKey = await dispatch(uploadKeptImage(id));
        if (account.isClosed || !isWanted(id)) continue;
        const data: NewPhoto = { id, takenAt, date, pose, objectKey };
        await api.request({ method: 'POST', url: '/photos', data });
        if (account.isClosed) return;
        if (!isWanted(id)) await dispatch(deleteOnServer(id));
        // Pulled first, so that the photo never drops out of the grid in between.
        await dispatch(syncNow());
        await dispatch(stopWaiting(id));
      } catch (error) {
        if (!(error instanceof ApiError && error.isRefusal)) throw error;
        await dispatch(setPhotoProblem(id, error.message));
      }
    }
  };
