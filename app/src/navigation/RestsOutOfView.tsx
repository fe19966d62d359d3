import { useIsFocused } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Provider, useStore } from 'react-redux';

/** The same store, whose news can be held back. Reading and dispatching are never held. */
function withHeldNews(store: Store) {
  const listeners = new Set<() => void>();
  let isHeld = false;
  return {
    store: {
      ...store,
      subscribe(listener: () => void) {
        listeners.add(listener);
        const unsubscribe = store.subscribe(() => isHeld || listener());
        return () => {
          listeners.delete(listener);
          unsubscribe();
        };
      },
    },
    hold(shouldHold: boolean) {
      const isReleased = isHeld && !shouldHold;
      isHeld = shouldHold;
      if (isReleased) listeners.forEach(listener => listener());
    },
  };
}

/**
 * A screen that is covered, or in another tab, hears nothing from the store, so a write costs only
 * what is in view. It catches up before it is drawn again.
 */
function RestsOutOfView({ children }: { children: ReactNode }) {
  const parent = useStore();
  const { store, hold } = useMemo(() => withHeldNews(parent), [parent]);
  const isInView = useIsFocused();
  useLayoutEffect(() => hold(!isInView), [hold, isInView]);
  return (
    <View style={[styles.screen, !isInView && UNPAINTED]}>
      <Provider store={store}>{children}</Provider>
    </View>
  );
}

/** The `screenLayout` of every navigator. */
export const restOutOfView = ({ children }: { children: ReactNode }) => (
  <RestsOutOfView>{children}</RestsOutOfView>
);

// A phone detaches a hidden tab. A browser would go on painting it, and let the Tab key into it.
const UNPAINTED = Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle });

const styles = StyleSheet.create({ screen: { flex: 1 } });
