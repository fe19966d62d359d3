import { type Exercise, groupBy } from '@coachfit/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EditExerciseButton } from '../../components/exercises/EditExerciseButton';
import { BestsTable } from '../../components/history/BestsTable';
import { ExerciseChart } from '../../components/history/ExerciseChart';
import { ExerciseSessionCard } from '../../components/history/ExerciseSessionCard';
import { StandingBestsCard } from '../../components/history/StandingBestsCard';
import { usePaneListProps } from '../../components/Pane';
import { Screen } from '../../components/Screen';
import { WhenLoaded } from '../../components/sync';
import { EmptyState, SectionHeading, Stack } from '../../components/ui';
import type { ScreenProps } from '../../navigation/screenTable';
import { useAppSelector } from '../../store/hooks';
import { selectExerciseHistory } from '../../store/training/exerciseHistory';
import { selectExercise } from '../../store/training/selectors';
import { useToday } from '../../utils/useClock';

function NoSets() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="dumbbell"
      title={t('history.empty.sets')}
      message={t('history.empty.setsHelp')}
    />
  );
}

function ExerciseRecord({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const listProps = usePaneListProps();
  const today = useToday();
  const history = useAppSelector(state => selectExerciseHistory(state, exercise.id));
  const sessions = useMemo(
    () => [...groupBy(history.sets, set => set.workoutLogId)].reverse(),
    [history.sets],
  );
  if (sessions.length === 0) return <NoSets />;
  const trained = { exercise, history };

  return (
    <FlatList
      {...listProps}
      data={sessions}
      keyExtractor={([workoutId]) => workoutId}
      initialNumToRender={4}
      windowSize={5}
      ListHeaderComponent={
        <Stack>
          <StandingBestsCard {...trained} />
          <ExerciseChart {...trained} />
          <BestsTable {...trained} />
          <SectionHeading
            title={t('history.exercise.everySet')}
            detail={t('history.workouts', { count: sessions.length })}
          />
        </Stack>
      }
      renderItem={({ item: [, sets] }) => (
        <ExerciseSessionCard exercise={exercise} sets={sets} today={today} />
      )}
    />
  );
}

export function ExerciseHistoryScreen({ route }: ScreenProps<'ExerciseHistory'>) {
  const { t } = useTranslation();
  const exercise = useAppSelector(state => selectExercise(state, route.params.exerciseId));
  return (
    <Screen
      scroll={false}
      title={exercise?.name ?? t('history.exercise.unknown')}
      eyebrow={exercise?.muscleGroup ? t(`common.muscles.${exercise.muscleGroup}`) : undefined}
      actions={<EditExerciseButton exerciseId={route.params.exerciseId} />}
    >
      <WhenLoaded>{exercise ? <ExerciseRecord exercise={exercise} /> : <NoSets />}</WhenLoaded>
    </Screen>
  );
}
