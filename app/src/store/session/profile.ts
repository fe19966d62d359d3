import type { Patient, ProfileChange, User } from '@coachfit/core';
import { shallowEqual } from 'react-redux';
import type { ApiRequest } from '../../services/api';
import { ApiError } from '../../services/errors';
import { deviceTimeZone } from '../../services/timeZone';
import type { AppThunk } from '../createStore';
import { syncNow } from '../sync/syncNow';
import { selectUser } from './selectors';
import { clientOpened, profileChanged } from './sessionSlice';

export const MEMBER_KEY = 'member';

const requestProfile =
  (request: Omit<ApiRequest, 'url'>): AppThunk<Promise<User>> =>
  async (dispatch, getState, runtime) => {
    const { account } = runtime;
    // In turn, so that a slow read can never undo a later change.
    return runtime.enqueueProfile(async () => {
      const user = await runtime.api.request<User>({ ...request, url: '/me' });
      if (account.isClosed || shallowEqual(user, selectUser(getState()))) return user;
      dispatch(profileChanged(user));
      await runtime.root.write({ [MEMBER_KEY]: user });
      return user;
    });
  };

export const updateProfile = (change: ProfileChange) =>
  requestProfile({ method: 'PATCH', data: change });

/** Picks up changes made elsewhere, and tells the server when the phone has changed time zone. */
export const refreshProfile = (): AppThunk<Promise<void>> => async (dispatch, _state, runtime) => {
  const user = await dispatch(requestProfile({ method: 'GET' }));
  const timeZone = deviceTimeZone();
  if (user.timeZone === timeZone) return;
  try {
    await dispatch(updateProfile({ timeZone }));
  } catch (error) {
    // A zone that the server does not know must not keep the phone from connecting.
    if (!(error instanceof ApiError && error.isRefusal)) throw error;
    runtime.reportError(new Error('The server refused this time zone.', { cause: error }));
  }
};

/** Points the patient screens at one of the coach's clients: first the stored copy, then a pull. */
export const openClient =
  (client: Patient): AppThunk<Promise<boolean>> =>
  dispatch => {
    dispatch(clientOpened(client));
    return dispatch(syncNow(client.id));
  };
