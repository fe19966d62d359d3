import { type ComponentProps, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { navigationRef } from '../../navigation/navigate';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  deletingWrites,
  type DraftEnding,
  finishingWrites,
  selectDraft,
  startWorkout,
  type WorkoutSource,
} from '../../store/logger/workouts';
import { selectWorkoutSets } from '../../store/training/selectors';
import { Button, MenuSheet, showError } from '../ui';

interface StartWorkoutButtonProps
  extends WorkoutSource, Pick<ComponentProps<typeof Button>, 'variant' | 'compact' | 'grow'> {
  /** Called just before the logger opens. */
  onStart?: () => void;
}

/** Starts a plan day or a free workout. With another workout open, it asks what to do first. */
export function StartWorkoutButton({
  planDayId,
  scheduledItemId,
  repeatOf,
  onStart,
  ...look
}: StartWorkoutButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const [isAsking, setIsAsking] = useState(false);
  const setCount = useAppSelector(state =>
    isAsking && draft ? selectWorkoutSets(state, draft.id).length : 0,
  );
  const isStarting = useRef(false);
  const isThisOne = draft !== undefined && draft.planDayId === planDayId;

  function open(workoutId: string) {
    onStart?.();
    navigationRef.navigate('Logger', { workoutId });
  }

  async function start(ending?: DraftEnding) {
    if (isStarting.current) return;
    isStarting.current = true;
    await dispatch(startWorkout({ planDayId, scheduledItemId, repeatOf }, ending)).then(
      open,
      showError,
    );
    isStarting.current = false;
  }

  function press() {
    if (!draft) void start();
    else if (isThisOne) open(draft.id);
    else setIsAsking(true);
  }

  const title = repeatOf
    ? t('history.workout.repeat')
    : t(planDayId ? 'plans.start.planned' : 'plans.start.free');
  return (
    <>
      <Button
        icon="play"
        title={isThisOne ? t('plans.start.resume') : title}
        onPress={press}
        {...look}
      />
      {draft && (
        <MenuSheet
          visible={isAsking}
          eyebrow={draft.title ?? t('logger.free')}
          title={t('plans.start.clash')}
          onClose={() => setIsAsking(false)}
          actions={[
            { icon: 'play', label: t('plans.start.resumeOpen'), onPress: () => open(draft.id) },
            setCount > 0 && {
              icon: 'flag',
              label: t('plans.start.finishOpen'),
              detail: t('plans.start.finishOpenHelp'),
              onPress: () => start(finishingWrites),
            },
            {
              icon: 'trash',
              destructive: true,
              label: t('plans.start.discardOpen'),
              detail: setCount ? t('plans.start.discardOpenHelp', { count: setCount }) : undefined,
              onPress: () => start(deletingWrites),
            },
          ]}
        />
      )}
    </>
  );
}
