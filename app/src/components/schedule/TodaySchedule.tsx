import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/navigate';
import { itemDay } from '../../store/schedule/selectors';
import { formatWhen } from '../../utils/formatSchedule';
import { ListCard, ListRow, SectionHeading } from '../ui';
import { ItemRow } from './ItemRow';
import { useSchedule } from './useSchedule';

/** The day's workouts, appointments and activities, on Today. */
export function TodaySchedule() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today, nowMs, items } = useSchedule();
  const openSchedule = () => navigation.navigate('Schedule');
  const todays = items.filter(item => itemDay(item) === today);

  if (todays.length === 0) {
    const next = items.find(item => item.status === 'scheduled');
    const detail = next
      ? t('schedule.nextUp', { title: next.title, when: formatWhen(next.startsAt, nowMs) })
      : t('schedule.nothingTodayHelp');
    return (
      <ListCard>
        <ListRow
          icon="calendar"
          tone="slate"
          title={t('schedule.nothingToday')}
          detail={detail}
          onPress={openSchedule}
        />
      </ListCard>
    );
  }
  return (
    <>
      <SectionHeading
        title={t('schedule.scheduledToday')}
        action={{ label: t('schedule.seeAll'), onPress: openSchedule }}
      />
      <ListCard>
        {todays.map(item => (
          <ItemRow key={item.id} item={item} />
        ))}
      </ListCard>
    </>
  );
}
