import { Platform, StyleSheet, type ViewStyle } from 'react-native';

/** Laid out but not drawn, so that showing it costs only paint. Give it `aria-hidden` as well. */
export const { unseen } = StyleSheet.create({
  unseen: Platform.select<ViewStyle>({
    web: { visibility: 'hidden' } as ViewStyle,
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
