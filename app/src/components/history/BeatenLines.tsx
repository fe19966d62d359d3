import type { BeatenBest, ExerciseRules } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../store/hooks';
import { describeBest } from '../../utils/formatTraining';
import { Text } from '../ui';

interface BeatenLinesProps {
  exercise: ExerciseRules;
  bests: readonly BeatenBest[];
}

const DERIVED: readonly BeatenBest['kind'][] = ['est_1rm', 'fastest'];

/** One line for each kind of best that a set beat, with its gain. */
export function BeatenLines({ exercise, bests }: BeatenLinesProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  return bests.map(best => {
    const words = describeBest(exercise, best, system);
    return (
      <Text key={best.kind} variant="detail">
        {/* The set beside it already shows every value but the estimate and the pace. */}
        {DERIVED.includes(best.kind) ? t('history.bests.line', words) : words.kind}{' '}
        <Text variant="label" tone="gold">
          {words.gain}
        </Text>
      </Text>
    );
  });
}
