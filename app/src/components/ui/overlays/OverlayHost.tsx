import { type ReactNode, useEffect, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ConfirmDialog, questions } from './confirm';
import { LayerContext, layers } from './Layer';
import { currentToast, ToastArea } from './toast';

/**
 * Wraps the app once and draws sheets, questions and toasts above it.
 * A sheet's content sees the React contexts above this host, not those around the Sheet.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const open = layers.useValue();
  const [question] = questions.useValue();
  const top = open.filter(layer => !layer.leaving).pop();

  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);

  useEffect(
    () => () => {
      currentToast.update(() => null);
      questions.update(() => []);
      layers.update(() => []);
    },
    [],
  );

  return (
    <View style={styles.host}>
      <Level onTop={!top && !question} leaving={false}>
        {children}
      </Level>
      {open.map(layer => (
        <Level key={layer.id} onTop={layer === top && !question} leaving={layer.leaving}>
          {layer.content}
        </Level>
      ))}
      {question && <ConfirmDialog {...question} />}
      <ToastArea overSheet={Boolean(top)} />
    </View>
  );
}

interface LevelProps {
  onTop: boolean;
  leaving: boolean;
  children: ReactNode;
}

/** Only the top level can be touched, read out or, in a browser, tabbed into. */
function Level({ onTop, leaving, children }: LevelProps) {
  const state = useMemo(() => ({ onTop, leaving }), [onTop, leaving]);
  const reach = { 'aria-hidden': !onTop, inert: !onTop };
  return (
    <View
      {...reach}
      collapsable={false}
      pointerEvents={onTop ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
    >
      <LayerContext value={state}>{children}</LayerContext>
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' } });
