import { entriesOf, type WorkoutLog } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { PastExerciseCard } from '../../components/history/PastExerciseCard';
import { WorkoutOverview } from '../../components/history/WorkoutOverview';
import { StartWorkoutButton } from '../../components/logger/StartWorkoutButton';
import { Screen } from '../../components/Screen';
import { useSave, WhenLoaded } from '../../components/sync';
import { Button, EmptyState, Row } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/screenTable';
import type { RootState } from '../../store/createStore';
import { useAppSelector, useIsCoach, usePatient, useRecord } from '../../store/hooks';
import { deletingWrites } from '../../store/logger/workouts';
import { selectHistoryReady } from '../../store/records/selectors';
import { selectWorkoutSets, workoutDay } from '../../store/training/selectors';
import { formatRelativeDay, formatTime } from '../../utils/format';
import { useToday } from '../../utils/useClock';

function WorkoutDetails({ workout }: { workout: WorkoutLog }) {
  const sets = useAppSelector(state => selectWorkoutSets(state, workout.id));
  // A plan's days are started from the plan, with its targets as they now stand.
  const canRepeat = !useIsCoach() && workout.status === 'completed' && !workout.planDayId;
  return (
    <>
      <WorkoutOverview workout={workout} />
      {entriesOf(workout.exercises, sets).map(entry => (
        <PastExerciseCard key={entry.key} entry={entry} />
      ))}
      {canRepeat && <StartWorkoutButton variant="neutral" repeatOf={workout} />}
    </>
  );
}

function WorkoutActions({ workoutId }: { workoutId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const save = useSave();
  const store = useStore<RootState>();

  async function remove() {
    const writes = deletingWrites(store.getState(), { id: workoutId });
    if (await save(writes, { undoMessage: t('history.workout.deleted') })) navigation.goBack();
  }

  return (
    <Row>
      <Button
        variant="danger"
        icon="trash"
        title={t('common.delete')}
        label={t('history.workout.delete')}
        onPress={remove}
      />
      <Button
        grow
        variant="secondary"
        icon="edit"
        title={t('history.workout.edit')}
        onPress={() => navigation.navigate('Logger', { workoutId })}
      />
    </Row>
  );
}

export function PastWorkoutScreen({ route }: ScreenProps<'PastWorkout'>) {
  const { t } = useTranslation();
  const today = useToday();
  const isCoach = useIsCoach();
  const { timeZone } = usePatient();
  const isReady = useAppSelector(selectHistoryReady);
  const workout = useRecord('workoutLog', route.params.workoutId);
  const when = workout && [
    formatRelativeDay(workoutDay(workout), today),
    formatTime(workout.startedAt, isCoach ? timeZone : undefined),
  ];

  return (
    <Screen
      title={workout?.title ?? t('history.untitled')}
      eyebrow={when?.join(' · ')}
      footer={workout && isReady && !isCoach && <WorkoutActions workoutId={workout.id} />}
    >
      <WhenLoaded>
        {workout ? (
          <WorkoutDetails workout={workout} />
        ) : (
          <EmptyState icon="history" title={t('history.workout.gone')} />
        )}
      </WhenLoaded>
    </Screen>
  );
}
