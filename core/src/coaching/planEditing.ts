import type { Exercise, ExerciseMetric, SetValues } from '../training';
import type { PlanContent, PlannedItem } from './planContent';

export const MAX_PLAN_WEEKS = 52;
export const MAX_WEEK_DAYS = 7;

export interface PlannedDay {
  id: string;
  title: string;
  items: PlannedItem[];
}
/** While a plan is edited, a day's place is its position in these lists. */
export type PlannedWeek = PlannedDay[];

/** A week with no days stays as a week of rest, unless it is at the end. */
export function toWeeks(days: PlanContent['days']): PlannedWeek[] {
  const length = 1 + Math.max(0, ...days.map(day => day.weekIndex));
  return Array.from({ length }, (_, weekIndex) =>
    days
      .filter(day => day.weekIndex === weekIndex)
      .sort((a, b) => a.dayIndex - b.dayIndex)
      .map(({ id, title, items }) => ({ id, title, items })),
  );
}

/** The days in their places, with only those of `exercises` that they use. */
export function fromWeeks(
  weeks: readonly PlannedWeek[],
  exercises: readonly Exercise[],
): Pick<PlanContent, 'days' | 'exercises'> {
  const days = weeks.flatMap((week, weekIndex) =>
    week.map((day, dayIndex) => ({ ...day, weekIndex, dayIndex })),
  );
  const used = new Set(days.flatMap(day => day.items.map(item => item.exerciseId)));
  return { days, exercises: exercises.filter(({ id }) => used.has(id)) };
}

/** Logs point at a day by its id, so a copy gets ids of its own and starts out not done. */
export const copyDay = <Day extends PlannedDay>(day: Day, newId: () => string): Day => ({
  ...day,
  id: newId(),
  items: day.items.map(item => ({ ...item, id: newId() })),
});

export const copyAsDraft = (content: PlanContent, newId: () => string): PlanContent => ({
  ...content,
  status: 'draft',
  days: content.days.map(day => copyDay(day, newId)),
});

/** The list with `replacements` in place of the entry at `index`. With none, it is removed. */
export const replaceAt = <Entry>(
  list: readonly Entry[],
  index: number,
  ...replacements: Entry[]
): Entry[] => [...list.slice(0, index), ...replacements, ...list.slice(index + 1)];

/** The list with one entry moved a place up or down. At either end nothing moves. */
export function moveAt<Entry>(list: readonly Entry[], index: number, step: -1 | 1): Entry[] {
  const [entry, neighbour] = [list[index], list[index + step]];
  if (entry === undefined || neighbour === undefined) return [...list];
  return replaceAt(replaceAt(list, index, neighbour), index + step, entry);
}

/** Whether a load can be prescribed: weight to lift, or assistance. */
export const takesLoad = ({ metric, isAssisted }: Exercise): boolean =>
  metric === 'weight_reps' || isAssisted;

type Prescription = Omit<PlannedItem, 'id' | 'exerciseId'>;

const USUAL_TARGETS: Record<ExerciseMetric, Partial<Prescription>> = {
  weight_reps: { targetReps: 10, restSeconds: 90 },
  reps: { targetReps: 10, restSeconds: 60 },
  duration: { targetSeconds: 30, restSeconds: 60 },
  distance: { targetSets: 1, targetSeconds: 20 * 60 },
};

/**
 * Where a newly added exercise starts: as the plan last had it, or else at usual targets with the
 * load that the patient last used. A load is never guessed.
 */
export function startingPrescription(
  exercise: Exercise,
  weeks: readonly PlannedWeek[],
  lastSet?: SetValues,
): Prescription {
  const planned = weeks.flat().flatMap(day => day.items);
  return (
    planned.filter(item => item.exerciseId === exercise.id).pop() ?? {
      targetSets: 3,
      targetReps: null,
      targetLoadKg: (takesLoad(exercise) && lastSet?.loadKg) || null,
      targetSeconds: null,
      targetDistanceM: null,
      restSeconds: null,
      cue: null,
      ...USUAL_TARGETS[exercise.metric],
    }
  );
}
