import { StyleSheet, View, type ViewStyle } from 'react-native';
import { palette, PILL_TINT, radius, space, tint, type Tone } from '../../theme';
import { Icon, type IconName } from '../icons';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { tone: 'soft', disc: {} },
  raised: { tone: 'soft', disc: { backgroundColor: tint(palette.ink, 0.07) } },
  tinted: { tone: 'mint', disc: { backgroundColor: tint(palette.mint, PILL_TINT) } },
  solid: { tone: 'onBright', disc: { backgroundColor: palette.mint } },
} as const satisfies Record<string, { tone: Tone; disc: ViewStyle }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  tone,
  filled,
  style,
  ...rest
}: IconButtonProps) {
  const look = VARIANTS[variant];
  return (
    <Touchable style={[styles.centred, style]} {...rest}>
      <View style={[styles.centred, styles.disc, look.disc]}>
        <Icon name={icon} tone={tone ?? look.tone} filled={filled} />
      </View>
    </Touchable>
  );
}

/** Goes in a Page's `floating` slot. */
export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable label={label} onPress={onPress} style={[styles.centred, styles.floating]}>
      <Icon name="plus" size={26} tone="onBright" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 38, height: 38, borderRadius: radius.pill },
  floating: {
    width: 56,
    height: 56,
    marginRight: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.mint,
    boxShadow: `0 4px 16px ${tint(palette.mint, 0.35)}`,
  },
});
