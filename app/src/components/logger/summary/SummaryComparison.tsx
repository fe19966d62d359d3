import {
  entriesOf,
  lastTimeSets,
  sumBy,
  workingSets,
  type WorkoutEntry,
  type WorkoutLog,
} from '@coachfit/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useUnitSystem } from '../../../store/hooks';
import { selectTimeBefore } from '../../../store/logger/plans';
import { selectExerciseHistory } from '../../../store/training/exerciseHistory';
import { selectExercise, selectWorkoutSets, workoutDay } from '../../../store/training/selectors';
import { selectWorkoutTotals } from '../../../store/training/totals';
import { space } from '../../../theme';
import { formatDay, formatNumber, formatQuantity } from '../../../utils/format';
import { formatSets, formatTargets, formatWorkoutLength } from '../../../utils/formatTraining';
import { Card, ListCard, ProgressBar, Row, SectionHeading, Stack, Stat, Text } from '../../ui';
import { SetChip } from '../SetChip';

function useFigures(workout: WorkoutLog | undefined) {
  const system = useUnitSystem();
  const totals = useAppSelector(
    state => workout && selectWorkoutTotals(state, workout.id),
    shallowEqual,
  );
  if (!workout || !totals) return undefined;
  return {
    time: formatWorkoutLength(workout),
    sets: formatNumber(totals.sets),
    volume: totals.volumeKg > 0 && formatQuantity(totals.volumeKg, 'mass', system, { decimals: 0 }),
  };
}

function EntryRow({
  workout,
  entry: { item, sets },
}: {
  workout: WorkoutLog;
  entry: WorkoutEntry;
}) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const exercise = useAppSelector(state => selectExercise(state, item.exerciseId));
  const history = useAppSelector(state => selectExerciseHistory(state, item.exerciseId));
  if (!exercise) return null;
  const targets = formatTargets(exercise, item, system);
  const lastTime = lastTimeSets(history.sets, workout, item.listing);
  const done = workingSets(sets).length;
  return (
    <Stack gap="xs" style={styles.entry}>
      <Row>
        <Text variant="strong" grow>
          {exercise.name}
        </Text>
        {item.targetSets !== null && (
          <Text variant="label" tone={done >= item.targetSets ? 'mint' : 'muted'}>
            {t('history.workout.setsDone', { done, count: item.targetSets })}
          </Text>
        )}
      </Row>
      <Row wrap gap="xs">
        {sets.map(set => (
          <SetChip key={set.id} exercise={exercise} set={set} />
        ))}
      </Row>
      {targets ? <Text variant="detail">{t('history.workout.planned', { targets })}</Text> : null}
      {lastTime.length > 0 && (
        <Text variant="detail">
          {t('logger.summary.lastTime', { sets: formatSets(exercise, lastTime, system) })}
        </Text>
      )}
    </Stack>
  );
}

/** The workout beside its plan and the last time that it was done. `children` follow its totals. */
export function SummaryComparison({
  workout,
  children,
}: PropsWithChildren<{ workout: WorkoutLog }>) {
  const { t } = useTranslation();
  const before = useAppSelector(state => selectTimeBefore(state, workout));
  const sets = useAppSelector(state => selectWorkoutSets(state, workout.id));
  const [now, then] = [useFigures(workout), useFigures(before)];
  const entries = entriesOf(workout.exercises, sets).filter(
    entry => entry.sets.length > 0 || entry.item.targetSets !== null,
  );
  const count = sumBy(entries, ({ item }) => item.targetSets ?? 0);
  const done = sumBy(entries, entry =>
    Math.min(workingSets(entry.sets).length, entry.item.targetSets ?? 0),
  );
  const planSets = t('logger.summary.planSets', { done, count });

  return (
    <>
      <SectionHeading
        title={t('logger.summary.today')}
        detail={before && t('logger.summary.comparedWith', { day: formatDay(workoutDay(before)) })}
      />
      <Card gap="md">
        <Row justify="space-between" align="flex-start" gap="md" wrap>
          {(['time', 'sets', 'volume'] as const).map(figure => {
            const [value, was] = [now?.[figure], then?.[figure]];
            return (
              value && (
                <Stat
                  key={figure}
                  label={t(`history.figures.${figure}`)}
                  value={value}
                  detail={was ? t('logger.summary.was', { value: was }) : undefined}
                />
              )
            );
          })}
        </Row>
        {count > 0 && (
          <Stack gap="xs">
            <ProgressBar label={planSets} percent={(100 * done) / count} />
            <Text variant="detail">{planSets}</Text>
          </Stack>
        )}
      </Card>
      {children}
      <SectionHeading title={t('history.bests.exercises')} />
      <ListCard>
        {entries.map(entry => (
          <EntryRow key={entry.key} workout={workout} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ entry: { paddingVertical: space.md } });
