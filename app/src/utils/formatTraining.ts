import {
  type BeatenBest,
  type BestKind,
  type ExerciseRules,
  paceOf,
  type SetValues,
  UNIT_SIZES,
  unitOf,
  type UnitSystem,
  type WorkoutExercise,
  type WorkoutLog,
} from '@coachfit/core';
import { i18n } from '../locales';
import { formatClock, formatDuration, formatNumber, formatQuantity, unitLabel } from './format';

const formatLoad = (loadKg: number, system: UnitSystem, decimals?: number) =>
  formatQuantity(loadKg, 'mass', system, { decimals });

const formatReps = (count: number) => i18n.t('history.reps', { count });

/** `45 s` or `1:30`. */
export const formatSetTime = (seconds: number): string =>
  seconds < 60
    ? i18n.t('common.seconds', { seconds: formatNumber(seconds, 1) })
    : formatClock(seconds);

/** Below `underM`, hundredths of a kilometre or a mile are too coarse to read. */
const SHORT_UNITS = {
  metric: { key: 'history.metres', sizeM: 1, underM: 1000 },
  imperial: { key: 'history.yards', sizeM: 0.9144, underM: 160 },
} as const;

/** `400 m`, `5 km`, `50 yd` or `3.11 mi`. */
export function formatDistance(distanceM: number, system: UnitSystem): string {
  const { key, sizeM, underM } = SHORT_UNITS[system];
  return distanceM < underM
    ? i18n.t(key, { value: formatNumber(distanceM / sizeM) })
    : formatQuantity(distanceM, 'distance', system);
}

/** Seconds per km as seconds per km or per mile. */
export const toShownPace = (secondsPerKm: number, system: UnitSystem): number =>
  (secondsPerKm * UNIT_SIZES[unitOf('distance', system)]) / UNIT_SIZES.km;

/** `5:42 /km`. */
const formatPace = (secondsPerKm: number, system: UnitSystem): string =>
  i18n.t('history.pace', {
    time: formatClock(toShownPace(secondsPerKm, system)),
    unit: unitLabel('distance', system),
  });

/** The pace of a set that has both a distance and a time. */
export const formatSetPace = ({ distanceM, seconds }: SetValues, system: UnitSystem) =>
  distanceM && seconds ? formatPace(paceOf(distanceM, seconds), system) : undefined;

/** `100 kg × 5`, `12 reps`, `8 reps, 20 kg assist`, `45 s` or `5 km in 28:30`. */
export function formatSet(exercise: ExerciseRules, set: SetValues, system: UnitSystem): string {
  const time = set.seconds ? formatSetTime(set.seconds) : '';
  if (exercise.metric === 'duration') return time;
  if (exercise.metric === 'distance') {
    const distance = set.distanceM ? formatDistance(set.distanceM, system) : '';
    return distance && time ? i18n.t('history.distanceIn', { distance, time }) : distance || time;
  }
  const load = set.loadKg ? formatLoad(set.loadKg, system) : '';
  if (!set.reps) return load;
  if (!load) return formatReps(set.reps);
  return exercise.isAssisted
    ? i18n.t('history.repsWithHelp', { reps: formatReps(set.reps), load })
    : i18n.t('history.loadTimesReps', { load, reps: set.reps });
}

/** `3 sets · 60 kg × 8` when they are all alike, and otherwise each in turn. */
export function formatSets(exercise: ExerciseRules, sets: SetValues[], system: UnitSystem): string {
  const results = sets.map(set => formatSet(exercise, set, system));
  return sets.length > 1 && new Set(results).size === 1
    ? `${i18n.t('history.sets', { count: sets.length })} · ${results[0]}`
    : results.join(', ');
}

export type Targets = Pick<
  WorkoutExercise,
  'targetSets' | 'targetReps' | 'targetLoadKg' | 'targetSeconds' | 'targetDistanceM'
>;

/** `3 sets · 60 kg × 8`, or nothing when there are no targets. */
export function formatTargets(exercise: ExerciseRules, item: Targets, system: UnitSystem): string {
  const values = {
    reps: item.targetReps,
    loadKg: item.targetLoadKg,
    seconds: item.targetSeconds,
    distanceM: item.targetDistanceM,
  };
  const sets = item.targetSets && i18n.t('history.sets', { count: item.targetSets });
  // Alone, `5:00` could be minutes or hours.
  const isWholeMinutes = !values.distanceM && values.seconds && values.seconds % 60 === 0;
  const aim = isWholeMinutes
    ? formatDuration(values.seconds ?? 0)
    : formatSet(exercise, values, system);
  return [sets, aim].filter(Boolean).join(' · ');
}

/** `Heaviest load`, or `Fastest 5 km` for a pace that is the best over its distance. */
export const formatBestKind = (
  { kind, overDistanceM }: Pick<BeatenBest, 'kind' | 'overDistanceM'>,
  system: UnitSystem,
): string =>
  overDistanceM
    ? i18n.t('history.fastestOver', { distance: formatDistance(overDistanceM, system) })
    : i18n.t(`history.kinds.${kind}`);

export function formatBestValue(
  exercise: ExerciseRules,
  kind: BestKind,
  value: number,
  system: UnitSystem,
): string {
  switch (kind) {
    case 'max_load':
      return formatLoad(value, system);
    case 'est_1rm':
      return formatLoad(value, system, 1);
    case 'max_reps':
      return formatReps(value);
    case 'longest':
      return exercise.metric === 'distance' ? formatDistance(value, system) : formatSetTime(value);
    case 'fastest':
      return formatPace(value, system);
  }
}

function formatGain(exercise: ExerciseRules, best: BeatenBest, system: UnitSystem): string {
  const { kind, previous, value } = best;
  if (kind === 'fastest') {
    const [before, now] = [toShownPace(previous, system), toShownPace(value, system)];
    const time = formatSetTime(Math.round(before) - Math.round(now));
    return i18n.t('history.faster', { time, unit: unitLabel('distance', system) });
  }
  const amount = formatBestValue(exercise, kind, value - previous, system);
  return i18n.t('history.gain', { amount });
}

/** The words for a best that was beaten: its kind, old value, new value and gain (`+5 kg`). */
export function describeBest(exercise: ExerciseRules, best: BeatenBest, system: UnitSystem) {
  const previous = formatBestValue(exercise, best.kind, best.previous, system);
  const value = formatBestValue(exercise, best.kind, best.value, system);
  const gain =
    value === previous ? i18n.t('history.justAhead') : formatGain(exercise, best, system);
  return { kind: formatBestKind(best, system), previous, value, gain };
}

/** How long a workout took, if that is known. */
export function formatWorkoutLength({ startedAt, endedAt }: WorkoutLog): string | undefined {
  const seconds = endedAt ? (Date.parse(endedAt) - Date.parse(startedAt)) / 1000 : 0;
  return seconds >= 1 ? formatDuration(seconds) : undefined;
}

/** How hard a workout felt, from 1 to 5, in words. */
export const formatEffort = (effort: number): string =>
  i18n.t('history.efforts', { returnObjects: true })[effort - 1] ?? '';
