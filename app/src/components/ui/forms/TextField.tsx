import { type ReactNode, type Ref, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from 'react-native';
import { palette, space, textStyles } from '../../../theme';
import { Icon, type IconName } from '../../icons';
import { IconButton } from '../IconButton';
import { SheetContext } from '../overlays/sheetContext';
import { Text } from '../Text';
import { fieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';
import { SheetInput } from './SheetInput';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  unit?: string;
  icon?: IconName;
  /** A control inside the field, at the right. */
  trailing?: ReactNode;
  /** Big digits, for the one value that a sheet is about. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  onChange,
  unit,
  icon,
  trailing,
  large,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const Input = useContext(SheetContext) ? SheetInput : TextInput;
  const validity = { 'aria-invalid': Boolean(error), accessibilityHint: error ?? hint ?? unit };
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <View style={fieldBox(focused, error)}>
        {icon && <Icon name={icon} tone="muted" />}
        <Input
          aria-label={label}
          {...validity}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={palette.inkMuted}
          selectionColor={palette.slateDeep}
          cursorColor={palette.mint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          style={[styles.input, input.multiline && styles.multiline, large && styles.large, style]}
          {...input}
        />
        {unit ? (
          <Text variant="label" tone="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

/** Keeps every keystroke: the form's schema reads the text, and says so if it cannot. */
export function NumberField({ whole, ...field }: TextFieldProps & { whole?: boolean }) {
  return (
    <TextField
      inputMode={whole ? 'numeric' : 'decimal'}
      selectTextOnFocus
      autoComplete="off"
      autoCorrect={false}
      {...field}
    />
  );
}

/** Its label is its placeholder too, unless another is given. */
export function SearchField(field: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={field.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        field.value !== '' && (
          <IconButton icon="close" label={t('common.clear')} onPress={() => field.onChange('')} />
        )
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    // Under 16, a phone's browser zooms in on focus.
    fontSize: 16,
    color: palette.ink,
    // The box shows focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 180,
    paddingVertical: space.md,
    textAlignVertical: 'top',
    // A phone's field grows with its text without being asked.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  large: { minHeight: 64, fontSize: textStyles.headline.fontSize, fontWeight: '700' },
  unit: { flexShrink: 0 },
  trailing: { marginRight: -space.md + 2 },
});
