import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { layout } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Needed unless the text inside says it all. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a thumb-sized button that dims when pressed. */
export function Touchable({ label, disabled, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser a tap would leave a caret, which is then sought through the page at every change.
  target: { minWidth: layout.target, minHeight: layout.target, userSelect: 'none' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
