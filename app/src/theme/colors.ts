import type { MuscleGroup } from '@coachfit/core';

/** Colour is rationed: mint acts and completes, gold marks a best, yellow is rest, slate is data. */
export const palette = {
  page: '#151718',
  card: '#1E2024',
  raised: '#24272C',
  track: '#33373D',

  hairline: 'rgba(255, 255, 255, 0.06)',
  rule: 'rgba(255, 255, 255, 0.14)',
  outline: '#70757C',
  scrim: 'rgba(0, 0, 0, 0.6)',

  ink: '#FFFFFF',
  inkSoft: '#BDC3CB',
  inkMuted: '#9A9EA4',
  inkOnBright: '#1A1A1A',

  mint: '#8DC28A',
  mintDeep: '#1A3326',
  gold: '#FFB800',
  goldDeep: '#3D2E00',
  yellow: '#FACC15',
  amber: '#F0B830',
  slate: '#8FABC4',
  slateDeep: '#5B7A95',
  blue: '#7FB2F5',
  red: '#F28682',
  redFill: '#C23B37',
} as const;

export const nutrientColors = {
  kcal: '#F0C75B',
  proteinG: palette.mint,
  carbsG: palette.blue,
  fatG: '#F09B78',
} as const;

export const muscleColors: Record<MuscleGroup, string> = {
  chest: '#F09B78',
  back: palette.blue,
  legs: '#C79AEA',
  shoulders: '#4ECDC4',
  arms: palette.mint,
  core: palette.amber,
  conditioning: '#EE8FA0',
  mobility: '#A9B8CC',
};

/** What text and icons may be drawn in, by meaning. */
export const tones = {
  plain: palette.ink,
  soft: palette.inkSoft,
  muted: palette.inkMuted,
  mint: palette.mint,
  gold: palette.gold,
  yellow: palette.yellow,
  amber: palette.amber,
  slate: palette.slate,
  danger: palette.red,
  onBright: palette.inkOnBright,
} as const;
export type Tone = keyof typeof tones;

/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export function tint(hex: string, opacity: number): string {
  const [red, green, blue] = [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));
  return `rgba(${red}, ${green}, ${blue}, ${opacity})`;
}

/** The strongest tint on which a colour's own text stays readable. */
export const PILL_TINT = 0.14;

/** Gradient cards fade from `strength` of their colour. Muted text is too faint on them. */
export const washes = {
  mint: { color: palette.mint, strength: 0.24, base: '#15241C' },
  slate: { color: palette.slateDeep, strength: 0.26, base: palette.card },
  gold: { color: palette.gold, strength: 0.14, base: palette.card },
} as const;
export type Wash = keyof typeof washes;
