export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 } as const;
export type Space = keyof typeof space;

export const radius = {
  control: 10,
  button: 12,
  card: 14,
  hero: 18,
  sheet: 22,
  pill: 999,
} as const;

export const layout = {
  gutter: space.lg,
  /** The smallest side of anything that can be tapped. */
  target: 44,
  /** Content stops growing here and is centred, on a tablet or at a desk. */
  column: 680,
} as const;
