import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { styleForEach, textStyles, type TextVariant, type Tone, tones } from '../../theme';

/** True inside a gradient card, where muted text is lifted to stay readable. */
export const OnWashContext = createContext(false);

const QUIET_VARIANTS: readonly TextVariant[] = ['detail', 'caption', 'eyebrow'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Muted by default for detail, caption and eyebrow; otherwise plain. */
  tone?: Tone;
  /** A theme colour that is not a tone, such as a nutrient's. */
  color?: string;
  align?: 'center' | 'right';
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = QUIET_VARIANTS.includes(variant) ? 'muted' : 'plain',
  color,
  align,
  grow,
  style,
  ...rest
}: TextProps) {
  const onWash = useContext(OnWashContext);
  return (
    <NativeText
      // Type that is already large needs less enlarging, and would not fit a phone at double size.
      maxFontSizeMultiplier={textStyles[variant].fontSize >= 24 ? 1.4 : 2}
      style={[
        variantStyles[variant],
        color === undefined ? toneStyles[onWash && tone === 'muted' ? 'soft' : tone] : { color },
        align && styles[align],
        grow ? styles.grow : styles.shrink,
        style,
      ]}
      {...rest}
    />
  );
}

const variantStyles = StyleSheet.create(textStyles);
const toneStyles = styleForEach(tones, color => ({ color }));
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // Or a browser lets a long word, such as an e-mail address, push the row off the screen.
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
});
