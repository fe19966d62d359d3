import type { Exercise, SetLog } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector, useUnitSystem } from '../../store/hooks';
import { selectIsBest } from '../../store/training/totals';
import { formatSet } from '../../utils/formatTraining';
import { Chip } from '../ui';
import { toneOfSet } from './SetRow';

/** A set on a closed card. */
export function SetChip({ exercise, set }: { exercise: Exercise; set: SetLog }) {
  const { t } = useTranslation();
  const isBest = useAppSelector(state => selectIsBest(state, set));
  const result = formatSet(exercise, set, useUnitSystem());
  const label = set.isWarmup ? t('history.warmUpOf', { result }) : result;
  const tone = toneOfSet(set.isWarmup, isBest);
  return (
    <View accessible role="img" aria-label={isBest ? t('history.bestOf', { result }) : label}>
      <Chip tone={tone} icon={isBest ? 'trophy' : undefined} label={label} />
    </View>
  );
}
