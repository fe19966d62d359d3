import { entriesOf, plannedSetsToGo, type WorkoutLog } from '@coachfit/core';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { i18n } from '../../locales';
import { useAppNavigation } from '../../navigation/navigate';
import { haptics } from '../../services/haptics';
import type { RootState } from '../../store/createStore';
import { selectStopwatch } from '../../store/logger/timers';
import { selectUnlogged } from '../../store/logger/unlogged';
import { deletingWrites, finishingWrites } from '../../store/logger/workouts';
import { selectWorkoutSets } from '../../store/training/selectors';
import { useSave } from '../sync/useSave';
import { confirm } from '../ui';

/** Finishes or discards a draft, asking first when that would leave something behind. */
export function useEndWorkout(draft: WorkoutLog) {
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const save = useSave();
  const isFinishing = useRef(false);

  const discard = useCallback(async () => {
    const isEmpty = selectWorkoutSets(store.getState(), draft.id).length === 0;
    const isSure = await confirm({
      title: i18n.t(isEmpty ? 'logger.finish.nothing' : 'logger.finish.discardTitle'),
      message: i18n.t(isEmpty ? 'logger.finish.nothingHelp' : 'logger.finish.discardHelp'),
      confirmLabel: i18n.t('logger.finish.discard'),
      cancelLabel: i18n.t('logger.finish.keepGoing'),
      destructive: true,
    });
    const undoMessage = isEmpty ? undefined : i18n.t('history.workout.deleted');
    if (isSure && (await save(deletingWrites(store.getState(), draft), { undoMessage }))) {
      navigation.goBack();
    }
  }, [draft, navigation, save, store]);

  const finish = useCallback(async () => {
    const sets = selectWorkoutSets(store.getState(), draft.id);
    if (sets.length === 0) return discard();
    const entries = entriesOf(draft.exercises, sets);
    const count = plannedSetsToGo(entries);
    const hasUnlogged = entries.some(
      ({ key, item }) => !item.skipped && selectUnlogged(store.getState(), draft.id, key),
    );
    const isTiming = selectStopwatch(store.getState()) !== null;
    const message = [
      isTiming && i18n.t('logger.finish.stopwatch'),
      hasUnlogged && !isTiming && i18n.t('logger.finish.unlogged'),
      count > 0 && i18n.t('logger.finish.earlyHelp', { count }),
    ]
      .filter(Boolean)
      .join(' ');
    const question = {
      title: i18n.t('logger.finish.early'),
      message,
      confirmLabel: i18n.t('logger.finish.long'),
      cancelLabel: i18n.t('logger.finish.keepGoing'),
    };
    if (isFinishing.current || (message !== '' && !(await confirm(question)))) return;
    isFinishing.current = true;
    if (await save(finishingWrites(store.getState(), draft))) haptics.success();
    isFinishing.current = false;
  }, [discard, draft, save, store]);

  return { finish, discard };
}
