import type { EnteredSet } from '../../store/logger/workouts';
import { nextPaint } from '../../utils/nextPaint';
import { createSignal } from '../../utils/signal';
import { valuesOf } from './feats';

/** The same for a set that is laid out ahead and for that set once it is logged. */
export const likenessOf = (exerciseId: string, set: EnteredSet): string =>
  JSON.stringify([exerciseId, set.isWarmup, valuesOf(set)]);

const justStored = createSignal<string | null>(null);

/** Whether such a set is in storage, and the store has yet to hear of it. */
export const useIsJustStored = (likeness: string | undefined): boolean =>
  justStored.useTest(stored => stored === likeness);

/** Gives what was laid out for a set a frame of its own, between storage and the store. */
export const showingFirst = (
  likeness: string,
  save: (showFirst: () => Promise<unknown>) => Promise<unknown>,
): Promise<unknown> =>
  save(() => {
    justStored.update(() => likeness);
    return nextPaint();
  }).finally(() => justStored.update(() => null));
