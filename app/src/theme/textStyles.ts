import type { TextStyle } from 'react-native';

const steadyDigits: TextStyle = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '800', letterSpacing: -1, ...steadyDigits },
  headline: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.7 },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4, ...steadyDigits },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  value: { fontSize: 17, lineHeight: 22, fontWeight: '600', ...steadyDigits },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  eyebrow: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;
