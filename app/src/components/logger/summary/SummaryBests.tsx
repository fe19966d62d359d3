import type { SetLog } from '@coachfit/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { haptics } from '../../../services/haptics';
import { useAppSelector, useUnitSystem, useUser } from '../../../store/hooks';
import { selectBeatenBy } from '../../../store/training/exerciseHistory';
import { selectExercise, selectWorkoutSets } from '../../../store/training/selectors';
import { selectIsBest } from '../../../store/training/totals';
import { space } from '../../../theme';
import { formatSet } from '../../../utils/formatTraining';
import { ShareBestButton } from '../../messages/ShareBestButton';
import { Card, IconDisc, Row, Stack, Text } from '../../ui';
import { BestChanges } from '../BestChanges';
import { Trophy } from '../Trophy';

function BestCard({ set }: { set: SetLog }) {
  const system = useUnitSystem();
  const exercise = useAppSelector(state => selectExercise(state, set.exerciseId));
  const bests = useAppSelector(state => selectBeatenBy(state, set));
  if (!exercise) return null;
  const result = formatSet(exercise, set, system);
  return (
    <Card wash="gold">
      <Row wrap justify="space-between">
        <Stack gap="none" style={styles.result}>
          <Text variant="strong">{exercise.name}</Text>
          <Text variant="figure" tone="gold">
            {result}
          </Text>
        </Stack>
        <ShareBestButton exerciseName={exercise.name} result={result} />
      </Row>
      <Stack gap="xs">
        <BestChanges exercise={exercise} bests={bests} />
      </Stack>
    </Card>
  );
}

/** The head of the summary: the day's bests or, without any, a word of praise. */
export function SummaryBests({ workoutId }: { workoutId: string }) {
  const { t } = useTranslation();
  const [name = ''] = useUser().displayName.split(' ');
  const bests = useAppSelector(
    state => selectWorkoutSets(state, workoutId).filter(set => selectIsBest(state, set)),
    shallowEqual,
  );
  const hasBests = bests.length > 0;
  useEffect(() => {
    if (hasBests) haptics.celebrate();
  }, [hasBests]);

  return (
    <>
      <Stack align="center" gap="lg" style={styles.hero}>
        {hasBests ? <Trophy size={84} sparks={36} /> : <IconDisc icon="check" size={84} />}
        <Stack gap="xs">
          <Text variant="headline" tone={hasBests ? 'gold' : 'plain'} align="center">
            {hasBests
              ? t('logger.summary.bests', { count: bests.length })
              : t('logger.summary.cheer', { name })}
          </Text>
          <Text tone="soft" align="center">
            {hasBests ? t('logger.summary.bestsHelp', { name }) : t('logger.summary.cheerHelp')}
          </Text>
        </Stack>
      </Stack>
      {bests.map(set => (
        <BestCard key={set.id} set={set} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexShrink: 1 },
  hero: { paddingTop: space.section, paddingBottom: space.md },
});
