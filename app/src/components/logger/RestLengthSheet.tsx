import type { WorkoutExercise } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { rememberRestLength, selectRestLength } from '../../store/logger/timers';
import { formatClock } from '../../utils/format';
import { ChipGroup, Sheet, showError, Text } from '../ui';

const LENGTHS = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300];

interface RestLengthSheetProps {
  item: WorkoutExercise;
  name: string;
  onClose: () => void;
}

export function RestLengthSheet({ item, name, onClose }: RestLengthSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const length = useAppSelector(state => selectRestLength(state, item));
  const lengths = [...new Set([...LENGTHS, length, item.restSeconds ?? 0])].sort((a, b) => a - b);
  return (
    <Sheet visible eyebrow={name} title={t('logger.rest.length')} onClose={onClose}>
      <ChipGroup
        label={t('logger.rest.length')}
        options={lengths.map(value => ({
          value,
          label: value ? formatClock(value) : t('logger.rest.none'),
        }))}
        value={length}
        onChange={seconds =>
          dispatch(rememberRestLength(item.exerciseId, seconds)).then(onClose, showError)
        }
      />
      <Text variant="detail">{t('logger.rest.lengthHelp')}</Text>
    </Sheet>
  );
}
