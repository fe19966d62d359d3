import { exerciseSchema, liftsLoad, MUSCLE_GROUPS, type RecordData } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { ChoiceField, SubmitButton, TextField, ToggleRow, useForm } from '../ui';
import { measureOf, MEASURES, rulesOf } from './measures';

export type ExerciseData = RecordData<'exercise'>;

interface ExerciseFormProps {
  initial: Partial<ExerciseData>;
  /** Logged sets fix how it is measured. */
  hasSets?: boolean;
  onSubmit: (exercise: ExerciseData) => Promise<unknown>;
}

/** A custom exercise: its name, how it is measured and what it works. */
export function ExerciseForm({ initial, hasSets, onSubmit }: ExerciseFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: {
      ...initial,
      name: initial.name ?? '',
      metric: initial.metric ?? 'weight_reps',
      muscleGroup: initial.muscleGroup ?? null,
      isAssisted: initial.isAssisted ?? false,
      usesBarbell: initial.usesBarbell ?? false,
    },
    schema: exerciseSchema,
    onSubmit,
  });
  return (
    <>
      <TextField label={t('logger.picker.name')} {...form.field('name')} />
      {!hasSets && (
        <ChoiceField
          label={t('logger.picker.metric')}
          options={MEASURES.map(value => ({ value, label: t(`logger.picker.metrics.${value}`) }))}
          value={measureOf(form.values)}
          onChange={measure => form.set({ ...rulesOf(measure), usesBarbell: false })}
        />
      )}
      {liftsLoad(form.values) && (
        <ToggleRow
          label={t('logger.picker.barbell')}
          detail={t('logger.picker.barbellHelp')}
          {...form.field('usesBarbell')}
        />
      )}
      <ChoiceField
        label={t('logger.picker.muscle')}
        options={MUSCLE_GROUPS.map(value => ({ value, label: t(`common.muscles.${value}`) }))}
        {...form.field('muscleGroup')}
      />
      <SubmitButton form={form} title={t('logger.picker.save')} />
    </>
  );
}
