import { bestLoadPerReps, bestTimePerDistance, liftsLoad } from '@coachfit/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnitSystem } from '../../store/hooks';
import type { PastSet } from '../../store/training/exerciseHistory';
import type { TrainedExercise } from '../../store/training/overview';
import { space } from '../../theme';
import { formatQuantity, formatRelativeDay } from '../../utils/format';
import { formatDistance, formatSetTime } from '../../utils/formatTraining';
import { useToday } from '../../utils/useClock';
import { ListCard, Row, SectionHeading, Text } from '../ui';
import { useIsCramped } from '../useIsCramped';

const FIRST_ROWS = 8;

/** The best load at each rep count, or the best time at each distance. */
export function BestsTable({ exercise, history: { sets } }: TrainedExercise) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const isCramped = useIsCramped();
  const isLift = liftsLoad(exercise);
  const rows = useMemo(() => {
    if (isLift) return bestLoadPerReps(sets);
    return exercise.metric === 'distance' ? bestTimePerDistance(sets) : [];
  }, [exercise, isLift, sets]);
  if (rows.length === 0) return null;

  const cellsOf = ({ reps, loadKg, distanceM, seconds }: PastSet) =>
    isLift
      ? [t('history.reps', { count: reps ?? 0 }), formatQuantity(loadKg ?? 0, 'mass', system)]
      : [formatDistance(distanceM ?? 0, system), formatSetTime(seconds ?? 0)];
  const seeAll = { label: t('common.seeAll'), onPress: () => setShowsAll(true) };

  return (
    <>
      <SectionHeading
        title={t(isLift ? 'history.exercise.loadPerReps' : 'history.exercise.timePerDistance')}
        action={!showsAll && rows.length > FIRST_ROWS ? seeAll : undefined}
      />
      <ListCard>
        {(showsAll ? rows : rows.slice(0, FIRST_ROWS)).map(set => {
          const [name, best] = cellsOf(set);
          return (
            <Row key={set.id} accessible wrap={isCramped} style={styles.row}>
              <Text tone="soft" grow>
                {name}
              </Text>
              <Text variant="value" grow>
                {best}
              </Text>
              <Text variant="detail" style={isCramped ? styles.dayBelow : styles.dayBeside}>
                {formatRelativeDay(set.date, today, 'short')}
              </Text>
            </Row>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, rowGap: 0 },
  dayBeside: { flex: 1, textAlign: 'right' },
  dayBelow: { width: '100%' },
});
