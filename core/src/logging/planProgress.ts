import { compareText } from '../common';
import type { Plan, PlanDay, WorkoutLog } from '../training';

export interface PlanProgress {
  plan: Plan;
  /** In order, without archived days. */
  days: PlanDay[];
  /** The latest finished workout of each day that has one. */
  done: Map<string, WorkoutLog>;
  next: PlanDay | undefined;
  /** `catchingUp` goes back for a day that was passed over; a `finished` plan goes round again. */
  stage: 'fresh' | 'underway' | 'catchingUp' | 'finished';
}

/** How far a plan has come. `workouts` are the latest first. */
export function planProgress(
  plan: Plan,
  planDays: readonly PlanDay[],
  workouts: readonly WorkoutLog[],
): PlanProgress {
  const days = planDays
    .filter(day => day.planId === plan.id && !day.archived)
    .sort((a, b) => a.weekIndex - b.weekIndex || a.dayIndex - b.dayIndex);
  const ids = new Set(days.map(day => day.id));
  const done = new Map<string, WorkoutLog>();
  for (const workout of workouts) {
    const id = workout.planDayId ?? '';
    if (workout.status === 'completed' && ids.has(id) && !done.has(id)) done.set(id, workout);
  }

  const [latestId] = done.keys();
  const ahead = days.slice(days.findIndex(day => day.id === latestId) + 1);
  const isToDo = (day: PlanDay) => !done.has(day.id);
  const [onward, passedOver] = [ahead.find(isToDo), days.find(isToDo)];
  const progress = { plan, days, done, next: onward ?? passedOver ?? ahead[0] ?? days[0] };
  if (done.size === 0) return { ...progress, stage: 'fresh' };
  if (onward) return { ...progress, stage: 'underway' };
  return { ...progress, stage: passedOver ? 'catchingUp' : 'finished' };
}

/** Of the active plans, the newest under way; else the next to start; else a finished one. */
export function planToFollow(
  plans: readonly PlanProgress[],
  today: string,
): PlanProgress | undefined {
  const newestFirst = plans
    .filter(({ plan, next }) => plan.status === 'active' && next)
    .sort((a, b) => compareText(b.plan.startDate, a.plan.startDate));
  const unfinished = newestFirst.filter(({ stage }) => stage !== 'finished');
  return (
    unfinished.find(({ plan }) => plan.startDate <= today) ?? unfinished.pop() ?? newestFirst[0]
  );
}
