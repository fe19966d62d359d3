import type { WorkoutLog } from '@coachfit/core';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BestBanner } from '../../components/logger/BestBanner';
import { useIsLeftOpen } from '../../components/logger/Clocks';
import { ExerciseList } from '../../components/logger/ExerciseList';
import { LiveHeader, LiveTotals } from '../../components/logger/LiveHeader';
import { NoteSheet } from '../../components/logger/NoteSheet';
import { RestBanner } from '../../components/logger/RestBanner';
import { useEndWorkout } from '../../components/logger/useEndWorkout';
import { Screen } from '../../components/Screen';
import { MenuSheet, Notice } from '../../components/ui';
import { useIsCramped } from '../../components/useIsCramped';
import { useAppNavigation } from '../../navigation/navigate';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeWorkout } from '../../store/logger/workouts';
import { selectWorkoutSets } from '../../store/training/selectors';

function LeftOpenNotice({ draft }: { draft: WorkoutLog }) {
  const { t } = useTranslation();
  const hasSets = useAppSelector(state => selectWorkoutSets(state, draft.id).length > 0);
  return useIsLeftOpen(draft) && hasSets ? (
    <Notice icon="clock" message={t('logger.leftOpen')} />
  ) : null;
}

export function LiveWorkout({ draft }: { draft: WorkoutLog }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  const isCramped = useIsCramped();
  const { finish, discard } = useEndWorkout(draft);
  const [sheet, setSheet] = useState<'menu' | 'note' | null>(null);
  const openMenu = useCallback(() => setSheet('menu'), []);
  const close = () => setSheet(null);
  const change = (changes: Partial<WorkoutLog>) => dispatch(changeWorkout(draft, changes));

  // Finished here or on another device.
  const isFinished = draft.status === 'completed';
  useEffect(() => {
    if (isFinished) navigation.replace('WorkoutSummary', { workoutId: draft.id });
  }, [draft.id, isFinished, navigation]);

  return (
    <Screen
      scroll={false}
      banner={<RestBanner />}
      header={
        <BestBanner workoutId={draft.id}>
          <LiveHeader draft={draft} onOptions={openMenu} onFinish={finish} />
        </BestBanner>
      }
    >
      <ExerciseList workout={draft} onChange={change} onFinish={finish}>
        {isCramped && <LiveTotals workoutId={draft.id} />}
        <LeftOpenNotice draft={draft} />
        <Notice icon="note" message={draft.note ?? undefined} />
      </ExerciseList>
      <MenuSheet
        visible={sheet === 'menu'}
        title={draft.title ?? t('logger.free')}
        onClose={close}
        actions={[
          {
            icon: 'note',
            label: t(draft.note ? 'logger.note.edit' : 'logger.note.add'),
            onPress: () => setSheet('note'),
          },
          { icon: 'trash', destructive: true, label: t('logger.finish.discard'), onPress: discard },
        ]}
      />
      {sheet === 'note' && (
        <NoteSheet
          title={draft.title ?? t('logger.free')}
          note={draft.note}
          onSave={note => change({ note })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
