import { standingBests } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../store/hooks';
import type { TrainedExercise } from '../../store/training/overview';
import { space } from '../../theme';
import { formatDay } from '../../utils/format';
import { formatBestValue, formatSet } from '../../utils/formatTraining';
import { ShareBestButton } from '../messages/ShareBestButton';
import { Card, Notice, Row, Stat, Text } from '../ui';

export function StandingBestsCard({ exercise, history }: TrainedExercise) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const bests = standingBests(history.state);
  const [headline] = bests;
  if (!headline) {
    return (
      exercise.metric === 'distance' && <Notice message={t('history.exercise.needsDistance')} />
    );
  }
  return (
    <Card wash="gold" gap="md" label={t('history.exercise.bests')}>
      <Row wrap justify="space-between" style={styles.heading}>
        <Text variant="eyebrow" tone="gold" style={styles.title}>
          {t('history.exercise.bests')}
        </Text>
        <ShareBestButton
          exerciseName={exercise.name}
          result={formatSet(exercise, headline, system)}
        />
      </Row>
      <Row gap="md" align="flex-start" wrap>
        {bests.map(best => {
          const value = formatBestValue(exercise, best.kind, best.value, system);
          const set = formatSet(exercise, best, system);
          const date = history.sets.find(({ id }) => id === best.setLogId)?.date;
          const details = [set !== value && set, date && formatDay(date, 'dated')];
          return (
            <View key={best.kind} style={styles.best}>
              <Stat
                tone="gold"
                label={t(`history.kinds.${best.kind}`)}
                value={value}
                detail={details.filter(Boolean).join('\n')}
              />
            </View>
          );
        })}
      </Row>
      {history.state.held.est_1rm && <Text variant="detail">{t('history.exercise.estimate')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's own padding takes the place of the card's.
  heading: { marginVertical: -space.md, marginRight: -space.sm, rowGap: 0 },
  title: { paddingVertical: space.md },
  best: { flexGrow: 1, flexBasis: 130 },
});
