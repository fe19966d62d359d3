import {
  type Exercise,
  setsAsPlanned,
  workingSets,
  type WorkoutEntry,
  type WorkoutLog,
} from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { haptics } from '../../services/haptics';
import { useAppDispatch, useUnitSystem } from '../../store/hooks';
import { logSets } from '../../store/logger/workouts';
import { formatSet } from '../../utils/formatTraining';
import { useSave } from '../sync/useSave';
import { MenuSheet, showError, showToast } from '../ui';

interface TickSheetProps {
  visible: boolean;
  workout: WorkoutLog;
  entry: WorkoutEntry;
  exercise: Exercise;
  onSkip: () => void;
  onClose: () => void;
}

/** Asks what ticking off an exercise means while planned sets are left. */
export function TickSheet({ workout, entry, exercise, onSkip, ...sheet }: TickSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const save = useSave();
  const system = useUnitSystem();
  const planned = setsAsPlanned(exercise, entry).map(set => ({ ...set, isWarmup: false }));
  const [first] = planned;
  const count = planned.length;
  const isBegun = workingSets(entry.sets).length > 0;

  async function logPlanned() {
    const undo = await dispatch(logSets(workout, entry.item, planned));
    haptics.medium();
    const action = { label: t('common.undo'), onPress: () => void save(undo) };
    showToast({ message: t('plans.hero.logged', { count }), action });
  }

  return (
    <MenuSheet
      {...sheet}
      title={t('logger.tick.question', { name: exercise.name })}
      actions={[
        first !== undefined && {
          icon: 'doubleCheck',
          label: t('logger.tick.asPlanned', { count }),
          detail: formatSet(exercise, first, system),
          onPress: () => logPlanned().catch(showError),
        },
        {
          icon: 'skip',
          label: t(isBegun ? 'logger.tick.stop' : 'logger.card.skip'),
          detail: t(isBegun ? 'logger.tick.stopHelp' : 'logger.tick.skipHelp'),
          onPress: onSkip,
        },
      ]}
    />
  );
}
