import { startTransition, useCallback, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../../store/createStore';
import { useAppDispatch } from '../../store/hooks';
import { keepUnlogged, selectUnlogged, type Unlogged } from '../../store/logger/unlogged';
import { showError } from '../ui';

/** What the patient has changed from an entry's prefill. It outlasts the card and the screen. */
export function useUnloggedValues(workoutId: string, entryKey: string) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  // Shown from state, so that a stepper never waits for storage.
  const [values, setValues] = useState(() => selectUnlogged(store.getState(), workoutId, entryKey));
  const latest = useRef(values);

  const replace = useCallback(
    (next: Unlogged | undefined) => {
      if (next === latest.current) return;
      latest.current = next;
      setValues(next);
      dispatch(keepUnlogged(workoutId, entryKey, next)).catch(showError);
    },
    [dispatch, entryKey, workoutId],
  );
  const change = useCallback(
    (more: Unlogged) => replace({ ...latest.current, ...more }),
    [replace],
  );
  // In step with the logged set's arrival, so that the earlier prefill never shows in between.
  return { values, change, clear: () => startTransition(() => replace(undefined)) };
}
