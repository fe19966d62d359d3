import { useSyncExternalStore } from 'react';

/** A value that plain functions can change and components can watch. */
export function createSignal<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<() => void>();
  const read = () => value;
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return {
    useValue: () => useSyncExternalStore(subscribe, read),
    /** Redraws its component only when the answer changes. */
    useTest: (test: (current: Value) => boolean) =>
      useSyncExternalStore(subscribe, () => test(value)),
    update(change: (current: Value) => Value) {
      value = change(value);
      listeners.forEach(listener => listener());
    },
  };
}
