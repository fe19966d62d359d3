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

/** Everything but `readings` runs oldest first, one entry a day. */
export interface MetricHistory {
  readings: readonly Measurement[];
  days: ReadingDay<Measurement>[];
  points: DayValue[];
  trend: DatedValue[];
}
export type MetricHistories = Record<MetricKey, MetricHistory>;

const selectReadings = createRecordIndex('measurement', reading => reading.metricKey);

const historyOf = weakMapMemoize(
  (readings: readonly Measurement[], timeZone: string): MetricHistory => {
    const days = readingDays(readings, timeZone);
    const points = days.map(dayValueOf);
    return { readings, days, points, trend: trendOf(points) };
  },
);

/** It stays the same object until one of that metric's readings changes. */
export const selectMetricHistory = (state: RootState, key: MetricKey): MetricHistory =>
  historyOf(selectReadings(state, key), selectPatient(state)?.timeZone ?? 'UTC');

/** Select it with `shallowEqual`. */
export const selectMetricHistories = (state: RootState) =>
  Object.fromEntries(
    METRIC_KEYS.map(key => [key, selectMetricHistory(state, key)]),
  ) as MetricHistories;
