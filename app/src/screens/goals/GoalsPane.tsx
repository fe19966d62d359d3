import { GOAL_TYPES, groupBy } from '@coachfit/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { GoalCard } from '../../components/goals/GoalCard';
import { GoalSheet } from '../../components/goals/GoalSheet';
import { Pane } from '../../components/Pane';
import { WhenLoaded } from '../../components/sync';
import { EmptyState, FloatingAddButton, SectionHeading } from '../../components/ui';
import { selectTrackedGoals } from '../../store/body/goals';
import { useAppSelector, useIsCoach } from '../../store/hooks';
import { usePatientToday } from '../../store/nutrition/hooks';

const SECTIONS = ['active', 'achieved', 'abandoned'] as const;

function Goals() {
  const { t } = useTranslation();
  const today = usePatientToday();
  const isCoach = useIsCoach();
  const goals = useAppSelector(state => selectTrackedGoals(state, today), shallowEqual);
  const [adding, setAdding] = useState(false);
  const add = { label: t('goals.add'), onPress: () => setAdding(true) };

  const byStatus = groupBy(goals, ({ status }) => status);
  byStatus
    .get('active')
    ?.sort((a, b) => GOAL_TYPES.indexOf(a.goal.type) - GOAL_TYPES.indexOf(b.goal.type));
  byStatus.get('achieved')?.reverse();
  const lastWeekly = goals.findLast(
    ({ goal, status }) => goal.type === 'workouts_per_week' && status !== 'abandoned',
  );

  return (
    <>
      <Pane floating={!isCoach && goals.length > 0 && <FloatingAddButton {...add} />}>
        {goals.length === 0 && (
          <EmptyState
            icon="target"
            title={t('goals.emptyTitle')}
            message={t(isCoach ? 'goals.emptyForCoach' : 'goals.emptyMessage')}
            action={isCoach ? undefined : add}
          />
        )}
        {SECTIONS.filter(status => byStatus.has(status)).map(status => (
          <Fragment key={status}>
            <SectionHeading title={t(`goals.sections.${status}`)} />
            {byStatus.get(status)?.map(tracked => (
              <GoalCard
                key={tracked.goal.id}
                tracked={tracked}
                canRepeat={status === 'achieved' && tracked === lastWeekly}
              />
            ))}
          </Fragment>
        ))}
      </Pane>
      <GoalSheet visible={adding} onClose={() => setAdding(false)} />
    </>
  );
}

/** The Goals part of the Progress tab and of client detail. It scrolls itself. */
export function GoalsPane() {
  return (
    <WhenLoaded>
      <Goals />
    </WhenLoaded>
  );
}
