import type { RecordOf, SetLog, WorkoutLog } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector, useUnitSystem } from '../../store/hooks';
import { changeWorkout } from '../../store/logger/workouts';
import { selectExercise, workoutDay } from '../../store/training/selectors';
import { formatDay } from '../../utils/format';
import { formatSet } from '../../utils/formatTraining';
import { ExerciseSheet } from '../exercises/EditExerciseButton';
import type { CorrectionProps, Corrections } from '../sync/corrections';
import { Text } from '../ui';
import { SetEditorSheet } from './SetEditorSheet';
import { WorkoutTimesSheet } from './WorkoutTimesSheet';

function WorkoutSummary({ typed }: { typed: WorkoutLog }) {
  const { t } = useTranslation();
  const title = typed.title ?? t('history.untitled');
  return <Text variant="strong">{`${title} · ${formatDay(workoutDay(typed))}`}</Text>;
}

function WorkoutEditor({ typed, onClose }: CorrectionProps<'workoutLog'>) {
  const dispatch = useAppDispatch();
  return (
    <WorkoutTimesSheet
      workout={typed}
      onSave={changes => dispatch(changeWorkout(typed, changes))}
      onClose={onClose}
    />
  );
}

function SetSummary({ typed }: { typed: SetLog }) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const exercise = useAppSelector(state => selectExercise(state, typed.exerciseId));
  return (
    <Text variant="strong">
      {exercise
        ? t('logger.set.row', { name: exercise.name, result: formatSet(exercise, typed, system) })
        : t('logger.set.number', { number: typed.setIndex + 1 })}
    </Text>
  );
}

export const workoutCorrections: Corrections = {
  workoutLog: { Summary: WorkoutSummary, Editor: WorkoutEditor },
  setLog: {
    Summary: SetSummary,
    Editor: ({ typed, onClose }) => <SetEditorSheet set={typed} onClose={onClose} />,
  },
  exercise: {
    Summary: ({ typed }: { typed: RecordOf<'exercise'> }) => (
      <Text variant="strong">{typed.name}</Text>
    ),
    Editor: ({ typed, onClose }) => <ExerciseSheet exercise={typed} onClose={onClose} />,
  },
};
