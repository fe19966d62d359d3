import { useCallback, useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../../theme';

/**
 * Scrolls just enough to show the `target`, whenever it is replaced or the room shrinks.
 * When it cannot all fit, its foot wins, because that is where the button is.
 */
export function useKeepInView(targetKey: string | undefined) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const target = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const animated = !useReducedMotion();

  const reveal = useCallback(() => {
    if (!content.current) return;
    target.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const { top, height: room } = viewport.current;
      const wanted = Math.max(0, Math.min(top, y), y + height + space.lg - room);
      if (room > 0 && Math.abs(wanted - top) > 1) {
        scroller.current?.scrollTo({ y: wanted, animated });
      }
    });
  }, [animated]);

  useEffect(reveal, [reveal, targetKey]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 50,
    onScroll: event => void (viewport.current.top = event.nativeEvent.contentOffset.y),
    onContentSizeChange: reveal,
    onLayout(event) {
      const [before, now] = [viewport.current.height, event.nativeEvent.layout.height];
      viewport.current.height = now;
      // More room hides nothing, and the patient may have scrolled away on purpose.
      if (before === 0 || now < before) reveal();
    },
  };
  return { scroller, content, target, scrollProps };
}
