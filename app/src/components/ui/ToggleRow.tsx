import { Pressable, StyleSheet, Switch } from 'react-native';
import { palette, space } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// Only the browser's switch reads `activeThumbColor`, and the phone's types do not list it.
const SWITCH_COLORS = {
  trackColor: { false: palette.outline, true: palette.mint },
  thumbColor: palette.ink,
  activeThumbColor: palette.ink,
};

export function ToggleRow({ label, detail, value, onChange, disabled }: ToggleRowProps) {
  return (
    <Row gap="md">
      {/* The words widen the target for a thumb; a screen reader or keyboard uses the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <Text style={styles.title}>{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Pressable>
      <Switch
        // A phone's switch does not read `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={styles.control}
        {...SWITCH_COLORS}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, minHeight: 56, justifyContent: 'center', gap: 1, paddingVertical: space.sm },
  title: { fontWeight: '600' },
  control: { alignSelf: 'center' },
});
