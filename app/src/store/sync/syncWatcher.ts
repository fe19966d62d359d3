import type { SyncNudge } from '@coachfit/core';
import { onForeground } from '../../services/foreground';
import { onNetworkChange } from '../../services/network';
import { createBackoff } from '../../utils/backoff';
import { coalesce } from '../../utils/taskQueue';
import type { AppStore } from '../createStore';
import { selectUnsentCount } from '../records/selectors';
import { serverApi } from '../serverApi';
import { refreshProfile } from '../session/profile';
import { selectPatientId } from '../session/selectors';
import type { Watcher } from '../watcher';
import { reachChanged, selectReach } from './connectionSlice';
import { syncNow } from './syncNow';

/** Lets a burst of edits share one request, and keeps the request out of the way of the tap. */
const PUSH_DELAY_MS = 400;

/** Syncs now and after each local edit, and keeps trying after a failure. */
function keepSyncing(store: AppStore) {
  let stopped = false;
  let pushTimer: ReturnType<typeof setTimeout> | undefined;
  const backoff = createBackoff(sync);

  async function sync() {
    clearTimeout(pushTimer);
    pushTimer = undefined;
    const succeeded = await store.dispatch(syncNow());
    if (succeeded || stopped) backoff.reset();
    else backoff.retryLater();
  }

  let { records } = store.getState();
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (state.records === records) return;
    records = state.records;
    if (selectUnsentCount(state) > 0 && selectReach(state) === 'answered') {
      pushTimer ??= setTimeout(sync, PUSH_DELAY_MS);
    }
  });

  function stop() {
    stopped = true;
    unsubscribe();
    clearTimeout(pushTimer);
    backoff.reset();
  }
  return { sync, stop };
}

/** Keeps the socket open. Each attempt first asks for the profile, which renews a stale token. */
function keepConnected(store: AppStore) {
  const { api, socket, reportError } = store.runtime;
  let stopped = false;

  const connect = coalesce(async () => {
    if (stopped) return;
    try {
      await store.dispatch(refreshProfile());
      if (!stopped && !socket.isOpen()) socket.open(api.socketUrl());
    } catch (error) {
      reportError(error);
      if (!stopped) backoff.retryLater();
    }
  });
  const backoff = createBackoff(connect);
  const unlisten = socket.listen({ onOpen: backoff.reset, onClose: backoff.retryLater });

  function stop() {
    stopped = true;
    unlisten();
    backoff.reset();
    socket.close();
  }
  return { connect, stop };
}

export const syncWatcher: Watcher = {
  start(store) {
    const { socket, device } = store.runtime;
    const syncing = keepSyncing(store);
    const connection = keepConnected(store);

    function catchUp() {
      socket.probe();
      void connection.connect();
      void syncing.sync();
    }

    const stops = [
      syncing.stop,
      connection.stop,
      socket.listen<SyncNudge>({
        // Nudges sent while the socket was down are gone, so ask.
        onOpen() {
          void syncing.sync();
          store.dispatch(serverApi.internalActions.onOnline());
        },
        onFrame(frame) {
          if (frame.type !== 'sync.nudge' || frame.deviceId === device.id) return;
          if (frame.patientId === selectPatientId(store.getState())) void syncing.sync();
        },
      }),
      onNetworkChange(connected => {
        if (connected) return catchUp();
        store.dispatch(reachChanged('offline'));
        socket.close();
      }),
      onForeground(() => {
        catchUp();
        store.dispatch(serverApi.internalActions.onFocus());
      }),
    ];
    catchUp();
    return () => stops.forEach(stop => stop());
  },

  countUnsent: selectUnsentCount,

  async runInBackground(store) {
    await store.dispatch(syncNow());
  },
};
