import {
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer';
import { type Platform, Runtime } from './Runtime';
import { serverApi } from './serverApi';
import { signOut } from './session/lifecycle';
import { signedOut } from './session/sessionSlice';
import { reachChanged, selectReach } from './sync/connectionSlice';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Runtime, UnknownAction>;

export interface AppStore {
  runtime: Runtime;
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): () => void;
}

/** Sign-out empties every slice, so nothing of one member can reach the next. */
const reducer = (state: RootState | undefined, action: UnknownAction) =>
  rootReducer(signedOut.match(action) ? undefined : state, action);

export function createStore(platform: Platform) {
  const runtime: Runtime = new Runtime(platform, {
    onReach(reach) {
      if (reach !== selectReach(store.getState())) store.dispatch(reachChanged(reach));
    },
    onSessionEnded() {
      store.dispatch(signOut('sessionEnded')).catch(platform.reportError);
    },
  });
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      // Both development checks would walk five years of records on every action.
      defaults({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
  });
  return Object.assign(store, { runtime });
}
