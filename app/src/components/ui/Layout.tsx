import type { Ref } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { layout, palette, type Space, space } from '../../theme';

interface BoxProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free space of its parent; siblings that all grow share it equally. */
  grow?: boolean;
  ref?: Ref<View>;
}

/** Children one under another. */
export function Stack({ gap = 'md', align, justify, wrap, grow, style, ...rest }: BoxProps) {
  const flow = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View style={[flow, wrap && styles.wrap, grow && styles.grow, style]} {...rest} />;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 'sm', align = 'center', style, ...rest }: BoxProps) {
  return <Stack gap={gap} align={align} style={[styles.row, style]} {...rest} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: 1, backgroundColor: palette.hairline },
  column: {
    width: '100%',
    maxWidth: layout.column,
    alignSelf: 'center',
    paddingHorizontal: layout.gutter,
  },
});

/** The page's gutters, capped and centred on a wide screen. */
export const columnStyle = styles.column;
