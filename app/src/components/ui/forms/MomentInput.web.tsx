import { type CSSProperties, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../theme';
import type { MomentInputProps } from './DateField';
import { fieldBox } from './FieldFrame';

/** The browser's own date or time input, whose values have the same form as ours. */
export function MomentInput({ mode, label, error, value, onChange, min, max }: MomentInputProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[fieldBox(focused, error), styles.box]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        min={min}
        max={max}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={INPUT}
      />
    </View>
  );
}

const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'transparent',
  color: palette.ink,
  colorScheme: 'dark',
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

const styles = StyleSheet.create({ box: { flex: 1 } });
