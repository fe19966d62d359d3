import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { palette, type Wash, washes } from '../../theme';

/** Stretches a gradient over its parent. Ids are page-wide in a browser, so each gets its own. */
function Paint({ children: gradient }: { children: (id: string) => ReactNode }) {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>{gradient(id)}</Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

export function WashFill({ wash }: { wash: Wash }) {
  const { color, strength } = washes[wash];
  return (
    <Paint>
      {id => (
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={strength} />
          <Stop offset="1" stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      )}
    </Paint>
  );
}

/** A soft light in the top left corner of a screen. */
export function CornerGlow() {
  return (
    <View style={[styles.glow, styles.untouchable]}>
      <Paint>
        {id => (
          <RadialGradient id={id} cx="0" cy="0" fx="0" fy="0" r="1">
            <Stop offset="0" stopColor={palette.mint} stopOpacity={0.2} />
            <Stop offset="0.5" stopColor={palette.mint} stopOpacity={0.06} />
            <Stop offset="1" stopColor={palette.mint} stopOpacity={0} />
          </RadialGradient>
        )}
      </Paint>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  glow: { position: 'absolute', top: 0, left: 0, width: '100%', maxWidth: 520, height: 340 },
});
