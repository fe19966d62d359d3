import {
  dateField,
  dayOfReading,
  dayValues,
  editableReading,
  manualReadingTime,
  type Measurement,
  METRIC_KEYS,
  type MetricKey,
  noteField,
  type RecordInput,
  storedReading,
  surpriseIn,
  typedReadingProblem,
  type UnitSystem,
} from '@coachfit/core';
import { z } from 'zod';
import { i18n } from '../../locales';
import type { MetricHistories } from '../../store/body/selectors';
import { toInputText } from '../../utils/format';
import { formatReading, metricName } from '../../utils/formatBody';
import { blankAsNull, optionalTypedNumber } from '../ui';

interface DraftSetting {
  system: UnitSystem;
  today: string;
  timeZone: string;
  histories: MetricHistories;
  editing?: Measurement;
}

export type NewReading = RecordInput<'measurement'> & { id: string; date: string };

const byMetric = <Value>(valueOf: (key: MetricKey) => Value) =>
  Object.fromEntries(METRIC_KEYS.map(key => [key, valueOf(key)])) as Record<MetricKey, Value>;

export const draftValues = ({ editing, system, today, timeZone }: DraftSetting) => ({
  date: editing ? dayOfReading(editing, timeZone) : today,
  note: editing?.note ?? '',
  ...byMetric(key =>
    editing?.metricKey === key ? toInputText(editableReading(key, editing.value, system)) : '',
  ),
});

export function draftSchema({ editing, system, today }: DraftSetting) {
  const valueField = (key: MetricKey) =>
    optionalTypedNumber(
      z.number().superRefine((stored, context) => {
        const problem = typedReadingProblem(key, stored, system);
        if (problem) context.addIssue(problem);
      }),
      typed => storedReading(key, typed, system, editing?.value),
    );
  return z
    .object({
      date: dateField.refine(
        day => day <= today || day === editing?.date,
        i18n.t('body.entry.future'),
      ),
      note: blankAsNull(noteField),
      ...byMetric(valueField),
    })
    .refine(
      draft => METRIC_KEYS.some(key => draft[key] !== null),
      i18n.t('body.entry.nothingTyped'),
    );
}

/** The readings to save. `draftId` lasts as long as the form, so that a retry adds none twice. */
export function readingsOf(
  draft: z.output<ReturnType<typeof draftSchema>>,
  draftId: string,
  { editing, histories, timeZone }: DraftSetting,
): NewReading[] {
  const { date, note } = draft;
  // A device's reading is left as it is, and the edit becomes a manual reading beside it.
  const own = editing?.source === 'manual' ? editing : undefined;
  return METRIC_KEYS.flatMap(metricKey => {
    const value = draft[metricKey];
    if (value === null) return [];
    const takenAt =
      own?.date === date
        ? own.takenAt
        : manualReadingTime(date, histories[metricKey].readings, Date.now(), timeZone);
    return { id: `${draftId}:${metricKey}`, ...own, metricKey, value, date, note, takenAt };
  });
}

/** A sentence for each value that is so far from the trend that it may be a slip. */
export function doubtsAbout(readings: NewReading[], setting: DraftSetting): string[] {
  const { editing, histories, system, timeZone } = setting;
  return readings.flatMap(reading => {
    const { metricKey: key, value } = reading;
    const others = histories[key].readings.filter(({ id }) => id !== editing?.id);
    const surprise =
      value !== editing?.value && surpriseIn(reading, dayValues(others, timeZone), system);
    if (!surprise) return [];

    const { usual, inOtherUnit } = surprise;
    const doubt = i18n.t('body.entry.surprise', {
      metric: metricName(key),
      value: formatReading(key, value, system),
      usual: formatReading(key, usual, system),
    });
    if (inOtherUnit === null) return doubt;
    const advice = i18n.t('body.entry.otherUnit', {
      meant: formatReading(key, inOtherUnit, system === 'metric' ? 'imperial' : 'metric'),
      converted: formatReading(key, inOtherUnit, system),
    });
    return `${doubt} ${advice}`;
  });
}
