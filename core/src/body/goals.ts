import {
  clamp,
  compareText,
  groupBy,
  mondayOf,
  roundTo,
  shiftDay,
  toStored,
  UNIT_SIZES,
  unitOf,
  unitSystemField,
} from '../common';
import type { DatedValue } from './dayValues';
import { goalQuantity, type Goal } from './goalRecord';

/** What a goal is measured against. */
interface GoalHistory {
  /** Its metric's day values, or its exercise's `max_load` each time that it rose, oldest first. */
  points: readonly DatedValue[];
  /** The day of each completed workout, in any order. */
  workoutDays: readonly string[];
}

export interface GoalStanding {
  currentValue: number;
  /** From 0 to 100, and 100 only once the target has been reached. */
  progress: number;
  status: Goal['status'];
  /** The day on which the target was first reached, where history tells. */
  achievedOn: string | null;
}

type GoalTerms = Omit<Goal, 'id' | 'patientId'>;

/** In kg or cm. It is under a tenth of a pound, the smallest gap that a screen shows. */
const UNSEEN_GAP = 0.045;

/** Each workout's day with the count that it brought its week to. */
function weeklyCounts(days: readonly string[]): DatedValue[] {
  const weeks = groupBy([...days].sort(compareText), mondayOf);
  return [...weeks.values()].flatMap(week =>
    week.map((date, index) => ({ date, value: index + 1 })),
  );
}

function course(goal: GoalTerms, history: GoalHistory, today: string) {
  const began = goal.startDate ?? today;
  if (goal.type === 'custom') return { current: goal.currentValue ?? goal.startValue, past: [] };

  if (goal.type === 'workouts_per_week') {
    const firstMonday = mondayOf(began);
    const past = weeklyCounts(history.workoutDays.filter(day => day >= firstMonday));
    const thisMonday = mondayOf(today);
    return { current: past.filter(({ date }) => mondayOf(date) === thisMonday).length, past };
  }

  const { points } = history;
  const current = points.at(-1)?.value ?? goal.startValue;
  return { current, past: points.filter(point => point.date >= began) };
}

function reaches(goal: GoalTerms, value: number): boolean {
  const distance = goal.targetValue - goal.startValue;
  const shortfall = (goal.targetValue - value) * Math.sign(distance);
  if (shortfall <= 0) return true;
  const quantity = goalQuantity(goal);
  if (!quantity || shortfall >= Math.abs(distance) / 2) return false;
  // 100 cm shows as 39.4 in, and whoever types that has reached it.
  const isTargetAsShown = unitSystemField.options.some(system => {
    const unit = unitOf(quantity, system);
    const shown = roundTo(goal.targetValue / UNIT_SIZES[unit], 1);
    return roundTo(toStored(shown, unit) - value, 6) === 0;
  });
  return isTargetAsShown || shortfall < UNSEEN_GAP;
}

/** Where a goal stands. Nothing is remembered, so correcting a typo undoes an achievement. */
export function goalStanding(goal: GoalTerms, history: GoalHistory, today: string): GoalStanding {
  const { current, past } = course(goal, history, today);
  const atTarget = reaches(goal, current);
  const achievedOn = past.find(point => reaches(goal, point.value))?.date ?? null;
  const share = (current - goal.startValue) / (goal.targetValue - goal.startValue);
  const isReached = atTarget || achievedOn !== null;
  const earned = isReached ? 'achieved' : 'active';
  return {
    currentValue: current,
    progress: isReached ? 100 : clamp(roundTo(share * 100, 2), 0, 99.99),
    status: goal.status === 'abandoned' ? 'abandoned' : earned,
    achievedOn,
  };
}

/** The same weekly goal again from next Monday, since this week's workouts have been counted. */
export const repeatedGoal = (goal: GoalTerms, today: string): GoalTerms => ({
  ...goal,
  status: 'active',
  startDate: shiftDay(mondayOf(today), 7),
  dueDate: null,
});

/** Whether a change goes the way that the goal does. */
export const isTowardGoal = (change: number, goal: Pick<Goal, 'startValue' | 'targetValue'>) =>
  change * (goal.targetValue - goal.startValue) > 0;
