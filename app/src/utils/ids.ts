import { v7 } from 'uuid';

/** A new id. Ids made on one device sort in the order they were made. */
export const newId = (): string => v7();

/** A new id that sorts after `previous`, even if the clock has been set back since. */
export function newIdAfter(previous: string | undefined): string {
  const id = newId();
  if (!previous || id > previous) return id;
  // Its first twelve hex digits are the time in milliseconds.
  return v7({ msecs: parseInt(previous.replace('-', '').slice(0, 12), 16) + 1 });
}
