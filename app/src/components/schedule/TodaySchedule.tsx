import { useTranslation } from 'react-i18next';
import { createRecordIndex } from '../../store/records/selectors';
import { useAppSelector } from '../../store/hooks';
import { formatTime } from '../../utils/format';
import { localDay, useToday } from '../../utils/useClock';
import { ListCard, ListRow } from '../ui';

const selectItemsOn = createRecordIndex('scheduledItem', item => localDay(item.startsAt));

/** The day's workouts, appointments and activities, on Today. */
export function TodaySchedule() {
  const { t } = useTranslation();
  const today = useToday();
  const items = useAppSelector(state => selectItemsOn(state, today));
  return (
    <ListCard>
      {items.length === 0 && <ListRow icon="calendar" title={t('schedule.nothingToday')} />}
      {items.map(item => (
        <ListRow key={item.id} title={item.title} detail={formatTime(item.startsAt)} />
      ))}
    </ListCard>
  );
}
