import {
  copyDay,
  type Exercise,
  MAX_PLAN_WEEKS,
  MAX_WEEK_DAYS,
  type PlannedDay,
  type PlannedItem,
  type PlannedWeek,
  replaceAt,
  sumBy,
} from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '../../../utils/ids';
import type { ExerciseData } from '../../exercises/ExerciseForm';
import { ExercisePickerSheet } from '../../exercises/ExercisePickerSheet';
import { SideBySide } from '../../SideBySide';
import { Button, Card, EmptyState, type MenuAction, Row, Stack, Stepper } from '../../ui';
import { OptionsButton } from '../OptionsButton';
import { DayCard } from './DayCard';
import { partActions, unusedDayTitle } from './partActions';

interface WeeksEditorProps {
  weeks: PlannedWeek[];
  /** Those from outside the catalogue. */
  exercises: readonly Exercise[];
  onChange: (weeks: PlannedWeek[]) => void;
  onCreateExercise: (data: ExerciseData) => Promise<Exercise>;
  onCopyToClient: (part: PlannedWeek) => void;
  newItem: (exercise: Exercise) => PlannedItem;
}

/** One week of a plan at a time, with its days. */
export function WeeksEditor(props: WeeksEditorProps) {
  const { weeks, exercises, onChange, onCreateExercise, onCopyToClient, newItem } = props;
  const { t } = useTranslation();
  const [at, setAt] = useState(0);
  const [addingTo, setAddingTo] = useState<PlannedDay>();
  const week = weeks[at] ?? [];
  const nextWeek = weeks[at + 1];
  const weekName = t('coach.builder.week', { number: at + 1 });
  const canAddWeek = weeks.length < MAX_PLAN_WEEKS;
  const canAddDay = week.length < MAX_WEEK_DAYS;

  function showWeek(changed: PlannedWeek[], index: number) {
    onChange(changed);
    setAt(index);
  }
  const insertWeek = (added: PlannedWeek) => showWeek(replaceAt(weeks, at, week, added), at + 1);
  const setDays = (days: PlannedWeek) => onChange(replaceAt(weeks, at, days));
  const setDay = (day: PlannedDay) => setDays(week.map(old => (old.id === day.id ? day : old)));

  const dayActions = (day: PlannedDay, index: number): (MenuAction | false)[] => [
    canAddDay && {
      icon: 'copy',
      label: t('coach.builder.copyDay'),
      onPress: () => setDays(replaceAt(week, index, day, copyDay(day, newId))),
    },
    nextWeek !== undefined &&
      nextWeek.length < MAX_WEEK_DAYS && {
        icon: 'arrowRight',
        label: t('coach.builder.copyDayOn', { number: at + 2 }),
        onPress: () =>
          showWeek(replaceAt(weeks, at + 1, [...nextWeek, copyDay(day, newId)]), at + 1),
      },
    ...partActions({
      kind: 'day',
      list: week,
      index,
      exerciseCount: day.items.length,
      onChange: setDays,
      onCopyToClient: () => onCopyToClient([day]),
    }),
  ];
  const weekActions: (MenuAction | false)[] = [
    canAddWeek && {
      icon: 'plus',
      label: t('coach.builder.addWeek'),
      onPress: () => insertWeek([]),
    },
    ...partActions({
      kind: 'week',
      list: weeks,
      index: at,
      exerciseCount: sumBy(week, day => day.items.length),
      onChange: showWeek,
      onCopyToClient: () => onCopyToClient(week),
    }),
  ];

  return (
    <>
      <Row>
        <Stack grow>
          <Stepper
            title={t('plans.weekOf', { number: at + 1, count: weeks.length })}
            detail={t('coach.plans.days', { count: week.length })}
            previousLabel={t('plans.previousWeek')}
            nextLabel={t('plans.nextWeek')}
            onPrevious={at > 0 ? () => setAt(at - 1) : undefined}
            onNext={nextWeek && (() => setAt(at + 1))}
          />
        </Stack>
        <OptionsButton subject={weekName} actions={weekActions} />
      </Row>
      {week.map((day, index) => (
        <DayCard
          key={day.id}
          day={day}
          number={index + 1}
          weekNumber={at + 1}
          exercises={exercises}
          actions={dayActions(day, index)}
          onChange={setDay}
          onAddExercise={() => setAddingTo(day)}
        />
      ))}
      {week.length === 0 && (
        <Card variant="dashed">
          <EmptyState
            compact
            icon="calendar"
            title={t('coach.builder.noDays')}
            message={t('coach.builder.noDaysHelp')}
          />
        </Card>
      )}
      <SideBySide>
        <Button
          grow
          variant="neutral"
          icon="plus"
          title={t('coach.builder.addDay')}
          disabled={!canAddDay}
          onPress={() =>
            setDays([...week, { id: newId(), title: unusedDayTitle(week), items: [] }])
          }
        />
        <Button
          grow
          variant="neutral"
          icon="repeat"
          title={t('coach.builder.repeatWeek', { number: at + 1 })}
          disabled={!canAddWeek || week.length === 0}
          onPress={() => insertWeek(week.map(day => copyDay(day, newId)))}
        />
      </SideBySide>
      {addingTo && (
        <ExercisePickerSheet
          visible
          own={exercises}
          onCreate={onCreateExercise}
          onClose={() => setAddingTo(undefined)}
          onPick={exercise =>
            setDay({ ...addingTo, items: [...addingTo.items, newItem(exercise)] })
          }
        />
      )}
    </>
  );
}
