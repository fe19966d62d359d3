import { type PlanDay, type PlanItem, sumBy } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { exerciseColor } from '../../components/history/exerciseColor';
import { StartWorkoutButton } from '../../components/logger/StartWorkoutButton';
import { ScheduleWorkoutButton } from '../../components/schedule/ScheduleWorkoutButton';
import { Screen } from '../../components/Screen';
import { SideBySide } from '../../components/SideBySide';
import { WhenLoaded } from '../../components/sync';
import { Card, Chip, EmptyState, Icon, Row, Stack, Text } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/screenTable';
import { useAppSelector, useIsCoach, useRecord, useUnitSystem } from '../../store/hooks';
import { selectDayItems, selectTimeBefore } from '../../store/logger/plans';
import { selectExercise, workoutDay } from '../../store/training/selectors';
import { formatClock, formatDaysAgo } from '../../utils/format';
import { formatTargets } from '../../utils/formatTraining';
import { useToday } from '../../utils/useClock';

function ItemCard({ item }: { item: PlanItem }) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const navigation = useAppNavigation();
  const exercise = useAppSelector(state => selectExercise(state, item.exerciseId));
  if (!exercise) return null;
  const facts = [
    formatTargets(exercise, item, system),
    item.restSeconds && t('logger.rest.resting', { time: formatClock(item.restSeconds) }),
  ];
  return (
    <Card
      stripe={exerciseColor(exercise)}
      onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: exercise.id })}
    >
      <Row>
        <Stack gap="none" grow>
          <Text variant="heading">{exercise.name}</Text>
          <Text tone="soft">{facts.filter(Boolean).join(' · ')}</Text>
        </Stack>
        <Icon name="chevronRight" size={16} tone="muted" />
      </Row>
      {item.cue ? (
        <Row>
          <Icon name="comment" size={14} tone="slate" label={t('logger.card.cue')} />
          <Text variant="detail">{item.cue}</Text>
        </Row>
      ) : null}
    </Card>
  );
}

function DayItems({ day }: { day: PlanDay }) {
  const { t } = useTranslation();
  const today = useToday();
  const items = useAppSelector(state => selectDayItems(state, day.id));
  const before = useAppSelector(state =>
    selectTimeBefore(state, { planDayId: day.id, title: day.title }),
  );
  if (items.length === 0) {
    return (
      <EmptyState
        icon="dumbbell"
        title={t('plans.detail.empty')}
        message={t('plans.detail.emptyHelp')}
      />
    );
  }
  return (
    <>
      <Row wrap gap="xs">
        <Chip
          icon="calendar"
          label={t('plans.place', { week: day.weekIndex + 1, day: day.dayIndex + 1 })}
        />
        <Chip
          icon="dumbbell"
          label={t('history.sets', { count: sumBy(items, item => item.targetSets) })}
        />
        {before && (
          <Chip
            icon="history"
            label={t('plans.hero.lastTime', { day: formatDaysAgo(workoutDay(before), today) })}
          />
        )}
      </Row>
      {items.map(item => (
        <ItemCard key={item.id} item={item} />
      ))}
    </>
  );
}

export function WorkoutDetailScreen({ route, navigation }: ScreenProps<'WorkoutDetail'>) {
  const { t } = useTranslation();
  const isCoach = useIsCoach();
  const day = useRecord('planDay', route.params.planDayId);
  const plan = useRecord('plan', day?.planId);
  return (
    <Screen
      eyebrow={plan?.name}
      title={day?.title ?? t('history.untitled')}
      footer={
        day &&
        !isCoach && (
          <SideBySide>
            <ScheduleWorkoutButton planDayId={day.id} title={day.title} />
            {/* The logger takes this screen's place, so that finishing leads back to the plan. */}
            <StartWorkoutButton grow {...route.params} onStart={() => navigation.goBack()} />
          </SideBySide>
        )
      }
    >
      <WhenLoaded recentOnly>
        {day ? (
          <DayItems day={day} />
        ) : (
          <EmptyState
            icon="dumbbell"
            title={t('plans.detail.gone')}
            message={t('plans.detail.goneHelp')}
          />
        )}
      </WhenLoaded>
    </Screen>
  );
}
