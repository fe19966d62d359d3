import type { Exercise } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useIsCoach, useRecord, useUser } from '../../store/hooks';
import { saveExercise } from '../../store/logger/workouts';
import { selectExerciseHistory } from '../../store/training/exerciseHistory';
import { Button, IconButton, Sheet, showError } from '../ui';
import { type ExerciseData, ExerciseForm } from './ExerciseForm';

export function ExerciseSheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, name, archived } = exercise;
  const stored = useRecord('exercise', id);
  const hasSets = useAppSelector(state => selectExerciseHistory(state, id).sets.length > 0);
  // A refused edit may have tried to change what the sets have fixed.
  const { metric, isAssisted } = hasSets && stored ? stored : exercise;
  const save = (data: ExerciseData) => dispatch(saveExercise(data, id)).then(onClose);
  return (
    <Sheet visible eyebrow={name} title={t('logger.picker.edit')} onClose={onClose}>
      <ExerciseForm
        initial={{ ...exercise, metric, isAssisted }}
        hasSets={hasSets}
        onSubmit={save}
      />
      <Button
        variant="quiet"
        icon={archived ? 'undo' : 'archive'}
        title={t(archived ? 'logger.picker.restore' : 'logger.picker.archive')}
        onPress={() => save({ ...exercise, archived: !archived }).catch(showError)}
      />
    </Sheet>
  );
}

/** Shown only for an exercise that the patient added. */
export function EditExerciseButton({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation();
  const exercise = useRecord('exercise', exerciseId);
  const { id: userId } = useUser();
  const isCoach = useIsCoach();
  const [isEditing, setIsEditing] = useState(false);
  // One made with no signal has no creator yet.
  if (!exercise || isCoach || (exercise.createdBy ?? userId) !== userId) return null;
  return (
    <>
      <IconButton
        icon="edit"
        variant="raised"
        label={t('logger.picker.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ExerciseSheet exercise={exercise} onClose={() => setIsEditing(false)} />}
    </>
  );
}
