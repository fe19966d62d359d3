import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme';
import { Text } from './Text';

const SIZES = { small: 'value', medium: 'figure', large: 'display' } as const;

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  detail?: string;
  size?: keyof typeof SIZES;
  tone?: Tone;
  align?: 'center' | 'right';
  grow?: boolean;
  testID?: string;
}

/** A figure under its name, read out as one item. */
export function Stat({
  label,
  value,
  unit,
  detail,
  size = 'medium',
  tone,
  align,
  grow,
  testID,
}: StatProps) {
  return (
    <View accessible testID={testID} style={[styles.stat, grow && styles.grow]}>
      <Text variant="eyebrow" align={align}>
        {label}
      </Text>
      <Text variant={SIZES[size]} tone={tone} align={align}>
        {value}
        {unit ? <Text variant="label" tone="muted" style={styles.unit}>{` ${unit}`}</Text> : null}
      </Text>
      {detail ? (
        <Text variant="detail" align={align}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { gap: 2 },
  grow: { flex: 1 },
  // A nested line height would replace the figure's own on a phone and clip it.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
