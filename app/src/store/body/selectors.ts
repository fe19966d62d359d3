import {
  type DatedValue,
  type DayValue,
  dayValueOf,
  type Measurement,
  METRIC_KEYS,
  type MetricKey,
  type ReadingDay,
  readingDays,
  trendOf,
} from '@coachfit/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../createStore';
import { createRecordIndex } from '../records/selectors';
import { selectPatient } from '../session/selectors';
import { selectLeavingReadings } from './leavingReadings';

/** Everything but `readings` runs oldest first, one entry a day. */
interface MetricHistory {
  readings: readonly Measurement[];
  days: ReadingDay<Measurement>[];
  points: DayValue[];
  trend: DatedValue[];
}
export type MetricHistories = Record<MetricKey, MetricHistory>;

const selectReadings = createRecordIndex('measurement', reading => reading.metricKey);

const historyOf = weakMapMemoize(
  (held: readonly Measurement[], leaving: readonly string[], timeZone: string): MetricHistory => {
    const readings = leaving.length > 0 ? held.filter(({ id }) => !leaving.includes(id)) : held;
    const days = readingDays(readings, timeZone);
    const points = days.map(dayValueOf);
    return { readings, days, points, trend: trendOf(points) };
  },
);

/** It stays the same object until one of that metric's readings changes. */
export const selectMetricHistory = (state: RootState, key: MetricKey): MetricHistory =>
  historyOf(
    selectReadings(state, key),
    selectLeavingReadings(state),
    selectPatient(state)?.timeZone ?? 'UTC',
  );

/** Select it with `shallowEqual`. */
export const selectMetricHistories = (state: RootState) =>
  Object.fromEntries(
    METRIC_KEYS.map(key => [key, selectMetricHistory(state, key)]),
  ) as MetricHistories;
