import { backgroundTask } from '../services/backgroundTask';
import type { AppStore } from './createStore';
import { resumeSession } from './session/lifecycle';
import type { Watcher } from './watcher';

/** Gives each watcher its turn, whatever became of the one before. False if any failed. */
export async function catchUpInBackground(store: AppStore): Promise<boolean> {
  const { runtime } = store;
  await store.dispatch(resumeSession());
  let succeeded = store.getState().session.status === 'ready';
  for (const watcher of runtime.watchers) {
    // Asked each time, since a sync can find that the session has ended.
    if (!runtime.isSignedIn) break;
    try {
      await watcher.runInBackground?.(store);
    } catch (error) {
      runtime.reportError(error);
      succeeded = false;
    }
  }
  return succeeded;
}

/** The system wakes the app only while somebody is signed in. */
export const backgroundWatcher: Watcher = {
  start({ runtime }) {
    backgroundTask.enable().catch(runtime.reportError);
    return () => {};
  },
  onSignOut: backgroundTask.disable,
};
