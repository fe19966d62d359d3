import { clamp } from '@coachfit/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { nearestStop, type Stop } from './chartLayout';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** The last day on a line, or failing that the last bar. */
function latestIndex(stops: readonly Stop[]): number {
  const onLine = stops.findLastIndex(stop => stop.dots.length > 0);
  return onLine < 0 ? stops.length - 1 : onLine;
}

/** Which day is being read, by touch, screen reader or arrow key. At first it is the latest. */
export function useScrubbing(stops: readonly Stop[]) {
  const [picked, setPicked] = useState<{ index: number; date: string }>();
  const isPicked = picked !== undefined && stops[picked.index]?.date === picked.date;
  const index = isPicked ? picked.index : latestIndex(stops);

  const pick = (next: number) => {
    const stop = stops[next];
    if (!stop || (isPicked && next === index)) return;
    setPicked({ index: next, date: stop.date });
  };
  // The gesture is built once: replacing it in the middle of a drag would cost a frame.
  const pickAt = useRef<(x: number) => void>(null);
  useEffect(() => {
    pickAt.current = x => pick(nearestStop(stops, x));
  });
  const gesture = useMemo(() => {
    const follow = ({ x }: { x: number }) => pickAt.current?.(x);
    // A drag that starts up or down is left to the page's scrolling.
    const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-10, 10]);
    const tap = Gesture.Tap().runOnJS(true).maxDistance(10);
    return Gesture.Race(drag.onStart(follow).onUpdate(follow), tap.onStart(follow));
  }, []);

  const step = (by: number) => pick(clamp(index + by, 0, stops.length - 1));
  const sliderProps = {
    accessible: true,
    focusable: true,
    // iOS ignores `role: 'slider'`, and VoiceOver could then not step through the days.
    accessibilityRole: 'adjustable',
    'aria-valuemin': 0,
    'aria-valuemax': stops.length - 1,
    'aria-valuenow': index,
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      step(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown: ({ nativeEvent }: { nativeEvent: { key: string } }) => {
      const by = KEY_STEPS[nativeEvent.key];
      if (by) step(by);
    },
  } as const;

  return { stop: stops[index], isPicked, gesture, sliderProps };
}
