import type { BeatenBest, ExerciseRules } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../store/hooks';
import { describeBest } from '../../utils/formatTraining';
import { Text } from '../ui';

interface BeatenLinesProps {
  exercise: ExerciseRules;
  bests: readonly BeatenBest[];
}

/** One line for each kind of best that a set beat, with its gain. */
export function BeatenLines({ exercise, bests }: BeatenLinesProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  return bests.map(best => {
    const words = describeBest(exercise, best, system);
    return (
      <Text key={best.kind} variant="detail">
        {t('history.bests.line', words)}{' '}
        <Text variant="label" tone="gold">
          {words.gain}
        </Text>
      </Text>
    );
  });
}
