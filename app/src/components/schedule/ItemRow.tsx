import { plannerOf, type ScheduledItem } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/navigate';
import { useUser } from '../../store/hooks';
import { itemDay } from '../../store/schedule/selectors';
import { formatDay, formatDuration, formatTime } from '../../utils/format';
import { Chip, IconButton, ListRow } from '../ui';
import { ItemMenu } from './ItemMenu';
import { ItemSheet } from './ItemSheet';

const LOOKS = {
  workout: { icon: 'dumbbell', tone: 'mint' },
  activity: { icon: 'walk', tone: 'mint' },
  appointment: { icon: 'user', tone: 'slate' },
} as const;

interface ItemRowProps {
  item: ScheduledItem;
  /** For a list that is not headed by the day. */
  dated?: boolean;
}

export function ItemRow({ item, dated }: ItemRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useUser();
  const [sheet, setSheet] = useState<'menu' | 'move' | null>(null);
  const { id, kind, planDayId, title, status } = item;
  const close = () => setSheet(null);
  const openMenu = () => setSheet('menu');
  // A finished workout is changed in History. A patient's menu for an appointment leads to the coach.
  const hasMenu =
    (role === plannerOf(kind) || role === 'patient') && !(kind === 'workout' && status === 'done');

  const time = formatTime(item.startsAt);
  const facts = dated
    ? [formatDay(itemDay(item)), time]
    : [time, formatDuration(item.durationMin * 60)];
  const standing = status === 'scheduled' ? null : t(`schedule.statuses.${status}`);
  const openWorkout =
    planDayId && (() => navigation.navigate('WorkoutDetail', { planDayId, scheduledItemId: id }));

  return (
    <>
      <ListRow
        testID="scheduled-item"
        icon={LOOKS[kind].icon}
        tone={status === 'scheduled' || status === 'done' ? LOOKS[kind].tone : 'muted'}
        title={title}
        detail={facts.join(' · ')}
        label={[t(`schedule.kinds.${kind}`), title, ...facts, standing].filter(Boolean).join(', ')}
        trailing={standing && <Chip label={standing} tone={status === 'done' ? 'mint' : 'soft'} />}
        control={
          hasMenu && (
            <IconButton
              icon="more"
              tone="muted"
              label={t('schedule.options', { title })}
              onPress={openMenu}
            />
          )
        }
        onPress={openWorkout || (hasMenu ? openMenu : undefined)}
      />
      <ItemMenu
        item={item}
        visible={sheet === 'menu'}
        onMove={() => setSheet('move')}
        onClose={close}
      />
      <ItemSheet subject={item} visible={sheet === 'move'} onClose={close} />
    </>
  );
}
