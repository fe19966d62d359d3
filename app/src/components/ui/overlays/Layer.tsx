import { createContext, type ReactNode, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createSignal } from '../../../utils/signal';

export const SLIDE_MS = 220;

interface LayerEntry {
  id: string;
  content: ReactNode;
  /** Closed, and kept on screen only for its exit animation. */
  leaving: boolean;
}

export const layers = createSignal<readonly LayerEntry[]>([]);

export const LayerContext = createContext({ onTop: false, leaving: false });

const show = (entry: LayerEntry) =>
  layers.update(all =>
    all.some(({ id }) => id === entry.id)
      ? all.map(other => (other.id === entry.id ? entry : other))
      : [...all, entry],
  );

function hide(id: string, animated: boolean) {
  const remove = () => layers.update(all => all.filter(entry => entry.id !== id || !entry.leaving));
  layers.update(all => all.map(entry => (entry.id === id ? { ...entry, leaving: true } : entry)));
  if (animated) setTimeout(remove, SLIDE_MS);
  else remove();
}

/**
 * Draws its children in the OverlayHost, above every screen. They are handed over before paint:
 * the sheet library's own portal does it after, and so drops characters that are typed quickly.
 */
export function Layer({ children }: { children: ReactNode }) {
  const id = useId();
  const still = useReducedMotion();
  // A keyboard left open by the screen underneath would cover the layer.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => show({ id, content: children, leaving: false }), [id, children]);
  useLayoutEffect(() => () => hide(id, !still), [id, still]);
  return null;
}
