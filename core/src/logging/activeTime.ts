import { HOUR_MS } from '../common';
import type { SetLog } from '../training';

/** Longer than this with nothing logged, and the patient has left rather than rested. */
const LONGEST_BREAK_MS = HOUR_MS;

type TimedSet = Pick<SetLog, 'loggedAt' | 'seconds'>;

interface ActiveTime {
  seconds: number;
  /** Nothing has been logged for so long that the clock has stopped at the last set. */
  isLeftOpen: boolean;
}

/** How long a draft has really lasted. A long break, such as a night, is not counted. */
export function activeTime(
  startedAt: string,
  sets: readonly TimedSet[],
  nowMs: number,
): ActiveTime {
  const moments = sets
    .map(set => ({ at: Date.parse(set.loggedAt ?? startedAt), workMs: (set.seconds ?? 0) * 1000 }))
    .sort((a, b) => a.at - b.at);
  let reached = Date.parse(startedAt);
  let activeMs = 0;
  let isLeftOpen = false;
  for (const { at, workMs } of [...moments, { at: nowMs, workMs: 0 }]) {
    const gapMs = Math.max(0, at - reached);
    isLeftOpen = gapMs - workMs > LONGEST_BREAK_MS;
    activeMs += isLeftOpen ? workMs : gapMs;
    reached += gapMs;
  }
  return { seconds: Math.floor(activeMs / 1000), isLeftOpen };
}

export const instantAfter = (instant: string, seconds: number): string =>
  new Date(Date.parse(instant) + seconds * 1000).toISOString();
