import { type PlanDay, planToFollow, type WorkoutLog } from '@coachfit/core';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppSelector, useRecord } from '../../store/hooks';
import {
  selectDayItems,
  selectPlanProgress,
  selectTimeBefore,
  selectWorkoutsDue,
} from '../../store/logger/plans';
import { selectDraft } from '../../store/logger/workouts';
import { selectHistoryReady } from '../../store/records/selectors';
import { selectExercise, selectWorkoutSets, workoutDay } from '../../store/training/selectors';
import { formatDaysAgo, formatRelativeDay, formatTime } from '../../utils/format';
import { useToday } from '../../utils/useClock';
import { Button, Card, Chip, LoadingState, Row, Stack, Text } from '../ui';
import { WorkoutClock } from './Clocks';
import { StartWorkoutButton } from './StartWorkoutButton';

const NAMED_EXERCISES = 3;

function Heading({ eyebrow, title, detail }: Record<'eyebrow' | 'title' | 'detail', string>) {
  return (
    <Stack gap="xs">
      <Text variant="eyebrow" tone="mint">
        {eyebrow}
      </Text>
      <Text role="heading" aria-level={2} variant="figure">
        {title}
      </Text>
      <Text variant="detail">{detail}</Text>
    </Stack>
  );
}

function DraftHero({ draft, today }: { draft: WorkoutLog; today: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isInView = useIsFocused();
  const count = useAppSelector(state => selectWorkoutSets(state, draft.id).length);
  const day = workoutDay(draft);
  return (
    <Card wash="mint" gap="md">
      <Heading
        eyebrow={
          day === today
            ? t('plans.inProgress')
            : t('plans.hero.leftOpen', { day: formatRelativeDay(day, today) })
        }
        title={draft.title ?? t('logger.free')}
        detail={t('plans.hero.logged', { count })}
      />
      <Row justify="space-between" wrap>
        <Button
          compact
          icon="play"
          title={t('plans.start.resume')}
          onPress={() => navigation.navigate('Logger', { workoutId: draft.id })}
        />
        {isInView && <WorkoutClock draft={draft} variant="figure" />}
      </Row>
    </Card>
  );
}

interface DayHeroProps {
  day: PlanDay;
  eyebrow: string;
  today: string;
  scheduledItemId?: string;
}

function DayHero({ day, eyebrow, today, scheduledItemId }: DayHeroProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const plan = useRecord('plan', day.planId);
  const names = useAppSelector(
    state =>
      selectDayItems(state, day.id).map(item => selectExercise(state, item.exerciseId)?.name),
    shallowEqual,
  );
  const before = useAppSelector(state =>
    selectTimeBefore(state, { planDayId: day.id, title: day.title }),
  );
  const facts = [
    t('plans.exercises', { count: names.length }),
    plan?.name,
    before && t('plans.hero.lastTime', { day: formatDaysAgo(workoutDay(before), today) }),
  ];
  // A chip for "1 more" takes the room of the name itself.
  const named = names.length > NAMED_EXERCISES + 1 ? names.slice(0, NAMED_EXERCISES) : names;
  const source = { planDayId: day.id, scheduledItemId };
  return (
    <Card wash="mint" gap="md">
      <Heading eyebrow={eyebrow} title={day.title} detail={facts.filter(Boolean).join(' · ')} />
      <Row wrap gap="xs">
        {named.map((name, at) => name && <Chip key={at} tone="plain" label={name} />)}
        {names.length > named.length && (
          <Chip
            tone="plain"
            label={t('plans.moreExercises', { count: names.length - named.length })}
          />
        )}
      </Row>
      <Row wrap>
        <StartWorkoutButton compact {...source} />
        <Button
          compact
          variant="quiet"
          title={t('plans.hero.preview')}
          onPress={() => navigation.navigate('WorkoutDetail', source)}
        />
      </Row>
    </Card>
  );
}

/** The hero card on Today: the open workout, else one scheduled today, else the plan's next. */
export function NextWorkoutCard() {
  const { t } = useTranslation();
  const today = useToday();
  const draft = useAppSelector(selectDraft);
  const [due] = useAppSelector(state => selectWorkoutsDue(state, today));
  const dueDay = useRecord('planDay', due?.planDayId);
  const followed = planToFollow(useAppSelector(selectPlanProgress), today);
  const isHistoryReady = useAppSelector(selectHistoryReady);

  if (draft) return <DraftHero draft={draft} today={today} />;
  if (due && dueDay) {
    const eyebrow = t('plans.hero.scheduled', { time: formatTime(due.startsAt) });
    return <DayHero day={dueDay} eyebrow={eyebrow} today={today} scheduledItemId={due.id} />;
  }
  if (!followed?.next) {
    return (
      <Card wash="mint" gap="md">
        <Heading
          eyebrow={t('plans.hero.freeEyebrow')}
          title={t('plans.hero.freeTitle')}
          detail={t('plans.noneHelp')}
        />
        <Row>
          <StartWorkoutButton compact />
        </Row>
      </Card>
    );
  }

  const { plan, next, done, stage } = followed;
  // Unless the plan is simply moving on, its next day may depend on months that are still loading.
  if (!isHistoryReady && stage !== 'underway') {
    return (
      <Card wash="mint">
        <LoadingState />
      </Card>
    );
  }
  const [latest] = done.values();
  let eyebrow: string = t(stage === 'finished' ? 'plans.hero.again' : 'plans.hero.next');
  if (latest && workoutDay(latest) === today) eyebrow = t('plans.hero.afterToday');
  else if (plan.startDate > today) {
    eyebrow = t('plans.starts', { day: formatRelativeDay(plan.startDate, today) });
  }
  return <DayHero day={next} eyebrow={eyebrow} today={today} />;
}
