import { MINUTE_MS } from '@coachfit/core';
import { lightFormat } from 'date-fns/lightFormat';
import { useLayoutEffect, useState } from 'react';
import { onForeground } from '../services/foreground';

/** The calendar day on this phone, `YYYY-MM-DD`, at an instant: by default now. */
export const localDay = (instant: string | number = Date.now()): string =>
  lightFormat(new Date(instant), 'yyyy-MM-dd');

/** Reads the clock every `everyMs` and on return to the app, and re-renders when the value moves. */
export function useClock<Value>(read: () => Value, everyMs: number): Value {
  const [value, setValue] = useState(read);
  // Before drawing, since a pane may have been built days before it is shown.
  useLayoutEffect(() => {
    const tick = () => setValue(read());
    tick();
    const timer = setInterval(tick, everyMs);
    const stop = onForeground(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [read, everyMs]);
  return value;
}

const readNow = () => Date.now();
const readToday = () => localDay();

export const useNow = (everyMs = MINUTE_MS): number => useClock(readNow, everyMs);

/** Today's date, which turns over at midnight while the screen is open. */
export const useToday = (): string => useClock(readToday, MINUTE_MS / 4);
