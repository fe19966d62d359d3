import { groupBy, type WorkoutLog } from '@coachfit/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { MonthCalendar } from '../../components/history/MonthCalendar';
import { WorkoutCard } from '../../components/history/WorkoutCard';
import { LogPastWorkoutButton } from '../../components/logger/LogPastWorkoutButton';
import { usePaneListProps } from '../../components/Pane';
import { WhenLoaded } from '../../components/sync';
import { ChipGroup, EmptyState, Row, SectionHeading, Stack } from '../../components/ui';
import { useAppSelector, useIsCoach } from '../../store/hooks';
import { selectFinishedWorkouts } from '../../store/training/overview';
import { workoutDay } from '../../store/training/selectors';
import { formatDay } from '../../utils/format';
import { useToday } from '../../utils/useClock';

const VIEWS = ['list', 'calendar'] as const;

type Heading = { id: string; title: string; count: number };

function History() {
  const { t } = useTranslation();
  const listProps = usePaneListProps();
  const isCoach = useIsCoach();
  const today = useToday();
  const workouts = useAppSelector(selectFinishedWorkouts);
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [chosenMonth, setMonth] = useState<string>();
  const month = chosenMonth ?? today.slice(0, 7);
  const [day, setDay] = useState<string | null>(null);
  const byMonth = useMemo(() => groupBy(workouts, log => workoutDay(log).slice(0, 7)), [workouts]);
  const months = [today.slice(0, 7), ...byMonth.keys()].sort();

  const rows = useMemo(() => {
    const section = (title: string, logs: WorkoutLog[]): (Heading | WorkoutLog)[] =>
      logs.length > 0 ? [{ id: title, title, count: logs.length }, ...logs] : [];
    const monthSection = (key: string) =>
      section(formatDay(`${key}-01`, 'month'), byMonth.get(key) ?? []);
    if (view === 'list') return [...byMonth.keys()].flatMap(monthSection);
    const ofDay = (byMonth.get(month) ?? []).filter(log => workoutDay(log) === day);
    return day && ofDay.length > 0 ? section(formatDay(day, 'long'), ofDay) : monthSection(month);
  }, [byMonth, day, month, view]);

  const header = (
    <Stack gap="sm">
      <Row justify="space-between" wrap>
        <ChipGroup
          label={t('history.views.label')}
          options={VIEWS.map(value => ({ value, label: t(`history.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {!isCoach && <LogPastWorkoutButton compact />}
      </Row>
      {view === 'calendar' && (
        <MonthCalendar
          month={month}
          first={months[0] ?? month}
          last={months[months.length - 1] ?? month}
          today={today}
          chosenDay={day}
          onMonth={setMonth}
          onDay={setDay}
        />
      )}
    </Stack>
  );

  return (
    <FlatList
      {...listProps}
      data={rows}
      initialNumToRender={6}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={
        view === 'calendar' ? (
          <EmptyState compact icon="calendar" title={t('history.empty.month')} />
        ) : (
          <EmptyState
            icon="history"
            title={t('history.empty.workouts')}
            message={t(isCoach ? 'history.empty.coachHelp' : 'history.empty.workoutsHelp')}
          />
        )
      }
      renderItem={({ item }) =>
        'count' in item ? (
          <SectionHeading
            title={item.title}
            detail={t('history.workouts', { count: item.count })}
          />
        ) : (
          <WorkoutCard workout={item} today={today} />
        )
      }
    />
  );
}

/** The History part of the Train tab and of client detail. It scrolls itself. */
export function HistoryPane() {
  return (
    <WhenLoaded>
      <History />
    </WhenLoaded>
  );
}
