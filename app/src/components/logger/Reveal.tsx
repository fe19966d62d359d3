import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useAfterPaint } from '../../utils/useAfterPaint';
import { useIsJustStored } from './justStored';

interface RevealProps extends ViewProps {
  isShown: boolean;
  /** The likeness of the set whose logging will reverse `isShown`, so that it need not wait. */
  turnsFor?: string;
}

/** Lays out its children unseen and out of reach, so that showing them changes one opacity. */
export function Reveal({ isShown: wasShown, turnsFor, style, testID, ...view }: RevealProps) {
  const isShown = useIsJustStored(turnsFor) ? !wasShown : wasShown;
  // Coming within reach restyles every child, so that waits. Only a browser knows `inert`.
  const inert = !useAfterPaint(isShown);
  return (
    <View
      collapsable={false}
      aria-hidden={!isShown}
      testID={isShown ? testID : undefined}
      {...{ inert, ...view }}
      style={[style, styles.paintedAhead, !isShown && styles.unseen, inert && styles.untouchable]}
    />
  );
}

const styles = StyleSheet.create({
  paintedAhead: Platform.select({ web: { willChange: 'opacity' }, default: {} }) as ViewStyle,
  unseen: { opacity: 0 },
  untouchable: { pointerEvents: 'none' },
});
