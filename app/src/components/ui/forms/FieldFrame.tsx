import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../../theme';
import { useAnnouncement } from '../announce';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  /** Leaves the label to screen readers, where the field's purpose is plain to see. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={[styles.frame, grow && styles.grow]}>
      {!hideLabel && (
        <Text variant="label" tone="soft">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs + 2 },
  grow: { flex: 1, minWidth: 0, alignSelf: 'flex-start' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
  focused: { borderColor: palette.mint, boxShadow: `0 0 0 1px ${palette.mint}` },
  invalid: { borderColor: palette.red, boxShadow: `0 0 0 1px ${palette.red}` },
});

/** The outlined well that every kind of field sits in. */
export const fieldBox = (focused: boolean, error?: string) => [
  styles.box,
  focused && styles.focused,
  Boolean(error) && styles.invalid,
];
