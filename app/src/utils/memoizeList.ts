import { weakMapMemoize } from '@reduxjs/toolkit';

const EMPTY: readonly never[] = Object.freeze([]);

/** Memoises `make`. Other arguments that give the same items give the same array too. */
export function memoizeList<Args extends unknown[], Item extends object>(
  make: (...args: Args) => readonly Item[],
): (...args: Args) => readonly Item[] {
  // Keyed by a list's first item, so that it is freed with the records at sign-out.
  const lastLists = new WeakMap<Item, readonly Item[]>();
  return weakMapMemoize((...args: Args) => {
    const list = make(...args);
    if (!list[0]) return EMPTY;
    const last = lastLists.get(list[0]);
    if (last?.length === list.length && last.every((item, at) => item === list[at])) return last;
    lastLists.set(list[0], list);
    return list;
  });
}
