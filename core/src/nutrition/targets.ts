import { compareText, daysBetween } from '../common';
import type { NutritionTarget } from './records';

/** The editor asks before prescribing less than this. */
export const VERY_LOW_KCAL = 1200;
/** How long a change of targets stays news. */
const NEWS_DAYS = 14;

type Dated = Pick<NutritionTarget, 'id' | 'effectiveFrom' | 'setAt'>;

/** The latest start first, and of two that start together, the one set later. */
export const targetsLatestFirst = <Target extends Dated>(targets: readonly Target[]): Target[] =>
  [...targets].sort(
    (a, b) =>
      compareText(b.effectiveFrom, a.effectiveFrom) ||
      compareText(b.setAt, a.setAt) ||
      compareText(b.id, a.id),
  );

export const targetOn = <Target extends Dated>(targets: readonly Target[], date: string) =>
  targetsLatestFirst(targets).find(target => target.effectiveFrom <= date) ?? null;

export type TargetStanding = 'upcoming' | 'current' | 'past' | 'replaced';

/** `replaced` is a target that another with the same start keeps from ever applying. */
export function targetStanding(
  target: Dated,
  targets: readonly Dated[],
  today: string,
): TargetStanding {
  if (targetOn(targets, target.effectiveFrom)?.id !== target.id) return 'replaced';
  if (target.effectiveFrom > today) return 'upcoming';
  return targetOn(targets, today)?.id === target.id ? 'current' : 'past';
}

/** What to tell the patient, soonest first: a recent change, and each one still to come. */
export function targetNews<Target extends Dated>(targets: readonly Target[], today: string) {
  const isRecent = (day: string) => daysBetween(day, today) <= NEWS_DAYS;
  return targetsLatestFirst(targets)
    .reverse()
    .map(target => ({ target, standing: targetStanding(target, targets, today) }))
    .filter(
      ({ target, standing }) =>
        standing === 'upcoming' ||
        (standing === 'current' &&
          [target.effectiveFrom, target.setAt.slice(0, 10)].some(isRecent)),
    );
}

export type TargetDoubt = 'backDated' | 'veryLow';

export function targetDoubts(
  { kcal, effectiveFrom }: Pick<NutritionTarget, 'kcal' | 'effectiveFrom'>,
  today: string,
): TargetDoubt[] {
  const doubts: TargetDoubt[] = [];
  if (kcal < VERY_LOW_KCAL) doubts.push('veryLow');
  if (effectiveFrom < today) doubts.push('backDated');
  return doubts;
}
