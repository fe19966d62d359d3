import { startTransition, useEffect, useState } from 'react';
import { nextPaint } from './nextPaint';

/** Follows `value` once it has been painted. `useDeferredValue` can start its work before then. */
export function useAfterPaint<Value extends boolean | string | null>(value: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    if (value !== painted) void nextPaint().then(() => startTransition(() => setPainted(value)));
  }, [painted, value]);
  return painted;
}
