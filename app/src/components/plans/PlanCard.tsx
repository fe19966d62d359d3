import { type PlanDay, type PlanProgress, type WorkoutLog } from '@coachfit/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppSelector } from '../../store/hooks';
import { selectDayItems } from '../../store/logger/plans';
import { selectDraft } from '../../store/logger/workouts';
import { workoutDay } from '../../store/training/selectors';
import { palette, radius } from '../../theme';
import { formatNumber, formatRelativeDay } from '../../utils/format';
import { Card, Chip, Divider, Icon, ListRow, Ring, Row, Stack, Stepper, Text } from '../ui';

interface DayRowProps {
  day: PlanDay;
  doneIn: WorkoutLog | undefined;
  isNext: boolean;
  today: string;
}

function DayRow({ day, doneIn, isNext, today }: DayRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useAppSelector(state => selectDayItems(state, day.id).length);
  const isOpen = useAppSelector(state => selectDraft(state)?.planDayId === day.id);
  return (
    <ListRow
      title={day.title}
      detail={
        doneIn
          ? t('plans.doneOn', { day: formatRelativeDay(workoutDay(doneIn), today) })
          : t('plans.exercises', { count })
      }
      leading={
        <View style={[styles.mark, isNext && styles.next, doneIn && styles.done]}>
          {doneIn ? (
            <Icon name="check" size={16} tone="onBright" />
          ) : (
            <Text variant="label" tone={isNext ? 'mint' : 'soft'} allowFontScaling={false}>
              {day.dayIndex + 1}
            </Text>
          )}
        </View>
      }
      trailing={
        (isOpen || isNext) && (
          <Chip tone="mint" label={t(isOpen ? 'plans.inProgress' : 'plans.upNext')} />
        )
      }
      onPress={() => navigation.navigate('WorkoutDetail', { planDayId: day.id })}
    />
  );
}

interface PlanCardProps {
  progress: PlanProgress;
  today: string;
  /** Controls at the foot of the card. */
  children?: ReactNode;
}

/** A plan with its progress, and the days of one week at a time. */
export function PlanCard({ progress, today, children }: PlanCardProps) {
  const { t } = useTranslation();
  const { plan, days, done, next, stage } = progress;
  const isActive = plan.status === 'active';
  const weeks = [...new Set(days.map(day => day.weekIndex))];
  const [chosenWeek, setChosenWeek] = useState<number>();
  const week =
    chosenWeek !== undefined && weeks.includes(chosenWeek) ? chosenWeek : (next?.weekIndex ?? 0);
  const weekDays = days.filter(day => day.weekIndex === week);
  const percent = (100 * done.size) / Math.max(1, days.length);

  const stepTo = (offset: number) => {
    const other = weeks[weeks.indexOf(week) + offset];
    return other === undefined ? undefined : () => setChosenWeek(other);
  };
  let status: string = t(isActive ? 'plans.active' : 'plans.ended');
  if (stage === 'finished') status = t('plans.complete');
  else if (isActive && plan.startDate > today) {
    status = t('plans.starts', { day: formatRelativeDay(plan.startDate, today) });
  }

  return (
    <Card label={plan.name} gap="md" style={styles.card}>
      <Row gap="md">
        <Stack gap="xs" align="flex-start" grow>
          <Chip tone={isActive ? 'mint' : 'soft'} label={status} />
          <Text role="heading" aria-level={2} variant="title">
            {plan.name}
          </Text>
          <Text variant="detail">
            {t('plans.workoutsDone', { done: done.size, count: days.length })}
          </Text>
        </Stack>
        <Ring percent={percent} label={t('plans.progress', { name: plan.name })}>
          <Text variant="label" allowFontScaling={false}>
            {t('plans.percent', { value: formatNumber(percent) })}
          </Text>
        </Ring>
      </Row>
      <Divider />
      {weeks.length > 1 && (
        <Stepper
          title={t('plans.weekOf', { number: week + 1, count: Math.max(...weeks) + 1 })}
          detail={t('plans.daysDone', {
            done: weekDays.filter(day => done.has(day.id)).length,
            count: weekDays.length,
          })}
          previousLabel={t('plans.previousWeek')}
          nextLabel={t('plans.nextWeek')}
          onPrevious={stepTo(-1)}
          onNext={stepTo(1)}
        />
      )}
      <View>
        {weekDays.map(day => (
          <DayRow
            key={day.id}
            day={day}
            doneIn={done.get(day.id)}
            isNext={isActive && day === next}
            today={today}
          />
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero },
  mark: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: palette.outline,
  },
  next: { borderColor: palette.mint },
  done: { borderColor: palette.mint, backgroundColor: palette.mint },
});
