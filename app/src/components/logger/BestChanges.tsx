import type { BeatenBest, ExerciseRules } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnitSystem } from '../../store/hooks';
import { space } from '../../theme';
import { describeBest } from '../../utils/formatTraining';
import { Row, Text } from '../ui';

interface BestChangesProps {
  exercise: ExerciseRules;
  bests: readonly BeatenBest[];
  maxFontSizeMultiplier?: number;
}

/** Each kind of best that was beaten, with its old value, new value and gain. */
export function BestChanges({ exercise, bests, ...text }: BestChangesProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  return bests.map(best => {
    const words = describeBest(exercise, best, system);
    return (
      <Row key={words.kind} accessible wrap gap="none">
        <Text variant="detail" tone="soft" {...text}>{`${words.kind}\u00a0`}</Text>
        <Text variant="label" {...text}>
          {t('logger.best.change', words)}
        </Text>
        <Text variant="label" tone="gold" style={styles.gain} {...text}>
          {words.gain}
        </Text>
      </Row>
    );
  });
}

const styles = StyleSheet.create({ gain: { marginLeft: 'auto', paddingLeft: space.sm } });
