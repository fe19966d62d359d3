import type { WorkoutLog } from '@coachfit/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { selectExercise, selectWorkoutSets, workoutDay } from '../../store/training/selectors';
import { selectWorkoutTotals } from '../../store/training/totals';
import { formatQuantity, formatRelativeDay } from '../../utils/format';
import { formatWorkoutLength } from '../../utils/formatTraining';
import { UnsentMark } from '../sync';
import { Card, Chip, Icon, Row, Stack, Text } from '../ui';

export const WorkoutCard = memo(function PastWorkout({
  workout,
  today,
}: {
  workout: WorkoutLog;
  today: string;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const system = useUnitSystem();
  const { sets, volumeKg, bests } = useAppSelector(
    state => selectWorkoutTotals(state, workout.id),
    shallowEqual,
  );
  const exerciseNames = useAppSelector(state => {
    const ids = new Set(selectWorkoutSets(state, workout.id).map(set => set.exerciseId));
    return [...ids].flatMap(id => selectExercise(state, id)?.name ?? []).join(', ');
  });
  const figures = [
    formatWorkoutLength(workout),
    t('history.sets', { count: sets }),
    volumeKg > 0 && formatQuantity(volumeKg, 'mass', system, { decimals: 0 }),
  ];

  return (
    <Card
      gap="xs"
      testID="past-workout"
      onPress={() => navigation.navigate('PastWorkout', { workoutId: workout.id })}
    >
      <Row>
        <Stack gap="none" grow>
          <Text variant="eyebrow">{formatRelativeDay(workoutDay(workout), today)}</Text>
          <Text variant="heading">{workout.title ?? t('history.untitled')}</Text>
        </Stack>
        <UnsentMark type="workoutLog" id={workout.id} />
        {bests > 0 && (
          <Chip tone="gold" icon="trophy" label={t('history.bestCount', { count: bests })} />
        )}
        <Icon name="chevronRight" size={16} tone="muted" />
      </Row>
      <Text variant="label" tone="soft">
        {figures.filter(Boolean).join(' · ')}
      </Text>
      {exerciseNames !== '' && (
        <Text variant="detail" numberOfLines={1}>
          {exerciseNames}
        </Text>
      )}
      {workout.hadPain && (
        <Row>
          <Chip tone="amber" icon="warning" label={t('history.workout.pain')} />
        </Row>
      )}
    </Card>
  );
});
