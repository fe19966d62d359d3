import {
  clamp,
  parseNumber,
  roundTo,
  toShown,
  toStored,
  toStoredKeeping,
  type Unit,
  UNIT_SIZES,
  unitOf,
  type UnitSystem,
} from '../common';
import {
  type ExerciseRules,
  MAX_DISTANCE_M,
  MAX_LOAD_KG,
  MAX_REPS,
  MAX_SET_SECONDS,
  setLogSchema,
  type SetValues,
} from '../training';

/** One of the values that a patient enters for a set. */
export type SetInput = keyof SetValues;

export function inputsOf({ metric, isAssisted }: ExerciseRules): SetInput[] {
  if (metric === 'duration') return ['seconds'];
  if (metric === 'distance') return ['distanceM', 'seconds'];
  return metric === 'weight_reps' || isAssisted ? ['loadKg', 'reps'] : ['reps'];
}

/** Reps and seconds are the same in both systems, and have none. */
export function inputUnit(input: SetInput, system: UnitSystem): Unit | null {
  if (input === 'loadKg') return unitOf('mass', system);
  return input === 'distanceM' ? unitOf('distance', system) : null;
}

export function shownInput(input: SetInput, stored: number, system: UnitSystem): number {
  const unit = inputUnit(input, system);
  return unit ? toShown(stored, unit) : stored;
}

const LIMITS = {
  loadKg: MAX_LOAD_KG,
  reps: MAX_REPS,
  seconds: MAX_SET_SECONDS,
  distanceM: MAX_DISTANCE_M,
};

/** The most that can be entered, in the patient's unit. Rounded down, so that it is accepted. */
export function inputLimit(input: SetInput, system: UnitSystem): number {
  const unit = inputUnit(input, system);
  return Math.floor((LIMITS[input] / (unit ? UNIT_SIZES[unit] : 1)) * 10) / 10;
}

type Steps = [below: number, step: number][];

// prettier-ignore
const STEPS: Partial<Record<Unit | SetInput, Steps>> = {
  kg: [[5, 0.5], [10, 1], [Infinity, 2.5]],
  lb: [[10, 1], [25, 2.5], [Infinity, 5]],
  km: [[2, 0.1], [Infinity, 0.5]],
  mi: [[1, 0.1], [Infinity, 0.25]],
  seconds: [[60, 5], [300, 15], [Infinity, 60]],
};

/**
 * The stored value after a press of plus or minus. It lands on a round number in the patient's
 * unit, so a plan's 60 kg (132.3 lb) steps up to 135 lb. Below the first step there is no value.
 */
export function stepInput(
  input: SetInput,
  stored: number | null,
  direction: 1 | -1,
  system: UnitSystem,
): number | null {
  const unit = inputUnit(input, system);
  const shown = shownInput(input, stored ?? 0, system);
  const [, step = 1] =
    STEPS[unit ?? input]?.find(([below]) => (direction > 0 ? shown < below : shown <= below)) ?? [];
  const stepsTaken = (direction > 0 ? Math.floor : Math.ceil)(roundTo(shown / step, 6));
  const next = clamp(roundTo((stepsTaken + direction) * step, 2), 0, inputLimit(input, system));
  if (next === 0) return input === 'reps' ? 1 : null;
  return unit ? toStored(next, unit) : next;
}

/** Fills a clock from the right, as on an oven: `130` is `1:30`, and `10000` is `1:00:00`. */
export function asClockText(typed: string): string {
  if (!/^[\d:]+$/.test(typed)) return typed;
  const digits = typed.replace(/:/g, '').replace(/^0+/, '');
  return digits && digits.padStart(3, '0').replace(/\B(?=(\d\d){1,2}$)/g, ':');
}

const readClock = (text: string): number | null =>
  /^\d+(:\d\d){0,2}$/.test(text)
    ? text.split(':').reduce((total, part) => total * 60 + Number(part), 0)
    : null;

type InputReading = { value: number | null } | { problem: 'unreadable' | 'outOfRange' };

/** Reads what was typed on the pad. A value left as it was shown keeps its stored `original`. */
export function readInput(
  input: SetInput,
  typed: string,
  original: number | null,
  system: UnitSystem,
): InputReading {
  const text = typed.trim();
  if (text === '') return { value: null };
  const shown = input === 'seconds' ? readClock(text) : parseNumber(text);
  if (shown === null) return { problem: 'unreadable' };
  const unit = inputUnit(input, system);
  const value = unit ? toStoredKeeping(shown, unit, original) : shown;
  return setLogSchema.shape[input].safeParse(value).success ? { value } : { problem: 'outOfRange' };
}
