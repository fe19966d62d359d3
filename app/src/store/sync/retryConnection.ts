import type { AppThunk } from '../createStore';
import { serverApi } from '../serverApi';
import { refreshProfile } from '../session/profile';
import { syncNow } from './syncNow';

/** The member's own "Try again": asks once more for everything that is on screen. */
export const retryConnection = (): AppThunk<Promise<void>> => async dispatch => {
  await dispatch(refreshProfile());
  dispatch(serverApi.internalActions.onOnline());
  await dispatch(syncNow());
};
