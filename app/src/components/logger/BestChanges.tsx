import type { BeatenBest, ExerciseRules } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../store/hooks';
import { describeBest } from '../../utils/formatTraining';
import { Row, Text } from '../ui';

interface BestChangesProps {
  exercise: ExerciseRules;
  bests: readonly BeatenBest[];
}

/** Each kind of best that was beaten, with its old value, new value and gain. */
export function BestChanges({ exercise, bests }: BestChangesProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  return bests.map(best => {
    const words = describeBest(exercise, best, system);
    return (
      <Row key={words.kind} accessible justify="space-between">
        <Row grow wrap gap="none">
          <Text variant="detail" tone="soft">{`${words.kind}\u00a0`}</Text>
          <Text variant="label">{t('logger.best.change', words)}</Text>
        </Row>
        <Text variant="label" tone="gold">
          {words.gain}
        </Text>
      </Row>
    );
  });
}
