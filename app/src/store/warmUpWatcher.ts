import { METRIC_KEYS } from '@coachfit/core';
import { selectMetricHistory } from './body/selectors';
import type { RootState } from './createStore';
import { selectPlanProgress } from './logger/plans';
import { selectHistoryReady } from './records/selectors';
import { selectPatientId } from './session/selectors';
import { selectExerciseHistory } from './training/exerciseHistory';
import { selectTrainedIds } from './training/overview';
import type { Watcher } from './watcher';

/** Each step is a memoised selector that reads all of history the first time. */
function* warmUpSteps(getState: () => RootState) {
  for (const id of selectTrainedIds(getState())) yield selectExerciseHistory(getState(), id);
  for (const key of METRIC_KEYS) yield selectMetricHistory(getState(), key);
  yield selectPlanProgress(getState());
}

/** Works through a newly loaded history a step at a time, so that no tap has to wait for it all. */
export const warmUpWatcher: Watcher = {
  start(store) {
    let warmedId: string | null | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function follow() {
      const state = store.getState();
      const patientId = selectHistoryReady(state) ? selectPatientId(state) : undefined;
      if (patientId === warmedId) return;
      warmedId = patientId;
      clearTimeout(timer);
      const steps = warmUpSteps(store.getState);
      const step = () => {
        if (!steps.next().done) timer = setTimeout(step);
      };
      if (patientId) timer = setTimeout(step);
    }

    follow();
    const unsubscribe = store.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  },
};
