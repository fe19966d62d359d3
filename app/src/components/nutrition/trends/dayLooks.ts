import { type FoodDay, judgeNutrient, type Nutrient } from '@coachfit/core';
import { palette } from '../../../theme';

export const DAY_LOOKS = {
  on_target: { color: palette.mint, tone: 'mint', label: 'nutrition.verdicts.on_target' },
  over: { color: palette.amber, tone: 'amber', label: 'nutrition.verdicts.over' },
  under: { color: palette.slate, tone: 'slate', label: 'nutrition.verdicts.under' },
  partial: { color: palette.outline, tone: 'soft', label: 'nutrition.status.partly_logged' },
  open: { color: palette.inkSoft, tone: 'soft', label: 'nutrition.trends.soFar' },
  untargeted: { color: palette.slateDeep, tone: 'soft', label: 'nutrition.trends.logged' },
} as const;

/** How one nutrient of a day with entries is coloured and named. Today can only be over, so far. */
export function dayLookOf(day: FoodDay, nutrient: Nutrient, today: string) {
  const verdict = judgeNutrient(day, nutrient);
  if (day.date >= today && verdict !== 'over') return DAY_LOOKS.open;
  const isPartial = day.status === 'partly_logged' || day.incomplete.includes(nutrient);
  return DAY_LOOKS[verdict ?? (isPartial ? 'partial' : 'untargeted')];
}
