import { groupBy } from '@coachfit/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pane } from '../../components/Pane';
import { ItemRow } from '../../components/schedule/ItemRow';
import { ItemSheet } from '../../components/schedule/ItemSheet';
import { useSchedule } from '../../components/schedule/useSchedule';
import { WhenLoaded } from '../../components/sync';
import { Button, EmptyState, ListCard, SectionHeading } from '../../components/ui';
import { openTab } from '../../navigation/navigate';
import { useIsCoach, usePatient } from '../../store/hooks';
import { itemDay } from '../../store/schedule/selectors';
import { formatRelativeDay } from '../../utils/format';

const DAYS_BACK = 14;

function NothingComing() {
  const { t } = useTranslation();
  const isCoach = useIsCoach();
  const name = usePatient().displayName;
  const openPlans = {
    label: t('schedule.empty.openPlans'),
    onPress: () => openTab('TrainTab', { pane: 'plans' }),
  };
  return (
    <EmptyState
      compact
      icon="calendar"
      title={t('schedule.empty.title')}
      message={isCoach ? t('schedule.empty.coachHelp', { name }) : t('schedule.empty.patientHelp')}
      action={isCoach ? undefined : openPlans}
    />
  );
}

function Agenda() {
  const { t } = useTranslation();
  const { today, items } = useSchedule(DAYS_BACK);
  const earlier = items.filter(item => itemDay(item) < today).reverse();
  const coming = groupBy(items.slice(earlier.length), itemDay);
  return (
    <>
      {coming.size === 0 && <NothingComing />}
      {[...coming].map(([day, ofDay]) => (
        <Fragment key={day}>
          <SectionHeading title={formatRelativeDay(day, today, 'long')} />
          <ListCard>
            {ofDay.map(item => (
              <ItemRow key={item.id} item={item} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {earlier.length > 0 && (
        <>
          <SectionHeading title={t('schedule.earlier')} />
          <ListCard>
            {earlier.map(item => (
              <ItemRow key={item.id} item={item} dated />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

/** Upcoming items; in client detail, the appointment scheduler. It scrolls itself. */
export function SchedulePane() {
  const { t } = useTranslation();
  const isCoach = useIsCoach();
  const [isAdding, setIsAdding] = useState(false);
  const kind = isCoach ? 'appointment' : 'activity';
  const title = isCoach ? t('schedule.form.appointmentName') : '';
  return (
    <Pane>
      <Button icon="plus" title={t(`schedule.add.${kind}`)} onPress={() => setIsAdding(true)} />
      <WhenLoaded recentOnly>
        <Agenda />
      </WhenLoaded>
      <ItemSheet
        visible={isAdding}
        subject={{ kind, title, planDayId: null }}
        onClose={() => setIsAdding(false)}
      />
    </Pane>
  );
}
