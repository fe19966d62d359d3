import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../../store/createStore';
import { useAppSelector } from '../../store/hooks';

/** Selects only while its screen is in view, so that a screen under the logger costs a set nothing. */
export function useSelectorInView<Value>(
  select: (state: RootState) => Value,
  isEqual: (a: Value, b: Value) => boolean = shallowEqual,
): Value {
  const isFocused = useIsFocused();
  const last = useRef<{ value: Value }>(null);
  const value = useAppSelector(
    state => (isFocused || !last.current ? select(state) : last.current.value),
    isEqual,
  );
  last.current = { value };
  return value;
}
