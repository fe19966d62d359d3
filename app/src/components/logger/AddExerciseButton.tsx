import type { Exercise } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { saveExercise } from '../../store/logger/workouts';
import { ExercisePickerSheet } from '../exercises/ExercisePickerSheet';
import { Button, showError } from '../ui';

interface AddExerciseButtonProps {
  /** With no exercise yet, this is the screen's main action. */
  isFirst: boolean;
  onPick: (exercise: Exercise) => Promise<void>;
}

export function AddExerciseButton({ isFirst, onPick }: AddExerciseButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        variant={isFirst ? 'primary' : 'secondary'}
        icon="plus"
        title={t('logger.addExercise')}
        onPress={() => setIsPicking(true)}
      />
      <ExercisePickerSheet
        visible={isPicking}
        title={t('logger.addExercise')}
        onPick={exercise => onPick(exercise).catch(showError)}
        onCreate={data => dispatch(saveExercise(data))}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
