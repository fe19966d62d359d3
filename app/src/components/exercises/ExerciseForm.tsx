import {
  exerciseMetricField,
  exerciseSchema,
  MUSCLE_GROUPS,
  type RecordData,
} from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { ChoiceField, SubmitButton, TextField, useForm } from '../ui';

export type ExerciseData = RecordData<'exercise'>;

interface ExerciseFormProps {
  initial: Partial<ExerciseData>;
  onSubmit: (exercise: ExerciseData) => Promise<unknown>;
}

/** A custom exercise: its name, how it is measured and what it works. */
export function ExerciseForm({ initial, onSubmit }: ExerciseFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: {
      ...initial,
      name: initial.name ?? '',
      metric: initial.metric ?? 'weight_reps',
      muscleGroup: initial.muscleGroup ?? null,
    },
    schema: exerciseSchema,
    onSubmit,
  });
  return (
    <>
      <TextField label={t('logger.picker.name')} {...form.field('name')} />
      <ChoiceField
        label={t('logger.picker.metric')}
        options={exerciseMetricField.options.map(value => ({
          value,
          label: t(`logger.picker.metrics.${value}`),
        }))}
        {...form.field('metric')}
      />
      <ChoiceField
        label={t('logger.picker.muscle')}
        options={MUSCLE_GROUPS.map(value => ({ value, label: t(`common.muscles.${value}`) }))}
        {...form.field('muscleGroup')}
      />
      <SubmitButton form={form} title={t('logger.picker.save')} />
    </>
  );
}
