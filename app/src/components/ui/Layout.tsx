import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout, palette, type Space, space, styleForEach } from '../../theme';

interface BoxProps extends ViewProps {
  gap?: Space | 'none';
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
  wrap?: boolean;
  /** Takes the free space of its parent; siblings that all grow share it equally. */
  grow?: boolean;
  ref?: Ref<View>;
}

/** Children one under another. */
export function Stack({ gap = 'md', align, justify, wrap, grow, style, ...rest }: BoxProps) {
  const flow = [
    gap !== 'none' && gaps[gap],
    align && alignments[align],
    justify && justifications[justify],
  ];
  return <View style={[flow, wrap && styles.wrap, grow && styles.grow, style]} {...rest} />;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 'sm', align = 'center', style, ...rest }: BoxProps) {
  return <Stack gap={gap} align={align} style={[styles.row, style]} {...rest} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const gaps = styleForEach(space, gap => ({ gap }));
const alignments = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});
const justifications = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
  'space-around': { justifyContent: 'space-around' },
});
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
