import { StyleSheet, View } from 'react-native';
import { PILL_TINT, radius, space, tint, type Tone, tones } from '../../theme';
import { Icon, type IconName } from '../icons';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  color?: string;
  icon?: IconName;
}

/** A small fact on a tint of its colour. For chips that are chosen between, see ChipGroup. */
export function Chip({ label, tone = 'soft', color = tones[tone], icon }: ChipProps) {
  return (
    <View style={[styles.chip, { backgroundColor: tint(color, PILL_TINT) }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm + 1,
    borderRadius: radius.pill,
  },
  label: { fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
});
