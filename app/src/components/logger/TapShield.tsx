import { type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export interface TapShieldHandle {
  setRaised: (raised: boolean) => void;
}

/**
 * Takes the taps meant for its siblings. The cards move when a set is logged, so the second half
 * of a double tap could land on anything. It keeps its own state, so raising it redraws no card.
 */
export function TapShield({ ref }: { ref: Ref<TapShieldHandle> }) {
  const [isRaised, setRaised] = useState(false);
  useImperativeHandle(ref, () => ({ setRaised }), []);
  return isRaised ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
