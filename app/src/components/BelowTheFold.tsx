import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { nextPaint } from '../utils/nextPaint';
import { Stack } from './ui';

/** The end of a long screen. It is built after the top, and laid out once that has been shown. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const isBuilt = useDeferredValue(true, false);
  const isInView = useIsFocused();
  const [isLaidOut, setLaidOut] = useState(false);
  useEffect(() => {
    if (isInView) void nextPaint().then(() => setLaidOut(true));
  }, [isInView]);
  return isBuilt && <Stack style={!isLaidOut && styles.waiting}>{children}</Stack>;
}

const styles = StyleSheet.create({ waiting: { display: 'none' } });
