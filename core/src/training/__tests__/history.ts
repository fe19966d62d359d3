const rules = (metric, isAssisted = false) => ({ metric, isAssisted });
export const LIFT = rules('weight_reps');
export const REPS = rules('reps');
export const ASSISTED = rules('reps', true);
export const TIMED = rules('duration');
export const RUN = rules('distance');

export const NO_VALUES = { reps: null, loadKg: null, seconds: null, distanceM: null };

/** Values as the sets s0, s1… of one workout. */
export const inOrder = values =>
  values.map((set, setIndex) => ({
    id: `s${setIndex}`,
    workoutLogId: 'w',
    startedAt: '2026-03-02T09:00:00.000Z',
    setIndex,
    isWarmup: false,
    ...NO_VALUES,
    ...set,
  }));
