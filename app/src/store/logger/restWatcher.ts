import { reportError } from '../../services/crashReports';
import { restAlert } from '../../services/restAlert';
import type { Watcher } from '../watcher';
import { countDownTo, ifOnTime } from './countDown';
import { expireRest, type Rest, selectRest } from './timers';

function countDown({ endsAt }: Rest, onEnd: () => void): () => void {
  const silence = countDownTo(endsAt);
  const timers = [
    ifOnTime(endsAt - 500, () => restAlert.withdrawIfInFront().catch(reportError)),
    setTimeout(onEnd, endsAt - Date.now()),
  ];
  return () => {
    silence();
    timers.forEach(clearTimeout);
  };
}

/** Sounds the end of a rest, whatever screen is open and with the phone locked. */
export const restWatcher: Watcher = {
  start(store) {
    let followed: Rest | null = null;
    let stopCounting: (() => void) | undefined;
    let ranOut = false;

    function follow() {
      const rest = selectRest(store.getState());
      if (rest === followed) return;
      followed = rest;
      stopCounting?.();
      if (!rest) {
        // A notification that is due on a locked phone must still be shown.
        (ranOut ? restAlert.withdrawIfInFront() : restAlert.withdraw()).catch(reportError);
        return;
      }
      ranOut = false;
      restAlert.schedule(rest.endsAt).catch(reportError);
      stopCounting = countDown(rest, () => {
        ranOut = true;
        store.dispatch(expireRest(rest)).catch(reportError);
      });
    }

    follow();
    const unsubscribe = store.subscribe(follow);
    return () => {
      unsubscribe();
      stopCounting?.();
    };
  },
  onSignOut: () => restAlert.withdraw(),
};
