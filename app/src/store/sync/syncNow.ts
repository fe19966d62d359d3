import { ApiError, messageOf } from '../../services/errors';
import type { AppThunk } from '../createStore';
import { selectPatientId } from '../session/selectors';
import { syncEnded } from './connectionSlice';

/**
 * Brings a patient's records level with the server: by default those in view.
 * A failure goes to the connection bar, and resolves to false.
 */
export const syncNow =
  (patientId?: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, runtime) => {
    const id = patientId ?? selectPatientId(getState());
    if (!id || !runtime.isSignedIn) return true;
    const { account } = runtime;
    try {
      await account.sync(id);
      dispatch(syncEnded(null));
      return true;
    } catch (error) {
      if (account.isClosed) return false;
      // No longer this coach's client, so the copy must go too.
      if (error instanceof ApiError && error.status === 404 && id !== account.userId) {
        await account.dropClient(id);
        return false;
      }
      const unreachable = error instanceof ApiError && error.reach !== 'answered';
      if (!unreachable) dispatch(syncEnded(messageOf(error)));
      runtime.reportError(error);
      return false;
    }
  };
