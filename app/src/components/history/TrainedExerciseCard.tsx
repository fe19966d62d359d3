import { dailyTops, standingBests } from '@coachfit/core';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/navigate';
import { useUnitSystem } from '../../store/hooks';
import type { TrainedExercise } from '../../store/training/overview';
import { formatDaysAgo } from '../../utils/format';
import { formatBestValue } from '../../utils/formatTraining';
import { Sparkline } from '../chart';
import { Card, Row, Stack, Text } from '../ui';
import { useIsCramped } from '../useIsCramped';
import { exerciseColor } from './exerciseColor';

const TREND_SETS = 40;
/** On a narrower screen, or with larger text, the name needs the sparkline's room. */
const SPARKLINE_FROM_WIDTH = 350;

export const TrainedExerciseCard = memo(function ExerciseSummary({
  exercise,
  history,
  today,
}: TrainedExercise & { today: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const system = useUnitSystem();
  const isCramped = useIsCramped(SPARKLINE_FROM_WIDTH);
  const { sets, state } = history;
  const [best] = standingBests(state);
  const kind = best?.kind;
  const trend = useMemo(
    () => (kind ? dailyTops(exercise, kind, sets.slice(-TREND_SETS)) : []),
    [exercise, kind, sets],
  );
  const count = useMemo(() => new Set(sets.map(set => set.workoutLogId)).size, [sets]);
  const lastDay = sets[sets.length - 1]?.date ?? today;

  return (
    <Card
      padding="md"
      stripe={exerciseColor(exercise)}
      testID="trained-exercise"
      onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: exercise.id })}
    >
      <Row gap="md">
        <Stack gap="none" grow>
          <Text variant="strong">{exercise.name}</Text>
          <Text variant="detail">
            {[t('history.workouts', { count }), formatDaysAgo(lastDay, today)].join(' · ')}
          </Text>
        </Stack>
        {trend.length > 1 && !isCramped && (
          <Sparkline points={trend} color={exerciseColor(exercise)} width={50} height={24} />
        )}
        {best && (
          <Stack gap="none" align="flex-end" style={styles.best}>
            <Text variant="value">{formatBestValue(exercise, best.kind, best.value, system)}</Text>
            <Text variant="caption">{t(`history.kinds.${best.kind}`)}</Text>
          </Stack>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ best: { minWidth: 80 } });
