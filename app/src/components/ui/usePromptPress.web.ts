import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Presses as the finger lifts. A browser would first act out a mouse's move, focus and click. */
export function usePromptPress(onPress: () => void) {
  const isTap = useRef(false);
  return {
    onPress,
    onTouchStart: () => void (isTap.current = true),
    onTouchMove: () => void (isTap.current = false),
    onTouchEnd(event: GestureResponderEvent) {
      if (!isTap.current || !event.cancelable) return;
      event.preventDefault();
      onPress();
    },
  };
}
