import {
  GOAL_TYPES,
  type GoalSubject,
  type GoalType,
  METRIC_KEYS,
  type MetricKey,
} from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { metricName } from '../../utils/formatBody';
import { ChoiceField } from '../ui';
import { GoalExerciseField } from './GoalExerciseField';
import { GoalForm } from './GoalForm';

const OWN_TYPES: Partial<Record<MetricKey, GoalType>> = {
  weight_kg: 'weight',
  body_fat_pct: 'body_fat',
};
const OTHER_METRICS = METRIC_KEYS.filter(key => !OWN_TYPES[key]);

function subjectFor(metricKey: MetricKey): GoalSubject {
  const type = OWN_TYPES[metricKey];
  return type ? { type, metricKey: null } : { type: 'measurement', metricKey };
}

/** Asks what the goal is about, then shows the form for that. */
export function NewGoal({
  metricKey = 'weight_kg',
  onSaved,
}: {
  metricKey?: MetricKey;
  onSaved: () => void;
}) {
  const { t } = useTranslation();
  const [subject, setSubject] = useState(subjectFor(metricKey));
  const { type } = subject;
  const choose = (key: string | null) => setSubject({ type, metricKey: key });
  return (
    <>
      <ChoiceField
        label={t('goals.form.type')}
        options={GOAL_TYPES.map(value => ({ value, label: t(`goals.types.${value}`) }))}
        value={type}
        onChange={next =>
          setSubject({ type: next, metricKey: next === 'measurement' ? 'waist_cm' : null })
        }
      />
      {type === 'measurement' && (
        <ChoiceField<string>
          label={t('goals.form.measurement')}
          options={OTHER_METRICS.map(value => ({ value, label: metricName(value) }))}
          value={subject.metricKey}
          onChange={choose}
        />
      )}
      {type === 'exercise_load' && (
        <GoalExerciseField exerciseId={subject.metricKey} onChange={choose} />
      )}
      {(type !== 'exercise_load' || subject.metricKey) && (
        <GoalForm key={`${type} ${subject.metricKey}`} subject={subject} onSaved={onSaved} />
      )}
    </>
  );
}
