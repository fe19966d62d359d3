import {
  isSettled,
  latestEntry,
  setsToGo,
  type WorkoutEntry,
  type WorkoutExercise,
  type WorkoutLog,
} from '@coachfit/core';
import { useCallback, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { haptics } from '../../services/haptics';
import { useAppSelector } from '../../store/hooks';
import { selectStopwatch } from '../../store/logger/timers';
import { showError } from '../ui';

/** Which card is open: one that the patient holds open (or none), or whichever is due from here. */
type Focus = { held: string | null } | { from: string | undefined };

/** The count remounts the menu, which is what opens it. */
type Menu = { key: string; opening: 'menu' | 'tick'; count: number };

export const focusOn = (entry: WorkoutEntry): Focus =>
  isSettled(entry) ? { held: entry.key } : { from: entry.key };

/** What a tap on a card's head does. The handlers never change, so a set redraws one card only. */
export function useCardFocus(
  workout: WorkoutLog,
  entries: readonly WorkoutEntry[],
  changeItems: (items: WorkoutExercise[]) => Promise<unknown>,
) {
  const timedKey = useAppSelector(state => selectStopwatch(state)?.entryKey);
  const [focus, setFocus] = useState<Focus>(() => {
    // Someone correcting a finished workout first needs to see all of it.
    const isReview = workout.status === 'completed' && entries.some(({ sets }) => sets.length > 0);
    return isReview && entries.length > 1
      ? { held: null }
      : { from: timedKey ?? latestEntry(entries)?.key };
  });
  const [menu, setMenu] = useState<Menu>({ key: '', opening: 'menu', count: 0 });

  const toggle = useCallback(
    (entry: WorkoutEntry, open: boolean) => setFocus(open ? focusOn(entry) : { held: null }),
    [],
  );
  const openMenu = useCallback(
    (key: string, opening: Menu['opening'] = 'menu') =>
      setMenu(({ count }) => ({ key, opening, count: count + 1 })),
    [],
  );
  const tick = useLatestCallback((entry: WorkoutEntry) => {
    const { key, item, sets } = entry;
    haptics.light();
    // Done by its sets, so only a change to those can undo it.
    if (isSettled(entry) && !item.skipped) return toggle(entry, true);
    if (setsToGo(entry) > 0 || (sets.length === 0 && !item.skipped)) return openMenu(key, 'tick');
    const items = entries.map(other =>
      other.key === key ? { ...item, skipped: !item.skipped } : other.item,
    );
    changeItems(items).then(() => setFocus({ from: key }), showError);
  });
  return { focus, setFocus, menu, toggle, openMenu, tick };
}
