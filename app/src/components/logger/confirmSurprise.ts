import type { Exercise, SetValues, UnitSystem } from '@coachfit/core';
import { i18n } from '../../locales';
import { formatSet } from '../../utils/formatTraining';
import { confirm } from '../ui';

export const confirmSurprise = (exercise: Exercise, set: SetValues, system: UnitSystem) =>
  confirm({
    title: i18n.t('logger.set.doubt'),
    message: i18n.t(set.distanceM ? 'logger.set.doubtDistance' : 'logger.set.doubtHelp', {
      result: formatSet(exercise, set, system),
    }),
    confirmLabel: i18n.t('logger.set.doubtYes'),
    cancelLabel: i18n.t('logger.set.doubtNo'),
  });
