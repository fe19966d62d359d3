import { numberField, wholeNumberField } from '../common';

export const MAX_LOAD_KG = 1000;
export const MAX_REPS = 1000;
export const MAX_SET_SECONDS = 24 * 60 * 60;
export const MAX_DISTANCE_M = 500_000;

export const loadField = numberField(0, MAX_LOAD_KG, 'Enter a load between 0 and 1,000 kg.');
export const repsField = wholeNumberField(1, MAX_REPS, 'Enter whole reps between 1 and 1,000.');
export const secondsField = numberField(
  1,
  MAX_SET_SECONDS,
  'Enter a time between 1 second and 24 hours.',
);
export const distanceField = numberField(
  1,
  MAX_DISTANCE_M,
  'Enter a distance between 1 metre and 500 km.',
);
export const restField = wholeNumberField(0, 1800, 'Enter a rest of up to 30 minutes.');
