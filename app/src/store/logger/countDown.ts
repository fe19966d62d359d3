import { haptics } from '../../services/haptics';
import { restAlert } from '../../services/restAlert';

const COUNTDOWN_SECONDS = [3, 2, 1];
/** A timer this late was held up in the background, and its moment has passed. */
const TOO_LATE_MS = 1500;

export const ifOnTime = (dueAt: number, act: () => void) =>
  setTimeout(() => Date.now() - dueAt < TOO_LATE_MS && act(), dueAt - Date.now());

/** Ticks through the last seconds before an instant and beeps at it. Returns what calls that off. */
export function countDownTo(endsAt: number): () => void {
  const timers = [
    ...COUNTDOWN_SECONDS.map(seconds => ifOnTime(endsAt - seconds * 1000, haptics.light)),
    ifOnTime(endsAt, () => {
      haptics.celebrate();
      restAlert.beep();
    }),
  ];
  return () => timers.forEach(clearTimeout);
}
