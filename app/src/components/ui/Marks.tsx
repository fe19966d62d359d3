import { StyleSheet, View } from 'react-native';
import { palette, PILL_TINT, radius, space, tint, type Tone, tones } from '../../theme';
import { Icon, type IconName } from '../icons';
import { Text } from './Text';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  color?: string;
  size?: number;
}

/** An icon on a tint of its own colour. */
export function IconDisc({ icon, tone = 'mint', color = tones[tone], size = 38 }: IconDiscProps) {
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: tint(color, PILL_TINT) }]}
    >
      <Icon name={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const AVATAR_COLORS = [palette.mint, palette.blue, palette.slate, palette.amber];

/** A person's initials. The same name always gets the same colour. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const letters = (name.match(/\S+/g) ?? []).flatMap(word => word.match(/\p{L}/u) ?? []);
  const initials = letters.slice(0, 2).join('').toUpperCase();
  const seed = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const color = AVATAR_COLORS[seed % AVATAR_COLORS.length] ?? palette.mint;
  if (!initials) return <IconDisc icon="user" color={color} size={size} />;
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tint(color, PILL_TINT) }]}
    >
      <Text
        variant="strong"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
    </View>
  );
}

interface BadgeProps {
  count: number;
  /** What is counted, in full: "3 unread messages". */
  label: string;
  tone?: Tone;
}

/** A count in a solid pill. Nothing is drawn for zero. */
export function Badge({ count, label, tone = 'mint' }: BadgeProps) {
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.disc, styles.badge, { backgroundColor: tones[tone] }]}
    >
      <Text variant="caption" tone="onBright" style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { minWidth: 20, minHeight: 20, paddingHorizontal: space.xs + 2 },
  count: { fontWeight: '800' },
});
