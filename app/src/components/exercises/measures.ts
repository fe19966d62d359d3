import { exerciseMetricField, type ExerciseRules } from '@coachfit/core';

/** How an exercise is measured, as a patient chooses it. Assisted ones count reps. */
export const MEASURES = [...exerciseMetricField.options, 'assisted'] as const;
type Measure = (typeof MEASURES)[number];

export const measureOf = ({ metric, isAssisted }: ExerciseRules): Measure =>
  isAssisted ? 'assisted' : metric;

export const rulesOf = (measure: Measure): ExerciseRules =>
  measure === 'assisted'
    ? { metric: 'reps', isAssisted: true }
    : { metric: measure, isAssisted: false };
