import { reportError } from '../../services/crashReports';
import { haptics } from '../../services/haptics';
import { restAlert } from '../../services/restAlert';
import type { Watcher } from '../watcher';
import { expireRest, type Rest, selectRest } from './timers';

const COUNTDOWN_SECONDS = [3, 2, 1];
/** A timer this late was held up in the background, and the notification has spoken for it. */
const TOO_LATE_MS = 1500;

function countDown({ endsAt }: Rest, onEnd: () => void): () => void {
  const at = (dueAt: number, whenOnTime: () => void) =>
    setTimeout(() => Date.now() - dueAt < TOO_LATE_MS && whenOnTime(), dueAt - Date.now());
  const timers = [
    ...COUNTDOWN_SECONDS.map(seconds => at(endsAt - seconds * 1000, haptics.light)),
    at(endsAt - 500, () => restAlert.withdrawIfInFront().catch(reportError)),
    at(endsAt, () => {
      haptics.celebrate();
      restAlert.beep();
    }),
    setTimeout(onEnd, endsAt - Date.now()),
  ];
  return () => timers.forEach(clearTimeout);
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
