import { type ItemMark, plannerOf, type ScheduledItem } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/navigate';
import { useUser } from '../../store/hooks';
import { useMarkItemMutation } from '../../store/schedule/api';
import { formatWhen } from '../../utils/formatSchedule';
import { type MenuAction, MenuSheet, showError, showToast } from '../ui';

interface ItemMenuProps {
  item: ScheduledItem;
  visible: boolean;
  onMove: () => void;
  onClose: () => void;
}

/** What can be done with an item. Marking and cancelling can be undone, so neither asks first. */
export function ItemMenu({ item, visible, onMove, onClose }: ItemMenuProps) {
  const { t } = useTranslation();
  const isPlanner = useUser().role === plannerOf(item.kind);
  const [markItem] = useMarkItemMutation();
  const { id, patientId, kind, status } = item;
  const isOpen = status === 'scheduled' || status === 'missed';

  function mark(next: ItemMark['status']) {
    const undo = { label: t('common.undo'), onPress: () => mark('scheduled') };
    const action = next === 'scheduled' ? undefined : undo;
    markItem({ id, patientId, status: next })
      .unwrap()
      .then(() => showToast({ message: t(`schedule.marked.${next}`), action }), showError);
  }

  const plannerActions: (MenuAction | false)[] = [
    isOpen &&
      kind !== 'workout' && {
        icon: 'check',
        label: t('schedule.markDone'),
        onPress: () => mark('done'),
      },
    isOpen && {
      icon: 'calendar',
      label: t(status === 'missed' ? 'schedule.moveMissed' : 'schedule.move'),
      detail: status === 'missed' ? t('schedule.missedHelp') : undefined,
      onPress: onMove,
    },
    isOpen && {
      icon: 'close',
      destructive: true,
      label: t(`schedule.cancel.${kind}`),
      onPress: () => mark('cancelled'),
    },
    !isOpen && {
      icon: 'undo',
      label: t(status === 'done' ? 'schedule.markNotDone' : 'schedule.restore'),
      onPress: () => mark('scheduled'),
    },
  ];
  const askCoach: MenuAction = {
    icon: 'messages',
    label: t('schedule.askCoach'),
    detail: status === 'scheduled' ? t('schedule.askCoachHelp') : undefined,
    onPress: () => openTab('MessagesTab'),
  };

  return (
    <MenuSheet
      visible={visible}
      eyebrow={formatWhen(item.startsAt, Date.now())}
      title={item.title}
      actions={isPlanner ? plannerActions : [askCoach]}
      onClose={onClose}
    />
  );
}
