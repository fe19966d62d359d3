import { moveAt, replaceAt } from '@coachfit/core';
import { i18n } from '../../../locales';
import { confirm, type MenuAction } from '../../ui';

interface Part<Entry> {
  kind: 'week' | 'day';
  list: readonly Entry[];
  index: number;
  exerciseCount: number;
  /** Is also told where the part is now. */
  onChange: (list: Entry[], index: number) => void;
  onCopyToClient: () => void;
}

/** What the menus of a week and of a day have in common. */
export function partActions<Entry>(part: Part<Entry>): (MenuAction | false)[] {
  const { kind, list, index, exerciseCount: count, onChange, onCopyToClient } = part;
  const move = (step: -1 | 1) => () => onChange(moveAt(list, index, step), index + step);

  async function remove() {
    const agreed =
      count === 0 ||
      (await confirm({
        title: i18n.t(`coach.builder.remove.${kind}Title`, { number: index + 1 }),
        message: i18n.t('coach.builder.remove.help', { count }),
        confirmLabel: i18n.t('common.remove'),
        destructive: true,
      }));
    if (agreed) onChange(replaceAt(list, index), Math.max(0, index - 1));
  }

  return [
    count > 0 && { icon: 'share', label: i18n.t('coach.copy.title'), onPress: onCopyToClient },
    index > 0 && { icon: 'arrowUp', label: i18n.t('coach.builder.earlier'), onPress: move(-1) },
    index < list.length - 1 && {
      icon: 'arrowDown',
      label: i18n.t('coach.builder.later'),
      onPress: move(1),
    },
    (kind === 'day' || list.length > 1) && {
      icon: 'trash',
      label: i18n.t(`coach.builder.remove.${kind}`),
      destructive: true,
      onPress: remove,
    },
  ];
}

const LETTER_A = 65;

/** A day that is named by letter, since a number would be wrong once it is moved. */
export function unusedDayTitle(days: readonly { title: string }[], skipped = 0): string {
  const letter = String.fromCharCode(LETTER_A + skipped);
  const title = i18n.t('coach.builder.dayTitle', { letter });
  return days.some(day => day.title === title) ? unusedDayTitle(days, skipped + 1) : title;
}
