import type { WorkoutLog } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseList } from '../../components/logger/ExerciseList';
import { NoteSheet } from '../../components/logger/NoteSheet';
import { WorkoutFeelings } from '../../components/logger/WorkoutFeelings';
import { WorkoutTimesSheet } from '../../components/logger/WorkoutTimesSheet';
import { Screen } from '../../components/Screen';
import { Button, ListCard, ListRow } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppDispatch } from '../../store/hooks';
import { changeWorkout } from '../../store/logger/workouts';
import { workoutDay } from '../../store/training/selectors';
import { formatRelativeDay, formatTime } from '../../utils/format';
import { formatWorkoutLength } from '../../utils/formatTraining';
import { useToday } from '../../utils/useClock';

interface PastWorkoutEditorProps {
  workout: WorkoutLog;
  /** False until its first set. Changes then wait in the route. */
  isSaved: boolean;
}

/** The logger with no clock, rest or banners. Each change is saved as it is made. */
export function PastWorkoutEditor({ workout, isSaved }: PastWorkoutEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();

  const [sheet, setSheet] = useState<'times' | 'note' | null>(null);
  const close = () => setSheet(null);
  const title = workout.title ?? t('history.untitled');
  const [isNew] = useState(!isSaved);

  async function change(changes: Partial<WorkoutLog>) {
    if (isSaved) await dispatch(changeWorkout(workout, changes));
    else navigation.setParams({ unsaved: { ...workout, ...changes } });
  }

  function done() {
    if (isNew && isSaved) navigation.replace('WorkoutSummary', { workoutId: workout.id });
    else navigation.goBack();
  }

  const when = [
    formatRelativeDay(workoutDay(workout), today),
    formatTime(workout.startedAt),
    formatWorkoutLength(workout),
  ];
  return (
    <Screen
      scroll={false}
      eyebrow={t(isNew ? 'logger.past' : 'logger.editing')}
      title={title}
      actions={<Button compact variant="secondary" title={t('common.done')} onPress={done} />}
    >
      <ExerciseList
        workout={workout}

        onChange={change}
        footer={!isNew && <WorkoutFeelings workout={workout} />}
      >
        <ListCard>
          <ListRow
            icon="calendar"
            title={when.filter(Boolean).join(' · ')}
            detail={t('logger.times.change')}
            onPress={() => setSheet('times')}
          />
          <ListRow
            icon="note"
            title={t(workout.note ? 'logger.note.edit' : 'logger.note.add')}
            detail={workout.note ?? undefined}
            onPress={() => setSheet('note')}
          />
        </ListCard>
      </ExerciseList>
      {sheet === 'times' && <WorkoutTimesSheet workout={workout} onSave={change} onClose={close} />}
      {sheet === 'note' && (
        <NoteSheet
          title={title}
          note={workout.note}
          onSave={note => change({ note })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
