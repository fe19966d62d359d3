import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { palette, radius, space, tint, type Tone, tones } from '../../theme';
import { Icon, type IconName } from '../icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { tone: 'onBright', surface: { backgroundColor: palette.mint } },
  secondary: {
    tone: 'mint',
    surface: { backgroundColor: tint(palette.mint, 0.08), borderColor: tint(palette.mint, 0.6) },
  },
  neutral: { tone: 'plain', surface: { borderColor: palette.outline } },
  danger: { tone: 'danger', surface: { backgroundColor: tint(palette.red, 0.12) } },
  destructive: { tone: 'plain', surface: { backgroundColor: palette.redFill } },
  quiet: { tone: 'mint', surface: { paddingHorizontal: space.sm } },
} as const satisfies Record<string, { tone: Tone; surface: ViewStyle }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** A 44-tall pill, for rows and cards. */
  compact?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

/** A button or link offered by a notice, an empty state or a heading. */
export interface Action {
  label: string;
  onPress: () => void;
}

export function Button({
  title,
  variant = 'primary',
  icon,
  busy = false,
  compact,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { tone, surface } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact ? styles.compact : styles.regular,
        surface,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={tones[tone]} />}
      {icon && !busy && <Icon name={icon} size={17} tone={tone} />}
      <Text variant="strong" tone={tone} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  regular: { minHeight: 50, borderRadius: radius.button },
  compact: { borderRadius: radius.pill },
  grow: { flex: 1 },
});
