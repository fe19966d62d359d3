import { startTransition, useEffect, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { nextPaint } from '../utils/nextPaint';
import type { RootState } from './createStore';

/**
 * Like `useAppSelector`, but redraws after whatever is urgent, such as the set just logged.
 * `id` must stay the same while the component is mounted.
 */
export function useUnhurriedSelector<Value extends object>(
  select: (state: RootState, id: string) => Value,
  id: string,
): Value {
  const store = useStore<RootState>();
  const [value, setValue] = useState(() => select(store.getState(), id));
  useEffect(() => {
    let latest: Value | undefined;
    let isWaiting = false;
    async function follow() {
      if (isWaiting) return;
      isWaiting = true;
      await nextPaint();
      isWaiting = false;
      const next = select(store.getState(), id);
      if (shallowEqual(latest, next)) return;
      latest = next;
      startTransition(() => setValue(next));
    }
    void follow();
    return store.subscribe(follow);
  }, [id, select, store]);
  return value;
}
