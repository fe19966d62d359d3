import { createBackoff } from '../utils/backoff';
import { coalesce } from '../utils/taskQueue';
import type { AppStore, AppThunk, RootState } from './createStore';

/**
 * Runs `drain` now, whenever its queue changes or the connection returns, and again after a
 * failure. Returns the function that stops it.
 */
export function keepDraining(
  store: AppStore,
  selectQueue: (state: RootState) => unknown,
  drain: () => AppThunk<Promise<void>>,
): () => void {
  let stopped = false;
  const run = coalesce(async () => {
    if (stopped) return;
    try {
      await store.dispatch(drain());
      backoff.reset();
    } catch (error) {
      store.runtime.reportError(error);
      if (!stopped) backoff.retryLater();
    }
  });
  const backoff = createBackoff(run);

  let queue = selectQueue(store.getState());
  const unsubscribe = store.subscribe(() => {
    const changed = selectQueue(store.getState());
    if (changed === queue) return;
    queue = changed;
    void run();
  });
  const unlisten = store.runtime.socket.listen({ onOpen: run });
  void run();

  return () => {
    stopped = true;
    unsubscribe();
    unlisten();
    backoff.reset();
  };
}
