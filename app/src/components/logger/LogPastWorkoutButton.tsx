import { groupBy, instantAfter, type PlanDay, planToFollow } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlanProgress } from '../../store/logger/plans';
import { buildWorkout, type WorkoutTimes } from '../../store/logger/workouts';
import { useToday } from '../../utils/useClock';
import { Button, ChoiceField, Sheet } from '../ui';
import { WorkoutTimesForm } from './WorkoutTimesForm';

const DAY_SECONDS = 24 * 60 * 60;
const USUAL_SECONDS = 45 * 60;

function aboutThisTimeYesterday(): WorkoutTimes {
  const hour = new Date();
  hour.setMinutes(0, 0, 0);
  const startedAt = instantAfter(hour.toISOString(), -DAY_SECONDS);
  return { startedAt, endedAt: instantAfter(startedAt, USUAL_SECONDS) };
}

/** One day for each title in the plan: the first from here on, since weeks repeat their titles. */
function useDayChoices(): PlanDay[] {
  const followed = planToFollow(useAppSelector(selectPlanProgress), useToday());
  if (!followed?.next) return [];
  const { days, next, done } = followed;
  const isToDo = (day: PlanDay) => day.weekIndex >= next.weekIndex && !done.has(day.id);
  return [...groupBy(days, day => day.title).values()].flatMap(
    same => same.find(isToDo) ?? same.slice(-1),
  );
}

function PastWorkoutForm({
  onSubmit,
}: {
  onSubmit: (times: WorkoutTimes, dayId?: string) => void;
}) {
  const { t } = useTranslation();
  const days = useDayChoices();
  const [initial] = useState(aboutThisTimeYesterday);
  const [dayId, setDayId] = useState<string | null>(null);
  return (
    <>
      {days.length > 0 && (
        <ChoiceField
          label={t('plans.past.which')}
          options={[
            { value: null, label: t('logger.free') },
            ...days.map(day => ({ value: day.id, label: day.title })),
          ]}
          value={dayId}
          onChange={setDayId}
        />
      )}
      <WorkoutTimesForm
        initial={initial}
        submitTitle={t('plans.past.next')}
        onSubmit={times => onSubmit(times, dayId ?? undefined)}
      />
    </>
  );
}

export function LogPastWorkoutButton({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isAsking, setIsAsking] = useState(false);

  function open(times: WorkoutTimes, planDayId?: string) {
    const unsaved = dispatch(buildWorkout({ planDayId }, times));
    setIsAsking(false);
    navigation.navigate('Logger', { workoutId: unsaved.id, unsaved });
  }

  return (
    <>
      <Button
        compact={compact}
        variant={compact ? 'quiet' : 'neutral'}
        icon={compact ? 'plus' : 'history'}
        title={t('plans.past.open')}
        onPress={() => setIsAsking(true)}
      />
      <Sheet visible={isAsking} title={t('plans.past.open')} onClose={() => setIsAsking(false)}>
        <PastWorkoutForm onSubmit={open} />
      </Sheet>
    </>
  );
}
