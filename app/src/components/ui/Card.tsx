import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { palette, radius, type Space, space, tint, type Wash, washes } from '../../theme';
import { WashFill } from './Gradients';
import { OnWashContext } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  /** `open` is the card being worked on; `well` sinks into another card; `dashed` is a prompt. */
  variant?: 'plain' | 'open' | 'well' | 'dashed';
  /** A gradient: mint for the hero, slate for data, gold for bests. */
  wash?: Wash;
  /** The colour of a line down the left edge. */
  stripe?: string;
  padding?: Space | 'none';
  gap?: Space | 'none';
  grow?: boolean;
  /** Makes the whole card one button, so put no other control inside it. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

const sizeOf = (step: Space | 'none') => (step === 'none' ? 0 : space[step]);

export function Card({
  variant = 'plain',
  wash,
  stripe,
  padding = 'lg',
  gap = 'sm',
  grow,
  onPress,
  label,
  style,
  testID,
  children,
}: CardProps) {
  // Flattened, or a browser would let `padding` beat a caller's `paddingHorizontal`.
  const surface = StyleSheet.flatten([
    styles.plain,
    styles[variant],
    wash && { backgroundColor: washes[wash].base, borderColor: tint(washes[wash].color, 0.3) },
    wash === 'mint' && styles.hero,
    { padding: sizeOf(padding), gap: sizeOf(gap) },
    grow && styles.grow,
    style,
  ]);
  const content = (
    <OnWashContext value={wash !== undefined}>
      {wash && <WashFill wash={wash} />}
      {stripe && <View style={[styles.stripe, { backgroundColor: stripe }]} />}
      {children}
    </OnWashContext>
  );
  return onPress ? (
    <Touchable onPress={onPress} label={label} style={surface} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={surface} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  plain: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
  open: {
    backgroundColor: palette.raised,
    borderColor: tint(palette.mint, 0.28),
    borderRadius: radius.hero,
  },
  well: { backgroundColor: palette.page, borderRadius: radius.button },
  dashed: { backgroundColor: 'transparent', borderStyle: 'dashed', borderColor: palette.outline },
  hero: { borderRadius: radius.hero },
  grow: { flex: 1 },
  stripe: {
    position: 'absolute',
    left: 0,
    top: space.md,
    bottom: space.md,
    width: 3,
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
  },
});
