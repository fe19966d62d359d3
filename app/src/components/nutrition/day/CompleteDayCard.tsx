import type { FoodDay } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useIsCoach } from '../../../store/hooks';
import { selectIsMarkedComplete } from '../../../store/nutrition/selectors';
import { useSave } from '../../sync';
import { ListCard, Notice, ToggleRow } from '../../ui';

/** On a light day, lets the patient say that nothing is missing. The coach sees the answer. */
export function CompleteDayCard({ day: { date, status }, today }: { day: FoodDay; today: string }) {
  const { t } = useTranslation();
  const save = useSave();
  const isCoach = useIsCoach();
  const isMarked = useAppSelector(state => selectIsMarkedComplete(state, date));
  if (status === 'not_logged' || (status === 'logged' && !isMarked)) return null;
  if (isCoach) {
    if (date >= today && !isMarked) return null;
    return (
      <Notice
        message={t(isMarked ? 'nutrition.day.markedComplete' : 'nutrition.status.partly_logged')}
      />
    );
  }
  return (
    <ListCard>
      <ToggleRow
        label={t('nutrition.day.complete')}
        detail={t('nutrition.day.completeHelp')}
        value={isMarked}
        onChange={isOn =>
          save([{ type: 'completeFoodDay', id: date, data: isOn ? { date } : null }])
        }
      />
    </ListCard>
  );
}
