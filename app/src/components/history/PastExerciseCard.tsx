import { workingSets, type WorkoutEntry } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { selectExerciseHistory } from '../../store/training/exerciseHistory';
import { selectExercise } from '../../store/training/selectors';
import { palette, radius, space, tint } from '../../theme';
import { formatSet, formatSetPace, formatTargets } from '../../utils/formatTraining';
import { Card, Chip, Icon, Row, Stack, Text, Touchable } from '../ui';
import { BeatenLines } from './BeatenLines';
import { exerciseColor } from './exerciseColor';

/** One exercise of a past workout: what was done, beside what the plan asked for. */
export function PastExerciseCard({ entry: { item: planned, sets } }: { entry: WorkoutEntry }) {
  const { exerciseId } = planned;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const system = useUnitSystem();
  const exercise = useAppSelector(state => selectExercise(state, exerciseId));
  const { beaten } = useAppSelector(state => selectExerciseHistory(state, exerciseId));
  if (!exercise) return null;
  const targets = formatTargets(exercise, planned, system);
  const working = workingSets(sets);
  const progress = { done: working.length, count: planned.targetSets ?? 0 };

  return (
    <Card stripe={exerciseColor(exercise)} label={exercise.name} gap="xs">
      <Touchable onPress={() => navigation.navigate('ExerciseHistory', { exerciseId })}>
        <Row>
          <Row grow wrap justify="space-between" gap="xs">
            <Stack gap="none" style={styles.name}>
              <Text variant="heading">{exercise.name}</Text>
              {targets ? (
                <Text variant="detail">{t('history.workout.planned', { targets })}</Text>
              ) : null}
            </Stack>
            {sets.length === 0 && <Chip label={t('history.workout.skipped')} />}
            {sets.length > 0 && progress.count > 0 && (
              <Chip
                tone={progress.done >= progress.count ? 'mint' : 'soft'}
                label={t('history.workout.setsDone', progress)}
              />
            )}
          </Row>
          <Icon name="chevronRight" size={16} tone="muted" />
        </Row>
      </Touchable>
      {sets.map(set => {
        const bests = beaten.get(set.id);
        const isPaceBest = bests?.some(best => best.kind === 'fastest');
        const aside = set.isWarmup ? t('history.warmUp') : formatSetPace(set, system);
        return (
          <Row key={set.id} accessible gap="md" style={[styles.set, bests && styles.bestSet]}>
            <View style={styles.number}>
              {set.isWarmup ? (
                <Icon name="flame" size={14} tone="muted" />
              ) : (
                <Text variant="label" tone={bests ? 'gold' : 'muted'}>
                  {working.indexOf(set) + 1}
                </Text>
              )}
            </View>
            <Stack gap="none" grow>
              <Row wrap justify="space-between" gap="xs">
                <Text variant="value" tone={set.isWarmup ? 'muted' : 'plain'}>
                  {formatSet(exercise, set, system)}
                </Text>
                {aside && !isPaceBest && <Text variant="detail">{aside}</Text>}
              </Row>
              {bests && <BeatenLines exercise={exercise} bests={bests} />}
            </Stack>

            {bests && (
              <Icon name="trophy" size={18} tone="gold" label={t('history.personalBest')} />
            )}
          </Row>
        );
      })}
      {planned.note ? <Text tone="soft">{planned.note}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  set: { padding: space.sm, marginHorizontal: -space.xs, borderRadius: radius.control },
  bestSet: { backgroundColor: tint(palette.gold, 0.07) },
  number: { minWidth: space.lg, alignItems: 'center' },
});
